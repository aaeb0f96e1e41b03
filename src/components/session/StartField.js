import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shiftDate } from '../../../functions/domain/dates';
import { getMinuteOfDay, hasClockTime, moveStart } from '../../domain/sessionTime';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { useToday } from '../../state/ClockContext';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { formatDay } from '../../utils/dateText';
import { formatStartTime } from '../../utils/sessionText';
import Chip from '../Chip';
import DateChip from '../form/DateChip';
import Field from '../form/Field';
import TimePicker from '../form/TimePicker';

// Where the picker opens for a start with no clock time.
const DEFAULT_MINUTE_OF_DAY = 18 * 60;

/** The date and clock time of a session start. */
function StartField({ value: start, error, onChange, onDateChange }) {
  const today = useToday();
  // On a small phone, one row here keeps the RPE in view.
  const isNarrow = useIsNarrow();
  const chipStyle = isNarrow && styles.narrowChip;
  const [isPickingTime, setIsPickingTime] = useState(false);
  const shortcutDates = [today, shiftDate(today, -1)];
  const isOtherDate = !shortcutDates.includes(start.localDate);
  const time = hasClockTime(start) ? formatStartTime(start) : null;

  return (
    <Field label="Started" error={error}>
      <View style={[layout.wrappingRow, isNarrow && styles.narrowRow]}>
        {shortcutDates.map((date) => (
          <Chip
            key={date}
            role="radio"
            aria-checked={date === start.localDate}
            isSelected={date === start.localDate}
            label={formatDay(date, today)}
            style={chipStyle}
            onPress={() => onDateChange(date)}
          />
        ))}
        <DateChip
          label="Other date"
          value={isOtherDate ? start.localDate : null}
          isSelected={isOtherDate}
          onChange={onDateChange}
        />
        <Chip
          icon={isNarrow ? undefined : 'time-outline'}
          label={time ?? 'Add time'}
          accessibleLabel={time ? `Start time: ${time}` : undefined}
          style={chipStyle}
          onPress={() => setIsPickingTime(true)}
        />
      </View>
      {isPickingTime && (
        <TimePicker
          minuteOfDay={time ? getMinuteOfDay(start) : DEFAULT_MINUTE_OF_DAY}
          onPick={(minuteOfDay) => onChange(moveStart(start, { minuteOfDay }))}
          onDismiss={() => setIsPickingTime(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  narrowRow: { gap: SPACING.xs },
  narrowChip: { paddingHorizontal: SPACING.sm },
});

export default StartField;
