import { isInjuryActive } from '../domain/injuries.js';
import { readAthleteState, writeAthleteState } from './athleteState.js';
import { readAllEntries, readFirstSessions, resizeSessionPrefix } from './journeyLedger.js';
import {
  computeBeltFields,
  listRecentDates,
  readBeltTotals,
  readLastSessionDate,
  readLatestCheckIn,
  readLoadByDate,
} from './profileFields.js';

/** Recomputes an athlete's profile, ledger and journey after writes that fired no trigger. */
export function rebuildAthlete(db, athleteId, now = Date.now()) {
  return db.runTransaction(async (transaction) => {
    const scope = { db, transaction, athleteId };
    const state = await readAthleteState(scope);
    if (!state) throw new Error(`athleteId ${athleteId} is not an active athlete.`);

    const ledger = {
      sessionPrefix: await resizeSessionPrefix(scope, []),
      firstSessions: await readFirstSessions(scope),
      competitions: await readAllEntries(scope, 'competitions'),
      injuries: await readAllEntries(scope, 'injuries'),
    };
    const changedDates = listRecentDates(now);
    const profile = {
      ...computeBeltFields(state.profile.startingBelt, await readBeltTotals(scope)),
      loadByDate: await readLoadByDate(scope, { loadByDate: {}, changedDates, now }),
      lastSessionDate: await readLastSessionDate(scope),
      activeInjuryCount: ledger.injuries.filter(isInjuryActive).length,
      latestCheckIn: await readLatestCheckIn(scope),
    };
    writeAthleteState(scope, state, { profile, ledger });
  });
}
