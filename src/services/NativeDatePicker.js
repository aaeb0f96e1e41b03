import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../theme/metrics';
import { usePalette, useStyles } from '../theme/ThemeContext';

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

// The iOS picker is an inline view, so it needs a modal and a toolbar around it. Until the modal
// has opened, a cover takes the second tap of a double tap.
function IosDatePicker({ mode, label, value, maximumDate, onPick, onDismiss }) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(value);
  const [hasOpened, setHasOpened] = useState(false);

  return (
    <Modal
      transparent
      animationType="fade"
      onShow={() => setHasOpened(true)}
      onRequestClose={onDismiss}
    >
      <Pressable accessible={false} style={styles.scrim} onPress={onDismiss} />
      <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
        <View style={styles.toolbar}>
          <Button title="Cancel" color={palette.subtle} onPress={onDismiss} />
          <Button title="Done" color={palette.brand} onPress={() => onPick(selectedDate)} />
        </View>
        <DateTimePicker
          accessibilityLabel={label}
          display="spinner"
          mode={mode}
          value={selectedDate}
          maximumDate={maximumDate}
          themeVariant={palette.isDark ? 'dark' : 'light'}
          onValueChange={(_, date) => setSelectedDate(date)}
        />
      </View>
      {!hasOpened && <Pressable accessible={false} style={StyleSheet.absoluteFill} />}
    </Modal>
  );
}

const createStyles = (palette) => ({
  scrim: { flex: 1, marginBottom: -RADIUS.sheet, backgroundColor: palette.scrim },
  panel: {
    alignItems: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
  },
  toolbar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: SPACING.sm,
  },
});

export default Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
