import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../src/components/Button';
import Sheet from '../../src/components/Sheet';
import { usePalette } from '../../src/theme/ThemeContext';

function formatInputValues(dateTime) {
  return { date: format(dateTime, 'yyyy-MM-dd'), time: format(dateTime, 'HH:mm') };
}

/**
 * Stand-in for the native picker. `maximumDate` disables days in the browser's calendar, but a typed
 * value after it is passed to `onPick`, so that tests can reach the forms' own date errors.
 */
function BrowserDatePicker({ mode, label, value, maximumDate, onPick, onDismiss }) {
  const palette = usePalette();
  const [inputValues, setInputValues] = useState(() => formatInputValues(value));

  function submitValue() {
    const pickedValue = parseISO(`${inputValues.date}T${inputValues.time}`);
    const isComplete = inputValues[mode] !== '' && !Number.isNaN(pickedValue.getTime());
    if (isComplete) onPick(pickedValue);
    else onDismiss();
  }

  return (
    <Sheet title={label} onClose={onDismiss}>
      <View style={styles.content} testID="date-picker">
        <input
          type={mode}
          aria-label={label}
          data-testid="date-picker-input"
          value={inputValues[mode]}
          max={maximumDate && formatInputValues(maximumDate).date}
          onChange={(event) => setInputValues({ ...inputValues, [mode]: event.target.value })}
          style={createInputStyle(palette)}
        />
        <Button label="Done" variant="primary" onPress={submitValue} />
        <Button label="Cancel" variant="outline" onPress={onDismiss} />
      </View>
    </Sheet>
  );
}

const createInputStyle = (palette) => ({
  padding: 14,
  border: `1px solid ${palette.control}`,
  borderRadius: 10,
  background: palette.raised,
  color: palette.text,
  font: '18px system-ui, sans-serif',
});

const styles = StyleSheet.create({
  content: { gap: 12 },
});

export default BrowserDatePicker;
