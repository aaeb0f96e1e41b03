import { StyleSheet } from 'react-native';
import Input from '../form/Input';

function MinutesInput(props) {
  return (
    <Input
      label="Duration in minutes"
      variant="figure"
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { width: 68 },
});

export default MinutesInput;
