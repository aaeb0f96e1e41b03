import Caption from '../../components/Caption';
import BlockedNotice from '../../components/reminders/BlockedNotice';
import CheckInTimeRow from '../../components/reminders/CheckInTimeRow';
import Screen from '../../components/screen/Screen';
import SwitchRow from '../../components/SwitchRow';
import { PLANNED_DAY_COUNT, USUAL_SESSION_DELAY_MIN } from '../../domain/reminders';
import { MAX_PLAUSIBLE_HOURS } from '../../domain/timer';
import { useReminderSettings } from '../../hooks/reminders/useReminderSettings';
import { useExclusiveAction } from '../../hooks/ui/useExclusiveAction';

const ROWS = {
  usualSession: {
    icon: 'calendar-outline',
    title: 'Usual session not logged',
    subtitle: `${USUAL_SESSION_DELAY_MIN} minutes after it ends. Matside learns your timetable from your log.`,
  },
  timer: {
    icon: 'stopwatch-outline',
    title: 'Timer left running',
    subtitle: `After ${MAX_PLAUSIBLE_HOURS} hours`,
  },
  checkIn: {
    icon: 'heart-outline',
    title: 'Daily check-in',
    subtitle: 'Unless you’ve already checked in',
  },
};

function RemindersScreen() {
  const { enabledTypes, isBlocked, setReminderEnabled } = useReminderSettings();
  const toggleReminder = useExclusiveAction(setReminderEnabled);

  return (
    <Screen title="Reminders">
      {isBlocked && <BlockedNotice />}
      {Object.entries(ROWS).map(([type, rowProps]) => (
        <SwitchRow
          key={type}
          {...rowProps}
          isOn={enabledTypes.includes(type)}
          onChange={(isOn) => toggleReminder(type, isOn)}
        />
      ))}
      {enabledTypes.includes('checkIn') && <CheckInTimeRow />}
      <Caption>
        {`Reminders are for this phone only, and show nothing from your log. They stop when you sign out, or after ${PLANNED_DAY_COUNT} days without opening Matside.`}
      </Caption>
    </Screen>
  );
}

export default RemindersScreen;
