import { useState } from 'react';
import { View } from 'react-native';
import { shiftDate } from '../../../functions/domain/dates';
import { getMinuteOfDay, moveStart } from '../../domain/sessionTime';
import { useToday } from '../../state/ClockContext';
import { layout } from '../../theme/layout';
import { formatDay } from '../../utils/dateText';
import { formatStartTime } from '../../utils/sessionText';
import Chip from '../Chip';
import DateChip from '../form/DateChip';
import Field from '../form/Field';
import TimePicker from './TimePicker';

/** The date and clock time of a session start. */
function StartField({ value: start, error, onChange }) {
  const today = useToday();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const shortcutDates = [today, shiftDate(today, -1)];
  const isOtherDate = !shortcutDates.includes(start.localDate);
  const time = formatStartTime(start);
  const changeDate = (localDate) => onChange(moveStart(start, { localDate }));

  return (
    <Field label="Started" error={error}>
      <View style={layout.wrappingRow}>
        {shortcutDates.map((date) => (
          <Chip
            key={date}
            role="radio"
            aria-checked={date === start.localDate}
            isSelected={date === start.localDate}
            label={formatDay(date, today)}
            onPress={() => changeDate(date)}
          />
        ))}
        <DateChip
          label="Other date"

          value={isOtherDate ? start.localDate : null}
          isSelected={isOtherDate}
          onChange={changeDate}
        />
        <Chip
          icon="time-outline"
          label={time}
          accessibleLabel={`Start time: ${time}`}
          onPress={() => setIsPickingTime(true)}
        />
      </View>
      {isPickingTime && (
        <TimePicker
          minuteOfDay={getMinuteOfDay(start)}
          onPick={(minuteOfDay) => onChange(moveStart(start, { minuteOfDay }))}
          onDismiss={() => setIsPickingTime(false)}
        />
      )}
    </Field>
  );
}

export default StartField;
