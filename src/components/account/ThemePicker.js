import { StyleSheet, View } from 'react-native';
import { useUser } from '../../state/useRecords';
import { useSaveSettings } from '../../hooks/form/useSaveSettings';
import { RADIUS } from '../../theme/metrics';
import { PALETTES } from '../../theme/palettes';
import TileField from '../form/TileField';

function Swatch({ palette }) {
  return (
    <View style={[styles.swatch, { backgroundColor: palette.page, borderColor: palette.control }]}>
      <View style={[styles.dot, { backgroundColor: palette.brand }]} />
    </View>
  );
}

function ThemePicker() {
  const saveSettings = useSaveSettings();
  const options = Object.entries(PALETTES).map(([value, palette]) => ({
    value,
    label: palette.label,
    leading: <Swatch palette={palette} />,
  }));
  return (
    <TileField
      label="Theme"
      options={options}
      value={useUser().theme}
      onChange={(theme) => saveSettings({ theme })}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { padding: 3, borderRadius: RADIUS.pill, borderWidth: 1 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
});

export default ThemePicker;
