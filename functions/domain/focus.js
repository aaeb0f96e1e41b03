import { GYM_FOCUSES } from './constants.js';
import { countDaysBetween, DAYS_PER_WEEK, getMonday } from './dates.js';
import { computeLoad, groupSessionsByWeek, sumLoad, sumMinutes } from './load.js';
import { apportionTotal, compareValues, sumShares } from './math.js';

function mapFocuses(getValue) {
  return Object.fromEntries(GYM_FOCUSES.map((focus, index) => [focus, getValue(focus, index)]));
}

function filterGymSessions(sessions) {
  return sessions.filter((session) => session.kind === 'gym');
}

function countFocuses(session) {
  return session.gymFocus.length;
}

/** Splits each gym session's minutes and load evenly among its focuses. Results are unrounded. */
export function sumFocusTotals(sessions) {
  const gymSessions = filterGymSessions(sessions);
  const focuses = new Set([...GYM_FOCUSES, ...gymSessions.flatMap((session) => session.gymFocus)]);
  const totals = {};
  for (const focus of focuses) {
    const focusSessions = gymSessions.filter((session) => session.gymFocus.includes(focus));
    totals[focus] = {
      minutes: sumShares(focusSessions, (session) => session.durationMin, countFocuses),
      load: sumShares(focusSessions, computeLoad, countFocuses),
      sessionCount: focusSessions.length,
    };
  }
  return totals;
}

/** Returns { [focus]: date }, with null for a focus that was never trained. */
function findLastTrainedDates(sessions) {
  const lastDates = mapFocuses(() => null);
  for (const { gymFocus, localDate } of filterGymSessions(sessions)) {
    for (const focus of gymFocus) {
      if (lastDates[focus] === null || localDate > lastDates[focus]) lastDates[focus] = localDate;
    }
  }
  return lastDates;
}

/**
 * Returns [{ focus, target, sessionCount, lastDate }] for every focus. `sessionCount` covers the
 * week of `today`. `target` and `lastDate` are null for a focus that has none.
 */
export function listFocusProgress({ sessions, focusTargets, today }) {
  const [week] = groupSessionsByWeek(sessions, getMonday(today), 1);
  const weekTotals = sumFocusTotals(week.sessions);
  const lastDates = findLastTrainedDates(sessions);
  return GYM_FOCUSES.map((focus) => ({
    focus,
    target: focusTargets[focus] ?? null,
    sessionCount: weekTotals[focus].sessionCount,
    lastDate: lastDates[focus],
  }));
}

function isOverdue({ target, lastDate }, today) {
  if (lastDate === null) return target !== null;
  return countDaysBetween(lastDate, today) >= DAYS_PER_WEEK;
}

/** Returns the overdue item of listFocusProgress with the longest gap, or undefined. */
export function findOverdueFocus(progressItems, today) {
  return progressItems
    .filter((progress) => isOverdue(progress, today))
    .sort((first, second) => compareValues(first.lastDate ?? '', second.lastDate ?? ''))[0];
}

/** Returns the gym totals with integer shares by focus that sum to them exactly. */
export function computeFocusShares(sessions) {
  const gymSessions = filterGymSessions(sessions);
  const totals = sumFocusTotals(gymSessions);
  const minutes = sumMinutes(gymSessions);
  const load = sumLoad(gymSessions);
  const minuteWeights = GYM_FOCUSES.map((focus) => totals[focus].minutes);
  const loadWeights = GYM_FOCUSES.map((focus) => totals[focus].load);
  const minuteParts = apportionTotal(minutes, minuteWeights);
  const loadParts = apportionTotal(load, loadWeights);
  const minutePercents = apportionTotal(100, minuteWeights);
  const loadPercents = apportionTotal(100, loadWeights);

  const byFocus = mapFocuses((focus, index) => ({
    sessionCount: totals[focus].sessionCount,
    minutes: minuteParts[index],
    load: loadParts[index],
    minutesPercent: minutePercents[index],
    loadPercent: loadPercents[index],
  }));
  return { sessionCount: gymSessions.length, minutes, load, byFocus };
}

/** Returns the focus shares of the last `weekCount` weeks, in total and for each week. */
export function summarizeFocusBalance(sessions, today, weekCount) {
  const weeks = groupSessionsByWeek(sessions, getMonday(today), weekCount);
  return {
    ...computeFocusShares(weeks.flatMap((week) => week.sessions)),
    weeks: weeks.map((week) => ({ monday: week.monday, ...computeFocusShares(week.sessions) })),
  };
}
