// Plans local reminders. A reminder is { id, type, dueAt }, where `dueAt` is an instant. One that
// follows the wall clock also has the `date` of the entry that it asks for.
import {
  DAYS_PER_WEEK,
  MS_PER_MINUTE,
  shiftDate,
  toLocalDate,
} from '../../functions/domain/dates.js';
import { createStartAt, getEndInstant } from './sessionTime.js';
import { getOverrunInstant, isTimerPaused } from './timer.js';
import { listUnloggedSlots } from './usualSessions.js';

export const PLANNED_DAY_COUNT = 14;
// iOS keeps at most this many pending notifications for an app.
const MAX_REMINDER_COUNT = 64;
// Leaves time to get off the mat and log the session unprompted.
export const USUAL_SESSION_DELAY_MIN = 15;

function listDates(firstDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(firstDate, index));
}

function isRunning(liveSession) {
  return Boolean(liveSession) && !isTimerPaused(liveSession.timer);
}

/** Returns `sessions`, with a session that is running on `date` counted as logged. */
function includeRunningSession(sessions, liveSession, date) {
  if (!isRunning(liveSession) || liveSession.timer.start.localDate !== date) return sessions;
  const { id, timer, values } = liveSession;
  return [{ ...values, ...timer.start, id, durationMin: 1 }, ...sessions].sort(
    (first, second) => second.startedAt - first.startedAt,
  );
}

function planUsualSessionReminders({ sessions, liveSession, preferences }, today) {
  // Home still offers yesterday's slots, so their reminders still apply.
  return listDates(shiftDate(today, -1), PLANNED_DAY_COUNT + 1)
    .flatMap((date) => listUnloggedSlots(includeRunningSession(sessions, liveSession, date), date))
    .filter((slot) => !preferences.dismissedSlotKeys.includes(slot.key))
    .map((slot) => ({
      key: slot.key,
      date: slot.localDate,
      dueAt: getEndInstant(slot) + USUAL_SESSION_DELAY_MIN * MS_PER_MINUTE,
    }));
}

function planTimerReminders({ liveSession }) {
  if (!isRunning(liveSession)) return [];
  return [{ key: liveSession.id, dueAt: getOverrunInstant(liveSession.timer) }];
}

function planCheckInReminders({ checkIns, preferences }, today) {
  return listDates(today, PLANNED_DAY_COUNT)
    .filter((date) => !checkIns.some((checkIn) => checkIn.date === date))
    .map((date) => ({
      key: date,
      date,
      dueAt: createStartAt(date, preferences.checkInReminderMinute).startedAt,
    }));
}

const PLANNERS = {
  usualSession: planUsualSessionReminders,
  timer: planTimerReminders,
  checkIn: planCheckInReminders,
};

/**
 * Returns the reminders that apply at `now`, earliest first. One that is already due is included
 * while its entry is missing. `state` is { sessions, checkIns, liveSession, preferences }.
 */
export function planReminders(state, now) {
  return Object.entries(PLANNERS)
    .filter(([type]) => state.preferences.enabledReminderTypes.includes(type))
    .flatMap(([type, planType]) =>
      planType(state, toLocalDate(now)).map(({ key, ...fields }) => ({
        id: `${type}_${key}`,
        type,
        ...fields,
      })),
    )
    .sort((first, second) => first.dueAt - second.dueAt)
    .slice(0, MAX_REMINDER_COUNT);
}

/** Returns true if any day of the week after `today` has a usual slot. */
export function hasTimetable(sessions, today) {
  return listDates(shiftDate(today, 1), DAYS_PER_WEEK).some(
    (date) => listUnloggedSlots(sessions, date).length > 0,
  );
}
