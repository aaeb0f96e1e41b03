import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../functions/domain/constants';
import { parseRoundCount } from '../../../functions/domain/parsing';
import { TOUCH_TARGET } from '../../theme/metrics';
import Caption from '../Caption';
import Input from '../form/Input';
import Stepper from '../form/Stepper';

// The caption overlaps the input by this much, so that both fit the height of a tile.
const CAPTION_OVERLAP = 14;

/** `value` is text, and empty for no count. Tapping the figure types one. */
function RoundsStepper({ value = '', error, onChange }) {
  const roundCount = parseRoundCount(value).value ?? 0;
  return (
    <Stepper
      name="rounds"
      value={roundCount}
      min={0}
      max={LIMITS.rounds.max}
      style={styles.stepper}
      onChange={(count) => onChange(count === 0 ? '' : String(count))}
    >
      <View style={styles.figure}>
        <Input
          label="Rounds"
          variant="figure"
          placeholder="–"
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          value={value}
          style={styles.box}
          inputStyle={styles.input}
          onChange={onChange}
        />
        <Caption aria-hidden tone={error ? 'bad' : 'subtle'} style={styles.caption}>
          {roundCount === 1 ? 'round' : 'rounds'}
        </Caption>
      </View>
    </Stepper>
  );
}

const styles = StyleSheet.create({
  stepper: { flexGrow: 1, justifyContent: 'space-evenly', gap: 0 },
  figure: { alignItems: 'center' },
  box: { zIndex: 1, width: TOUCH_TARGET, borderWidth: 0, backgroundColor: 'transparent' },
  input: { paddingTop: 0, paddingBottom: CAPTION_OVERLAP },
  caption: { marginTop: -CAPTION_OVERLAP },
});

export default RoundsStepper;
