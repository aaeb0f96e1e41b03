import { listMondays } from '../../../functions/domain/dates';
import { createSessionWithLoad } from './records';

export const MONDAY = '2026-03-02';
export const SUNDAY = '2026-03-08';

/** Returns one Monday session for each non-zero load. The last load is in the week of MONDAY. */
export function createWeeklySessions(loads) {
  return listMondays(MONDAY, loads.length)
    .map((monday, index) => createSessionWithLoad(monday, loads[index]))
    .filter((session) => session.durationMin > 0);
}
