import Field from './Field';
import Input from './Input';

function TextField({ label, hint, error, style, children, ...inputProps }) {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Input label={label} isInvalid={Boolean(error)} {...inputProps} />
      {children}
    </Field>
  );
}

export default TextField;
