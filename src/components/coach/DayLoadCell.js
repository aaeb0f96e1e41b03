import { View } from 'react-native';
import { useStyles } from '../../theme/ThemeContext';
import Text from '../Text';

const MEDIUM_LOAD = 300;
const HEAVY_LOAD = 600;

function getIntensity(load) {
  if (load >= HEAVY_LOAD) return 'heavy';
  if (load >= MEDIUM_LOAD) return 'medium';
  return load > 0 ? 'light' : 'rest';
}

/** One day of the week's table. Its tint only repeats the figure. */
function DayLoadCell({ load }) {
  const styles = useStyles(createStyles);
  const intensity = getIntensity(load);
  return (
    <View style={[styles.cell, styles[intensity]]}>
      {load > 0 && (
        <Text
          variant="figure"
          tone={intensity === 'heavy' ? 'onBrand' : 'text'}
          maxFontSizeMultiplier={1}
          style={styles.figure}
        >
          {load}
        </Text>
      )}
    </View>
  );
}

const createStyles = (palette) => ({
  cell: { flex: 1, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: 6 },
  rest: { backgroundColor: palette.raised },
  // The suffixes are hexadecimal alpha values: 20% and 40%.
  light: { backgroundColor: `${palette.brand}33` },
  medium: { backgroundColor: `${palette.brand}66` },
  heavy: { backgroundColor: palette.brand },
  figure: { fontSize: 13 },
});

export default DayLoadCell;
