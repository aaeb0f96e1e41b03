import { View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import { usePalette, useStyles } from '../theme/ThemeContext';

/** Decorative: the text beside it states the figure. `progress` runs from 0 to 1. */
function ProgressBar({ progress, color }) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.bar,
          { width: `${progress * 100}%`, backgroundColor: color ?? palette.brand },
        ]}
      />
    </View>
  );
}

const createStyles = (palette) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: palette.line },
  bar: { height: 8, borderRadius: RADIUS.pill },
});

export default ProgressBar;
