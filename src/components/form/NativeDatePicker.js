import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { usePalette } from '../../theme/ThemeContext';
import Button from '../Button';
import Sheet from '../Sheet';

const MONDAY = 1;

function AndroidDatePicker({ mode, value, maximumDate, onPick, onDismiss }) {
  // The library reopens its dialog, resetting the selection, whenever one of these props changes.
  const [dialogProps] = useState({ value, onDismiss, onValueChange: (_, date) => onPick(date) });
  return (
    <DateTimePicker
      {...dialogProps}
      mode={mode}
      maximumDate={maximumDate}
      firstDayOfWeek={MONDAY}
    />
  );
}

// The iOS picker is an inline view, so it needs a sheet and buttons around it.
function IosDatePicker({ mode, label, value, maximumDate, onPick, onDismiss }) {
  const palette = usePalette();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Sheet title={label} hasDraggableContent onClose={onDismiss}>
      <DateTimePicker
        accessibilityLabel={label}
        display="spinner"
        mode={mode}
        value={selectedDate}
        maximumDate={maximumDate}
        themeVariant={palette.isDark ? 'dark' : 'light'}
        style={styles.wheels}
        onValueChange={(_, date) => setSelectedDate(date)}
      />
      <View style={layout.wrappingRow}>
        <Button label="Cancel" variant="outline" style={layout.grow} onPress={onDismiss} />
        <Button label="Done" style={layout.grow} onPress={() => onPick(selectedDate)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});

export default Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
