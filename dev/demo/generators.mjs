import { DAYS_PER_WEEK, getMonday, shiftDate } from '../../functions/domain/dates.js';
import { getEndInstant } from '../../src/domain/sessionTime.js';
import { buildStart, getDateDaysAgo } from '../seed/records.mjs';

const SATURDAY_INDEX = 5;

/** Returns `pick(options)`, which chooses by a Park–Miller generator: the same for the same seed. */
export function createPicker(seed) {
  let state = seed;
  return (options) => {
    state = (state * 48_271) % 2_147_483_647;
    return options[state % options.length];
  };
}

export function getSaturdayWeeksAgo(weekCount) {
  return shiftDate(getMonday(getDateDaysAgo(weekCount * DAYS_PER_WEEK)), SATURDAY_INDEX);
}

/**
 * Repeats a weekly timetable from `firstDaysAgo` to `lastDaysAgo`, leaving out sessions that have
 * not ended. A slot is { daysAgo: 0..6, time, kind, options: { [field]: values to pick from } }.
 */
export function generateSessions({ timetable, firstDaysAgo, lastDaysAgo = 0, pick }) {
  const sessions = [];
  for (let daysAgo = firstDaysAgo; daysAgo >= lastDaysAgo; daysAgo -= 1) {
    const slots = timetable.filter((slot) => slot.daysAgo === daysAgo % DAYS_PER_WEEK);
    for (const { time, kind, options } of slots) {
      const session = { localDate: getDateDaysAgo(daysAgo), time, kind };
      for (const [field, values] of Object.entries(options)) session[field] = pick(values);
      sessions.push(session);
    }
  }
  return sessions.filter(
    (session) => getEndInstant({ ...session, ...buildStart(session) }) <= Date.now(),
  );
}

/** Returns a weight that drifts around `usualWeightKg` over about four months. */
function generateWeightKg(usualWeightKg, daysAgo, pick) {
  const weightKg = usualWeightKg + Math.sin(daysAgo / 20) + pick([-0.3, 0, 0.3]);
  return Number(weightKg.toFixed(1));
}

/** Returns one check-in for each of the `dayCount` days before today. `usualWeightKg` is optional. */
export function generateCheckIns({ dayCount, usualWeightKg, pick }) {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: getDateDaysAgo(index + 1),
    sleep: pick([3, 4, 4, 5]),
    energy: pick([2, 3, 4, 4]),
    soreness: pick([1, 2, 3, 3]),
    mood: pick([3, 4, 4, 5]),
    stress: pick([1, 2, 2, 3]),
    weightKg: usualWeightKg ? generateWeightKg(usualWeightKg, index + 1, pick) : null,
  }));
}
