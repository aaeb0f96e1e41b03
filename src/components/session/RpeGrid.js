import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import { getRpeWord, RPE_VALUES } from '../../utils/sessionText';
import Caption from '../Caption';
import Text from '../Text';
import Touchable from '../Touchable';

const ROWS = [RPE_VALUES.slice(0, 5), RPE_VALUES.slice(5)];
const LABELLED_VALUES = [1, 3, 5, 7, 10];

/** Ten buttons, each of which saves its RPE. `labelPrefix` starts their accessible names. */
function RpeGrid({ labelPrefix = 'Save with', onSave }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.grid}>
      {ROWS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((rpe) => (
            <Touchable
              key={rpe}
              label={`${labelPrefix} RPE ${rpe}, ${getRpeWord(rpe)}`}
              style={styles.cell}
              onPress={() => onSave(rpe)}
            >
              <Text variant="figure">{rpe}</Text>
              {LABELLED_VALUES.includes(rpe) && (
                <Caption allowFontScaling={false} numberOfLines={1} style={styles.word}>
                  {getRpeWord(rpe)}
                </Caption>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const createStyles = (palette) => ({
  grid: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs },
  cell: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingVertical: 2,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: palette.control,
    backgroundColor: palette.raised,
  },
  word: { fontSize: 11, lineHeight: 13, letterSpacing: -0.2 },
});

export default memo(RpeGrid);
