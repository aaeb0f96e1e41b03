import isDeepEqual from 'fast-deep-equal';
import { AppState } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { planReminders } from '../domain/reminders';

// Lets the screen that follows a save render first, and joins a burst of changes.
const PLANNING_DELAY_MS = 300;

function applyReminders(notifications, reminders) {
  notifications
    .replaceReminders(reminders)
    .catch((error) => console.warn('Failed to schedule reminders.', error));
}

export function clearReminders(notifications) {
  applyReminders(notifications, []);
}

/** Keeps the scheduled reminders equal to the plan for an account. Returns the stop function. */
export function startReminderSchedule({ records, live, preferences }, notifications) {
  const stores = [records, live, preferences];
  let lastInputs = null;
  let lastReminders = null;
  let timeoutId;

  function updateReminders() {
    if (!stores.every((store) => store.getState().isLoaded)) return;
    const { user, sessions, checkIns } = records.getState();
    const liveSession = live.getValue().session;
    const state = { sessions, checkIns, liveSession, preferences: preferences.getValue() };
    const isAccountDeleted = user === null || user?.isDeleting;
    const reminders = isAccountDeleted ? [] : planReminders(state, Date.now());
    if (!isDeepEqual(reminders, lastReminders)) applyReminders(notifications, reminders);
    lastReminders = reminders;
  }

  // The stores also change with every keystroke and sync step, which the plan does not depend on.
  function handleStoreChange() {
    const { user, sessions, checkIns } = records.getState();
    const timer = live.getValue().session?.timer;
    const inputs = [
      ...stores.map((store) => store.getState().isLoaded),
      user,
      sessions,
      checkIns,
      preferences.getValue(),
      timer?.start,
      timer?.pausedAt,
    ];
    if (shallow(inputs, lastInputs)) return;
    lastInputs = inputs;
    clearTimeout(timeoutId);
    timeoutId = setTimeout(updateReminders, PLANNING_DELAY_MS);
  }

  // Timers stop in the background, where the clock, the time zone or the permission can change.
  function handleAppStateChange(appState) {
    if (appState === 'active') lastReminders = null;
    updateReminders();
  }

  const unsubscribeFunctions = stores.map((store) => store.subscribe(handleStoreChange));
  const subscription = AppState.addEventListener('change', handleAppStateChange);
  handleStoreChange();

  return () => {
    clearTimeout(timeoutId);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    subscription.remove();
  };
}
