import { listMondays } from '../../../../../functions/domain/dates';

/** Four weeks with a load of 1,000, and then the week of 23 February with 2,000. */
export const SESSIONS_WITH_DOUBLED_WEEK = [
  ...listMondays('2026-02-16', 4).map((localDate) => ({ localDate, durationMin: 200, rpe: 5 })),
  { localDate: '2026-02-23', durationMin: 400, rpe: 5 },
];
