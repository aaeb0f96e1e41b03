import TextField from '../form/TextField';

function NameField(props) {
  return (
    <TextField
      label="Name"
      hint="Your coach or your athletes see this name."
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}

export default NameField;
