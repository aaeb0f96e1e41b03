// A double of the part of expo-notifications that the app calls. Its triggers behave as the
// library's TriggerRecords.swift and NotificationTriggers.kt define them.
import { Platform } from 'react-native';

const IOS_MAX_PENDING_COUNT = 64;

const AndroidImportance = { DEFAULT: 5 };
const SchedulableTriggerInputTypes = { CALENDAR: 'calendar', DATE: 'date' };

const pendingRequests = new Map();
const deliveredRequests = new Map();
const channelIds = new Set();
const responseListeners = new Set();
let permissionStatus = 'undetermined';
let lastResponse = null;

/** A calendar trigger is resolved in the current time zone, and a date trigger is an instant. */
function getFireInstant({ type, date, year, month, day, hour, minute }) {
  return type === SchedulableTriggerInputTypes.CALENDAR
    ? new Date(year, month - 1, day, hour, minute).getTime()
    : date;
}

function assertSchedulable({ identifier, trigger }) {
  if (Platform.OS === 'android') {
    if (trigger.type !== SchedulableTriggerInputTypes.DATE) {
      throw new Error(`Trigger type ${trigger.type} is not supported on Android`);
    }
    if (!channelIds.has(trigger.channelId)) throw new Error(`No channel ${trigger.channelId}`);
    return;
  }
  if (permissionStatus !== 'granted') throw new Error('Notifications are not authorized');
  if (getFireInstant(trigger) <= Date.now()) throw new Error(`${identifier} is in the past`);
  if (pendingRequests.size >= IOS_MAX_PENDING_COUNT && !pendingRequests.has(identifier)) {
    throw new Error(`${identifier} exceeds ${IOS_MAX_PENDING_COUNT} pending requests`);
  }
}

function deliverRequest(request) {
  pendingRequests.delete(request.identifier);
  deliveredRequests.set(request.identifier, request);
}

export const library = {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  setNotificationHandler() {},
  setNotificationChannelAsync: async (channelId) => channelIds.add(channelId),
  getPermissionsAsync: async () => ({ status: permissionStatus }),
  async requestPermissionsAsync() {
    if (permissionStatus === 'undetermined') permissionStatus = 'granted';
    return { status: permissionStatus };
  },
  async scheduleNotificationAsync(request) {
    assertSchedulable(request);
    pendingRequests.set(request.identifier, request);
  },
  getAllScheduledNotificationsAsync: async () => [...pendingRequests.values()],
  cancelScheduledNotificationAsync: async (identifier) => pendingRequests.delete(identifier),
  getPresentedNotificationsAsync: async () =>
    [...deliveredRequests.values()].map((request) => ({ request })),
  dismissNotificationAsync: async (identifier) => deliveredRequests.delete(identifier),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse() {
    lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener) {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};

/** The operating system's side of the double. */
export const notificationCenter = {
  reset() {
    [pendingRequests, deliveredRequests, channelIds].forEach((items) => items.clear());
    permissionStatus = 'undetermined';
    lastResponse = null;
  },
  setPermissionStatus(status) {
    permissionStatus = status;
  },
  listPending: () => [...pendingRequests.values()],
  listDelivered: () => [...deliveredRequests.values()],
  /** Returns when each pending request fires, as ISO strings, earliest first. */
  listFireTimes: () =>
    [...pendingRequests.values()]
      .map(({ trigger }) => new Date(getFireInstant(trigger)).toISOString())
      .sort(),
  deliverRequest,
  deliverDueRequests() {
    for (const request of pendingRequests.values()) {
      if (getFireInstant(request.trigger) <= Date.now()) deliverRequest(request);
    }
  },
  /** Simulates a tap on `request` while the app has no listener, as at a cold start. */
  setLaunchRequest(request) {
    lastResponse = { notification: { request } };
  },
  tapRequest(request) {
    const response = { notification: { request } };
    lastResponse = response;
    responseListeners.forEach((listener) => listener(response));
  },
};
