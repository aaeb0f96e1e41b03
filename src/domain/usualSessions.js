// Infers an athlete's timetable from the same weekday of recent weeks.
import { DAYS_PER_WEEK, shiftDate, toLocalDate } from '../../functions/domain/dates.js';
import { filterSessionsBetween } from '../../functions/domain/load.js';
import {
  createStartAt,
  findOverlappingSession,
  getEndInstant,
  getMinuteOfDay,
} from './sessionTime.js';

const LOOKBACK_WEEKS = 4;
// With 2 of 4 weeks required, a slot expires after three missed weeks.
const MIN_WEEK_COUNT = 2;
const START_TOLERANCE_MIN = 60;
const ROUNDING_MIN = 5;
// Rounding 23:58 up would move the slot to the next date.
const MAX_START_MINUTE = 24 * 60 - ROUNDING_MIN;

function computeRoundedMedian(values) {
  const median = [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
  return median < ROUNDING_MIN ? median : Math.round(median / ROUNDING_MIN) * ROUNDING_MIN;
}

function isSameSlot(first, second) {
  return (
    first.kind === second.kind &&
    Math.abs(getMinuteOfDay(first) - getMinuteOfDay(second)) < START_TOLERANCE_MIN
  );
}

/** Groups sessions by kind and start time. A group holds at most one session for each date. */
function groupBySlot(sessions) {
  const groups = [];
  for (const session of sessions) {
    const group = groups.find((candidate) => isSameSlot(candidate[0], session));
    if (!group) groups.push([session]);
    else if (!group.some(({ localDate }) => localDate === session.localDate)) group.push(session);
  }
  return groups;
}

/** Returns the session with the most frequent choices. The first in `sessions` wins a tie. */
function findTypicalSession(sessions) {
  const toChoiceKey = ({ judoType, gymFocus, cardioMode }) =>
    `${judoType} ${gymFocus} ${cardioMode}`;
  const countMatches = (session) =>
    sessions.filter((other) => toChoiceKey(other) === toChoiceKey(session)).length;
  return sessions.reduce((typical, session) =>
    countMatches(session) > countMatches(typical) ? session : typical,
  );
}

function listSlots(sessions, date) {
  const earlierDates = Array.from({ length: LOOKBACK_WEEKS }, (_, index) =>
    shiftDate(date, -(index + 1) * DAYS_PER_WEEK),
  );
  const sameWeekdaySessions = sessions
    .filter((session) => earlierDates.includes(session.localDate))
    .sort((first, second) => second.startedAt - first.startedAt);

  return groupBySlot(sameWeekdaySessions)
    .filter((group) => group.length >= MIN_WEEK_COUNT)
    .map((group) => {
      const { kind, judoType, gymFocus, cardioMode } = findTypicalSession(group);
      const minuteOfDay = Math.min(
        computeRoundedMedian(group.map(getMinuteOfDay)),
        MAX_START_MINUTE,
      );
      return {
        key: `${date}_${kind}_${minuteOfDay}`,
        kind,
        judoType,
        gymFocus,
        cardioMode,
        durationMin: computeRoundedMedian(group.map((session) => session.durationMin)),
        ...createStartAt(date, minuteOfDay),
      };
    });
}

/** A session logged afterwards often keeps a late default start, so it counts if it fits no slot. */
function fillsSlot(session, slot, slots) {
  const isLaterOfSameKind = session.kind === slot.kind && session.startedAt > slot.startedAt;
  return (
    isSameSlot(session, slot) ||
    (isLaterOfSameKind && !slots.some((other) => isSameSlot(session, other)))
  );
}

/** Returns the usual slots of `date`, past or future, that no session fills. */
export function listUnloggedSlots(sessions, date) {
  const slots = listSlots(sessions, date);
  const loggedSessions = filterSessionsBetween(sessions, date, date);
  return slots.filter(
    (slot) =>
      !loggedSessions.some((session) => fillsSlot(session, slot, slots)) &&
      !findOverlappingSession(loggedSessions, slot),
  );
}

/** Returns the usual slots of today and yesterday that ended before `now` unlogged, latest first. */
export function findUnloggedSlots(sessions, now) {
  const today = toLocalDate(now);
  const yesterday = shiftDate(today, -1);
  const firstDate = shiftDate(yesterday, -LOOKBACK_WEEKS * DAYS_PER_WEEK);
  const recentSessions = filterSessionsBetween(sessions, firstDate, today);

  return [today, yesterday]
    .flatMap((date) => listUnloggedSlots(recentSessions, date))
    .filter((slot) => getEndInstant(slot) <= now)
    .sort((first, second) => second.startedAt - first.startedAt);
}
