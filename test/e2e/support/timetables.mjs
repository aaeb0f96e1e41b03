/** On THURSDAY_EVENING, these make Home offer yesterday's randori. */
export const USUAL_WEDNESDAY_SESSIONS = ['2026-02-18', '2026-02-25'].map((localDate) => ({
  localDate,
  time: '18:30',
  durationMin: 90,
}));
