import { useState } from 'react';
import { usePreference } from '../../state/AccountContext';
import { formatClockTime } from '../../utils/dateText';
import TimePicker from '../form/TimePicker';
import ListRow from '../ListRow';

const LABEL = 'Check-in time';

function CheckInTimeRow() {
  const [minuteOfDay, setMinuteOfDay] = usePreference('checkInReminderMinute');
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <ListRow
        icon="time-outline"
        title={LABEL}
        subtitle={`Every day at ${formatClockTime(minuteOfDay)}`}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <TimePicker
          label={LABEL}
          minuteOfDay={minuteOfDay}
          onPick={setMinuteOfDay}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export default CheckInTimeRow;
