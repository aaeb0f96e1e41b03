import Button from '../Button';
import FormStatus from './FormStatus';
import RestoredDraftNotice from './RestoredDraftNotice';

function FormFooter({ form, label = 'Save', children }) {
  return (
    <>
      {form.isRestored && <RestoredDraftNotice canStartOver={form.canStartOver} />}
      <FormStatus form={form}>{children}</FormStatus>
      <Button label={label} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

export default FormFooter;
