import { View } from 'react-native';
import { playSelectionHaptic } from '../../services/haptics';
import { layout } from '../../theme/layout';
import { LARGE_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import Caption from '../Caption';
import Field from '../form/Field';
import Text from '../Text';
import Touchable from '../Touchable';

const SCORES = [1, 2, 3, 4, 5];

/** A row of large 1–5 buttons. `endWords` holds the meaning of 1 and of 5. */
function ScoreField({ label, endWords, value, error, onChange }) {
  const styles = useStyles(createStyles);

  function selectScore(score) {
    playSelectionHaptic();
    onChange(score);
  }

  return (
    <Field label={label} error={error} style={layout.tightStack}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {SCORES.map((score) => (
          <Touchable
            key={score}
            role="radio"
            aria-checked={score === value}
            label={[`${label} ${score}`, endWords[score]].filter(Boolean).join(', ')}
            style={[styles.score, score === value && styles.selected]}
            onPress={() => selectScore(score)}
          >
            <Text variant="figure" tone={score === value ? 'onBrand' : 'text'}>
              {score}
            </Text>
          </Touchable>
        ))}
      </View>
      <View aria-hidden style={[styles.row, styles.endWords]}>
        <Caption>{endWords[1]}</Caption>
        <Caption style={styles.highEndWord}>{endWords[5]}</Caption>
      </View>
    </Field>
  );
}

const createStyles = (palette) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  endWords: { gap: SPACING.lg },
  highEndWord: { textAlign: 'right' },
  score: {
    alignItems: 'center',
    width: '18.4%',
    minWidth: LARGE_TOUCH_TARGET,
    minHeight: 60,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.control,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.brand, backgroundColor: palette.brand },
});

export default ScoreField;
