// Builders of records as the store holds them: with an id, and with instants in epoch milliseconds.
import { randomUUID } from 'node:crypto';
import { shiftDate, toDateAtOffset } from '../../../functions/domain/dates';
import { getCheckInId } from '../../../functions/domain/wellness';
import * as documents from '../../functions/support/documents.mjs';

export function getPastDate(dayCount) {
  return shiftDate(toDateAtOffset(Date.now(), 0), -dayCount);
}

export function buildSession(athleteId, { localDate = getPastDate(1), ...overrides } = {}) {
  const startedAt = Date.parse(`${localDate}T18:00:00Z`);
  return documents.buildSession(athleteId, {
    id: randomUUID(),
    localDate,
    startedAt,
    ...overrides,
  });
}

/** One 60-minute session a day, from yesterday backwards. */
export function buildHistory(athleteId, sessionCount) {
  return Array.from({ length: sessionCount }, (_, index) =>
    buildSession(athleteId, { localDate: getPastDate(index + 1) }),
  );
}

export function buildInjury(athleteId, overrides) {
  return documents.buildInjury(athleteId, {
    id: randomUUID(),
    onsetDate: getPastDate(1),
    ...overrides,
  });
}

export function buildCompetition(athleteId, overrides) {
  return documents.buildCompetition(athleteId, {
    id: randomUUID(),
    date: getPastDate(1),
    ...overrides,
  });
}

export function buildCheckIn(athleteId, { date = getPastDate(1), ...overrides } = {}) {
  return documents.buildCheckIn(athleteId, {
    id: getCheckInId(athleteId, date),
    date,
    ...overrides,
  });
}

export function buildCoachNote(coachId, session, overrides) {
  const { id: sessionId, athleteId, startedAt: createdAt } = session;
  return documents.buildCoachNote({
    id: randomUUID(),
    sessionId,
    athleteId,
    coachId,
    createdAt,
    ...overrides,
  });
}
