import {
  computeBeltStanding,
  countBeltTotals,
  fromStoredTotals,
} from '../../../functions/domain/belts.js';
import { isInjuryActive } from '../../../functions/domain/injuries.js';
import { buildJourneyEvents, compareJourneyEvents } from '../../../functions/domain/journey.js';
import { sumLoadByDate, sumRollingLoad } from '../../../functions/domain/load.js';
import { listRecords, readProfile } from './seeding.mjs';

/** Returns the figures and the journey that the server has stored for an athlete. */
export async function readStoredState(db, athleteId, today) {
  const profile = await readProfile(db, athleteId);
  const events = await listRecords(db, 'journeyEvents', athleteId);
  return {
    belt: profile.belt,
    points: profile.beltPoints,
    beltTotals: fromStoredTotals(profile.beltTotals),
    rollingLoad: sumRollingLoad(profile.loadByDate, today),
    lastSessionDate: profile.lastSessionDate,
    activeInjuryCount: profile.activeInjuryCount,
    journey: events.map(({ id, updatedAt, ...event }) => event).sort(compareJourneyEvents),
  };
}

/** Returns the same shape as readStoredState, counted from the whole history as a phone does. */
export async function computeExpectedState(db, athleteId, today) {
  const { startingBelt } = await readProfile(db, athleteId);
  const [sessions, competitions, injuries] = await Promise.all(
    ['sessions', 'competitions', 'injuries'].map((name) => listRecords(db, name, athleteId)),
  );
  const beltTotals = countBeltTotals({ sessions, competitions });
  const { belt, points } = computeBeltStanding({ startingBelt, ...beltTotals });
  const events = buildJourneyEvents({ startingBelt, sessions, competitions, injuries });
  const sessionDates = sessions.map((session) => session.localDate).sort();
  return {
    belt,
    points,
    beltTotals,
    rollingLoad: sumRollingLoad(sumLoadByDate(sessions), today),
    lastSessionDate: sessionDates.at(-1) ?? null,
    activeInjuryCount: injuries.filter(isInjuryActive).length,
    journey: events.map((event) => ({ athleteId, ...event })),
  };
}

export async function expectFreshCount(db, athleteId, today) {
  const expectedState = await computeExpectedState(db, athleteId, today);
  expect(await readStoredState(db, athleteId, today)).toEqual(expectedState);
}
