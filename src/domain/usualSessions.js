// Decides which slots of the timetable are still to be logged.
import {
  findLatestDate,
  MS_PER_MINUTE,
  shiftDate,
  toLocalDate,
} from '../../functions/domain/dates.js';
import { filterSessionsBetween } from '../../functions/domain/load.js';
import { countDaysApart, matchNearest } from './sessionSimilarity.js';
import { getEndInstant, hasClockTime } from './sessionTime.js';
import { listSlots } from './timetable.js';

const HISTORY_DAY_COUNT = 84;
// A break is this many usual training days in a row with no session, or this many days of any sort.
const BREAK_TRAINING_DAY_COUNT = 4;
const BREAK_DAY_COUNT = 21;

/** Includes the day after `date`, because a session just past midnight can fill a late slot. */
function filterRelevantSessions(sessions, date) {
  return filterSessionsBetween(sessions, shiftDate(date, -HISTORY_DAY_COUNT), shiftDate(date, 1));
}

function isOnBreak(sessions, date) {
  const earlierDates = sessions.map(({ localDate }) => localDate).filter((other) => other < date);
  const lastLoggedDate = findLatestDate(earlierDates);
  if (!lastLoggedDate) return true;

  const emptyDayCount = countDaysApart(lastLoggedDate, date) - 1;
  if (emptyDayCount >= BREAK_DAY_COUNT) return true;
  const emptyDates = Array.from({ length: emptyDayCount }, (_, index) =>
    shiftDate(lastLoggedDate, index + 1),
  );
  const missedDates = emptyDates.filter((emptyDate) => listSlots(sessions, emptyDate).length > 0);
  return missedDates.length >= BREAK_TRAINING_DAY_COUNT;
}

/** Tests the middle of `slot`, so that a class that overran does not hide the next one. */
function occupiesSlot(session, slot) {
  if (!hasClockTime(session)) return false;
  const middleInstant = slot.startedAt + (slot.durationMin / 2) * MS_PER_MINUTE;
  return session.startedAt <= middleInstant && middleInstant < getEndInstant(session);
}

function listUnfilledSlots(sessions, date) {
  const slots = listSlots(sessions, date);
  const nearbySessions = filterSessionsBetween(sessions, shiftDate(date, -1), shiftDate(date, 1));
  const filledSlots = new Set(matchNearest(nearbySessions, slots).values());
  return slots
    .filter((slot) => !filledSlots.has(slot))
    .filter((slot) => !nearbySessions.some((session) => occupiesSlot(session, slot)))
    .sort((first, second) => second.startedAt - first.startedAt);
}

function filterEndedSlots(slots, now) {
  return slots.filter((slot) => getEndInstant(slot) <= now);
}

/**
 * Returns the slots to offer on `date`, past or future, latest first: those that no session fills.
 * There are none during a break, which lasts until the athlete logs a session again.
 */
export function listUnloggedSlots(sessions, date) {
  const relevantSessions = filterRelevantSessions(sessions, date);
  return isOnBreak(relevantSessions, date) ? [] : listUnfilledSlots(relevantSessions, date);
}

/** Returns the slots to offer at `now`, latest first: today's and yesterday's that have ended. */
export function findUnloggedSlots(sessions, now) {
  const today = toLocalDate(now);
  const slots = [today, shiftDate(today, -1)].flatMap((date) => listUnloggedSlots(sessions, date));
  return filterEndedSlots(slots, now);
}

/** Returns the slots of `date` that ended unlogged before `now`, latest first, also in a break. */
export function listMissedSlots(sessions, date, now) {
  return filterEndedSlots(listUnfilledSlots(filterRelevantSessions(sessions, date), date), now);
}
