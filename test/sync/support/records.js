import { randomUUID } from 'node:crypto';
import { shiftDate, toDateAtOffset } from '../../../functions/domain/dates';

export function getPastDate(dayCount) {
  return shiftDate(toDateAtOffset(Date.now(), 0), -dayCount);
}

export function buildSession(athleteId, overrides = {}) {
  const { localDate = getPastDate(1), durationMin = 60, rpe = 6 } = overrides;
  return {
    id: randomUUID(),
    athleteId,
    kind: 'training',
    judoType: 'randori',
    gymFocus: [],
    cardioMode: null,
    distanceKm: null,
    startedAt: Date.parse(`${localDate}T18:00:00Z`),
    localDate,
    utcOffsetMin: 0,
    durationMin,
    rpe,
    load: durationMin * rpe,
    notes: '',
    ...overrides,
  };
}

/** One 60-minute session a day, from yesterday backwards. */
export function buildHistory(athleteId, sessionCount) {
  return Array.from({ length: sessionCount }, (_, index) =>
    buildSession(athleteId, { localDate: getPastDate(index + 1) }),
  );
}

export function buildInjury(athleteId, overrides) {
  return {
    id: randomUUID(),
    athleteId,
    bodyPart: 'knee',
    side: 'left',
    severity: 'minor',
    status: 'active',
    onsetDate: getPastDate(1),
    expectedReturn: null,
    healedDate: null,
    notes: '',
    ...overrides,
  };
}

export function buildCompetition(athleteId, overrides) {
  return {
    id: randomUUID(),
    athleteId,
    name: 'City Open',
    date: getPastDate(1),
    level: 'regional',
    weightClass: '-73',
    wins: 3,
    losses: 1,
    placing: '3',
    notes: '',
    ...overrides,
  };
}

export function buildCheckIn(athleteId, { date = getPastDate(1), ...overrides } = {}) {
  const scores = { sleep: 4, energy: 4, soreness: 2, mood: 4, stress: 2 };
  return { id: `${athleteId}_${date}`, athleteId, date, ...scores, ...overrides };
}

export function buildCoachNote(coachId, session, overrides) {
  return {
    id: randomUUID(),
    sessionId: session.id,
    athleteId: session.athleteId,
    coachId,
    coachName: 'Aiko',
    body: 'Good grip fighting.',
    createdAt: session.startedAt,
    ...overrides,
  };
}
