import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../functions/domain/constants';
import { formatInteger } from '../../../functions/domain/formatting';
import { countCharacters } from '../../../functions/domain/parsing';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import Caption from '../Caption';
import { useScrollControls } from '../screen/ScrollBody';
import FieldError from './FieldError';
import Input from './Input';

const COUNTER_THRESHOLD = 0.9;

/** A multiline input for the end of a form. It shows a counter near `maxLength`. */
function NotesInput({
  label = 'Notes',
  maxLength = LIMITS.notes.max,
  value,
  error,
  ...inputProps
}) {
  const { setAnchoredToEnd } = useScrollControls();
  const length = countCharacters(value.trim());

  return (
    <View style={layout.stack}>
      <Input
        multiline
        label={label}
        value={value}
        isInvalid={Boolean(error)}
        inputStyle={styles.input}
        onFocusChange={setAnchoredToEnd}
        {...inputProps}
      />
      <FieldError message={error} />
      {!error && length > maxLength * COUNTER_THRESHOLD && (
        <Caption tone={length > maxLength ? 'bad' : 'subtle'}>
          {formatInteger(length)} of {formatInteger(maxLength)} characters
        </Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // maxHeight fits between the header, the pinned button and the keyboard of a 568-point screen.
  input: {
    minHeight: 64,
    maxHeight: 104,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    verticalAlign: 'top',
  },
});

export default NotesInput;
