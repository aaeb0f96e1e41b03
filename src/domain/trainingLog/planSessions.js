import { validateSession } from '../../../functions/domain/records/session.js';
import { matchSessions } from './matchSessions.js';

// By the field that validateSession refuses. The reader has checked the others.
const CAUSES_BY_FIELD = {
  start: 'it starts in the future',
  distanceKm: 'the distance is out of range',
  notes: 'the note is too long',
};
const ACTIVITY_CAUSE = 'its kind, sport or type is not one that Matside has';

function toFormValues(row) {
  const { kind, sport, judoType, extraTypes, gymFocus, cardioMode } = row.choices;
  return {
    kind,
    sport,
    judoType,
    extraTypes,
    gymFocus,
    cardioMode,
    start: row.start,
    durationMin: String(row.durationMin),
    durationSec: row.durationSec,
    rpe: row.rpe,
    isRpeEstimated: row.isRpeEstimated,
    rounds: String(row.rounds ?? ''),
    distanceKm: String(row.distanceKm ?? ''),
    notes: row.notes,
    importId: null,
  };
}

/**
 * Turns the `rows` of parseTrainingLog into { newSessions, duplicates, refusals }:
 * - newSessions: results of validateSession, oldest first. A row with an open question gives none
 * - duplicates: [{ row, session }], where `session` is the one of `sessions` that has the row already
 * - refusals: [{ rowNumber, cause }]
 */
export function planSessions({ rows, sessions, now }) {
  const matchedSessions = matchSessions(rows, sessions);
  const newSessions = [];
  const duplicates = [];
  const refusals = [];
  rows.forEach((row, index) => {
    const session = matchedSessions[index];
    if (session) duplicates.push({ row, session });
    if (session || row.rpe === null || row.choices === null) return;

    const { value, errors } = validateSession(toFormValues(row), now);
    if (value) {
      newSessions.push(value);
    } else {
      const [field] = Object.keys(errors);
      refusals.push({ rowNumber: row.rowNumber, cause: CAUSES_BY_FIELD[field] ?? ACTIVITY_CAUSE });
    }
  });
  newSessions.sort((first, second) => first.startedAt - second.startedAt);
  return { newSessions, duplicates, refusals };
}
