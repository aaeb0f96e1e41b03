const PERMISSION_KEY = 'notificationPermission';
const REMINDERS_KEY = 'scheduledReminders';
const TAP_EVENT = 'remindertap';

async function hasPermission() {
  return sessionStorage.getItem(PERMISSION_KEY) !== 'denied';
}

/**
 * Stand-in for the notification service, since a browser cannot schedule for a closed page. It
 * shows nothing: the permission and the reminders are in sessionStorage, and a tap is a window event.
 */
export const scriptedNotifications = {
  hasPermission,
  requestPermission: hasPermission,
  async replaceReminders(reminders) {
    sessionStorage.setItem(REMINDERS_KEY, JSON.stringify(reminders));
  },
  subscribeToTaps(onTap) {
    const handleEvent = (event) => onTap(event.detail);
    window.addEventListener(TAP_EVENT, handleEvent);
    return () => window.removeEventListener(TAP_EVENT, handleEvent);
  },
};
