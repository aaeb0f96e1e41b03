import { useEffect } from 'react';
import { clearReminders, startReminderSchedule } from '../../services/reminderSchedule';
import { useServices } from '../../state/ServicesContext';

/** `account` is undefined while it loads, and null while signed out. */
export function useReminderSchedule(account) {
  const { notifications } = useServices();

  // The cleanup must not clear the reminders: Android also unmounts the app when it is closed.
  useEffect(() => {
    if (account === null) clearReminders(notifications);
    return account ? startReminderSchedule(account, notifications) : undefined;
  }, [account, notifications]);
}
