import { useState } from 'react';
import TextField from '../form/TextField';
import IconButton from '../IconButton';

function PasswordField(props) {
  const [isVisible, setIsVisible] = useState(false);
  const visibilityButton = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      tone="subtle"
      label={isVisible ? 'Hide characters' : 'Show characters'}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      label="Password"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={visibilityButton}
      {...props}
    />
  );
}

export default PasswordField;
