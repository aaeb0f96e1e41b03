import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { REMINDER_TEXT } from '../utils/reminderText';
import { createTaskQueue } from './sync/taskQueue';

const CHANNEL_ID = 'reminders';
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

function createTrigger({ dueAt, date }) {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  // Only iOS has a single-use trigger that follows the wall clock into another time zone.
  if (!date || Platform.OS !== 'ios') return { type: DATE, date: dueAt, channelId: CHANNEL_ID };

  const dueDate = new Date(dueAt);
  return {
    type: CALENDAR,
    year: dueDate.getFullYear(),
    month: dueDate.getMonth() + 1,
    day: dueDate.getDate(),
    hour: dueDate.getHours(),
    minute: dueDate.getMinutes(),
  };
}

function scheduleReminder(reminder) {
  const { id, type, date = null } = reminder;
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { ...REMINDER_TEXT[type], sound: true, data: { type, date } },
    trigger: createTrigger(reminder),
  });
}

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

// On Android, `granted` can be true while notifications are turned off, and `status` cannot.
async function hasPermission() {
  return (await Notifications.getPermissionsAsync()).status === 'granted';
}

async function requestPermission() {
  // Android shows its prompt only to an app that has a channel.
  await createChannel();
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status === 'granted';
}

function listObsoleteIds(requests, reminders) {
  return requests
    .map(({ identifier }) => identifier)
    .filter((identifier) => !reminders.some(({ id }) => id === identifier));
}

/** Schedules the future `reminders`, and withdraws every pending or delivered one not among them. */
async function replaceReminders(reminders) {
  const [isPermitted, pendingRequests, deliveredNotifications] = await Promise.all([
    hasPermission(),
    Notifications.getAllScheduledNotificationsAsync(),
    Notifications.getPresentedNotificationsAsync(),
  ]);
  const deliveredRequests = deliveredNotifications.map(({ request }) => request);
  const futureReminders = isPermitted ? reminders.filter(({ dueAt }) => dueAt > Date.now()) : [];

  await Promise.all([
    ...listObsoleteIds(pendingRequests, futureReminders).map((id) =>
      Notifications.cancelScheduledNotificationAsync(id),
    ),
    ...listObsoleteIds(deliveredRequests, reminders).map((id) =>
      Notifications.dismissNotificationAsync(id),
    ),
  ]);
  // A request replaces the pending one with the same identifier.
  await Promise.all(futureReminders.map(scheduleReminder));
}

/** Calls `onTap({ type, date })` once for each tap, including one that launched the app. */
function subscribeToTaps(onTap) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    onTap(response.notification.request.content.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotificationService() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  const enqueueTask = createTaskQueue();
  return {
    hasPermission,
    requestPermission,
    replaceReminders: (reminders) => enqueueTask(() => replaceReminders(reminders)),
    subscribeToTaps,
  };
}
