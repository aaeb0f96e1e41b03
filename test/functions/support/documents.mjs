// Builders of valid documents, without `updatedAt`. Both Firestore SDKs store a Date as a Timestamp.
import { computeLoad } from '../../../functions/domain/load.js';
import { COACH_NOTE } from '../../../functions/domain/records/coachNote.js';
import { COMPETITION } from '../../../functions/domain/records/competition.js';
import { applyFieldDefaults } from '../../../functions/domain/records/fields.js';
import { applyRecordDefaults } from '../../../functions/domain/records/recordTypes.js';

export const DEFAULT_DATE = '2025-06-04';

export function buildSession(athleteId, overrides = {}) {
  const { kind = 'training', localDate = DEFAULT_DATE, durationMin = 60, rpe = 6 } = overrides;
  return applyRecordDefaults('sessions', {
    athleteId,
    kind,
    judoType: kind === 'training' ? 'randori' : null,
    gymFocus: kind === 'gym' ? ['hypertrophy'] : [],
    cardioMode: kind === 'cardio' ? 'run' : null,
    startedAt: new Date(localDate),
    localDate,
    utcOffsetMin: 0,
    durationMin,
    rpe,
    load: computeLoad({ durationMin, rpe }),
    ...overrides,
  });
}

export function buildInjury(athleteId, overrides = {}) {
  return applyRecordDefaults('injuries', {
    athleteId,
    bodyPart: 'knee',
    severity: 'minor',
    status: 'active',
    onsetDate: DEFAULT_DATE,
    healedDate: overrides.status === 'healed' ? DEFAULT_DATE : null,
    ...overrides,
  });
}

export const NO_RESULT = { placing: null, wins: null, losses: null };

/** Like buildCoachNote, it leaves names as given, so that a test can send an invalid one. */
export function buildCompetition(athleteId, overrides = {}) {
  return applyFieldDefaults(COMPETITION.fields, {
    athleteId,
    name: 'Regional Open',
    date: DEFAULT_DATE,
    level: 'regional',
    weightClass: '−73 kg',
    wins: 1,
    losses: 2,
    placing: 'dnp',
    ...overrides,
  });
}

export function buildCheckIn(athleteId, overrides = {}) {
  const scores = { sleep: 4, energy: 4, soreness: 2, mood: 4, stress: 2 };
  return applyRecordDefaults('checkIns', {
    athleteId,
    date: DEFAULT_DATE,
    ...scores,
    ...overrides,
  });
}

/** `fields` must include sessionId, athleteId and coachId. */
export function buildCoachNote(fields) {
  return applyFieldDefaults(COACH_NOTE.fields, {
    coachName: 'Sensei',
    body: 'Good grips.',
    createdAt: new Date(DEFAULT_DATE),
    ...fields,
  });
}

export const BUILDERS = {
  sessions: buildSession,
  injuries: buildInjury,
  competitions: buildCompetition,
  checkIns: buildCheckIn,
};
