import { DAYS_PER_WEEK, shiftDate } from '../../functions/domain/dates.js';

/**
 * Returns [{ date, checkIn }], newest first, for each of `checkIns` (also newest first) and each
 * missed date of the last 7 since the first check-in. `checkIn` is undefined on a missed date.
 */
export function listCheckInDays(checkIns, today) {
  if (checkIns.length === 0) return [];

  const checkInsByDate = new Map(checkIns.map((checkIn) => [checkIn.date, checkIn]));
  const firstDate = checkIns.at(-1).date;
  const recentDates = Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDate(today, -index));
  const dates = new Set([
    ...checkInsByDate.keys(),
    ...recentDates.filter((date) => date > firstDate),
  ]);
  return [...dates]
    .sort()
    .reverse()
    .map((date) => ({ date, checkIn: checkInsByDate.get(date) }));
}
