import { View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import { useStyles } from '../theme/ThemeContext';
import ListRow from './ListRow';

/** A list row that is one switch, so that all of it is the touch target. */
function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles(createStyles);
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailing={indicator}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const createStyles = (palette) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.control,
    backgroundColor: palette.raised,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.brand, backgroundColor: palette.brand },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: palette.control },
  thumbOn: { backgroundColor: palette.onBrand },
});

export default SwitchRow;
