// Infers an athlete's timetable from the same weekday of recent weeks. A slot is a usual session on
// one date: { key, durationMin }, a kind with its choices, and a session start.
import { DAYS_PER_WEEK } from '../../functions/domain/dates.js';
import { getChoices } from '../../functions/domain/records/session.js';
import { countDaysApart, matchNearest, toChoiceKey } from './sessionSimilarity.js';
import {
  createStartAt,
  getMinuteOfDay,
  hasClockTime,
  MAX_START_MINUTE,
  START_ROUNDING_MIN,
} from './sessionTime.js';

const MIN_OCCURRENCE_COUNT = 2;
// The lookback grows from its minimum until it has LOOKBACK_DATE_COUNT dates with a session.
const LOOKBACK_WEEK_COUNT = { min: 4, max: 7 };
const LOOKBACK_DATE_COUNT = 3;
// A slot follows its latest 3 occurrences. One exception therefore changes nothing, and a lasting
// change applies after its second week.
const SAMPLED_OCCURRENCE_COUNT = 3;
// A slot expires after this many weeks without it. An empty week, as on holiday, does not count.
const EXPIRY_WEEK_COUNT = 3;

function computeRoundedMedian(values) {
  const median = [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
  if (median < START_ROUNDING_MIN) return median;
  return Math.round(median / START_ROUNDING_MIN) * START_ROUNDING_MIN;
}

/** Returns the sessions on the weekday of `date`, for each earlier week with a session, latest first. */
function listWeekdaySessions(sessions, date) {
  const sessionsByWeek = [];
  for (const session of sessions.filter(({ localDate }) => localDate < date)) {
    const weeksAgo = countDaysApart(session.localDate, date) / DAYS_PER_WEEK;
    const weekIndex = Math.ceil(weeksAgo) - 1;
    sessionsByWeek[weekIndex] ??= [];
    if (Number.isInteger(weeksAgo)) sessionsByWeek[weekIndex].push(session);
  }
  return sessionsByWeek.filter(Boolean);
}

/** Keeps the weeks of `sessionsByWeek` that have a session and are in the lookback of `date`. */
function filterLookbackWeeks(sessionsByWeek, date) {
  const { min, max } = LOOKBACK_WEEK_COUNT;
  return sessionsByWeek
    .filter((sessions) => sessions.length > 0)
    .filter(([{ localDate }], index) => {
      const weeksAgo = countDaysApart(localDate, date) / DAYS_PER_WEEK;
      return weeksAgo <= (index < LOOKBACK_DATE_COUNT ? max : min);
    });
}

/**
 * Returns the occurrences of each slot, latest first. A slot has at most one in each week. A session
 * with no clock time only counts towards the slot of a later session that has one.
 */
function groupBySlot(sessionsByWeek) {
  const groupsByLatestSession = new Map();
  for (const sessions of sessionsByWeek) {
    const matches = matchNearest(sessions, [...groupsByLatestSession.keys()]);
    for (const session of sessions) {
      if (matches.has(session)) groupsByLatestSession.get(matches.get(session)).push(session);
      else if (hasClockTime(session)) groupsByLatestSession.set(session, [session]);
    }
  }
  return [...groupsByLatestSession.values()];
}

/** Returns the session with the most frequent choices. The first in `sessions` wins a tie. */
function findTypicalSession(sessions) {
  const countMatches = (session) =>
    sessions.filter((other) => toChoiceKey(other) === toChoiceKey(session)).length;
  return sessions.reduce((typical, session) =>
    countMatches(session) > countMatches(typical) ? session : typical,
  );
}

function createSlot(occurrences, date) {
  const choices = getChoices(findTypicalSession(occurrences));
  // Rounding 23:58 up would move the slot to the next date.
  const minuteOfDay = Math.min(
    computeRoundedMedian(occurrences.filter(hasClockTime).map(getMinuteOfDay)),
    MAX_START_MINUTE,
  );
  return {
    key: `${date}_${choices.kind}_${minuteOfDay}`,
    ...choices,
    durationMin: computeRoundedMedian(occurrences.map((session) => session.durationMin)),
    ...createStartAt(date, minuteOfDay),
  };
}

/** Returns the slots of `date` in the time zone of this process, logged or not. */
export function listSlots(sessions, date) {
  const sessionsByWeek = listWeekdaySessions(sessions, date);
  const unexpiredSessions = sessionsByWeek.slice(0, EXPIRY_WEEK_COUNT).flat();
  return groupBySlot(filterLookbackWeeks(sessionsByWeek, date))
    .filter((occurrences) => unexpiredSessions.includes(occurrences[0]))
    .filter((occurrences) => occurrences.length >= MIN_OCCURRENCE_COUNT)
    .map((occurrences) => createSlot(occurrences.slice(0, SAMPLED_OCCURRENCE_COUNT), date));
}
