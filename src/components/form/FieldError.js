import { View } from 'react-native';
import StatusLabel from '../StatusLabel';

function FieldError({ message }) {
  if (!message) return null;
  return (
    <View accessible role="alert">
      <StatusLabel icon="alert-circle" tone="bad">
        {message}
      </StatusLabel>
    </View>
  );
}

export default FieldError;
