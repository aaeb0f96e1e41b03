const REMINDERS_KEY = 'scheduledReminders';
const TAP_EVENT = 'remindertap';

/**
 * Stand-in for the notification service, since a browser cannot schedule for a closed page. It
 * shows nothing: the reminders are in sessionStorage, and a tap is a window event.
 */
export const scriptedNotifications = {
  hasPermission: async () => true,
  requestPermission: async () => true,
  async replaceReminders(reminders) {
    sessionStorage.setItem(REMINDERS_KEY, JSON.stringify(reminders));
  },
  subscribeToTaps(onTap) {
    const handleEvent = (event) => onTap(event.detail);
    window.addEventListener(TAP_EVENT, handleEvent);
    return () => window.removeEventListener(TAP_EVENT, handleEvent);
  },
};
