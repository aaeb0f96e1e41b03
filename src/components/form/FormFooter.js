import Button from '../Button';
import FormStatus from './FormStatus';

function FormFooter({ form, label = 'Save', children }) {
  return (
    <>
      <FormStatus form={form}>{children}</FormStatus>
      <Button label={label} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

export default FormFooter;
