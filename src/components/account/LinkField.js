import { getStringAsync } from 'expo-clipboard';
import { useExclusiveAction } from '../../hooks/ui/useExclusiveAction';
import Button from '../Button';
import TextField from '../form/TextField';

function LinkField({ onChange, ...props }) {
  const pasteLink = useExclusiveAction(async () => onChange(await getStringAsync()));
  return (
    <TextField
      label="Link"
      hint="Copy it from the email, or from the address bar of a browser that opened it."
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={<Button variant="link" label="Paste" onPress={pasteLink} />}
      onChange={onChange}
      {...props}
    />
  );
}

export default LinkField;
