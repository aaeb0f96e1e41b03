import { shiftDate } from '../../../functions/domain/dates';
import { createStart } from '../../../src/domain/sessionTime';
import { createSession } from './records';

export const THURSDAY = '2026-04-02';
export const EARLIER_THURSDAYS = ['2026-03-05', '2026-03-12', '2026-03-19', '2026-03-26'];

/** Returns a 90-minute randori at the clock `time` in the time zone of this process. */
export function createSessionAt(date, time, fields) {
  const start = createStart(Date.parse(`${date}T${time}`));
  return createSession(date, { id: `${date} ${time}`, durationMin: 90, ...start, ...fields });
}

export function createHabit(time, dates = EARLIER_THURSDAYS, fields = {}) {
  return dates.map((date) => createSessionAt(date, time, fields));
}

export function shiftDates(dates, dayCount) {
  return dates.map((date) => shiftDate(date, dayCount));
}

export function sortNewestFirst(sessions) {
  return [...sessions].sort((first, second) => second.startedAt - first.startedAt);
}
