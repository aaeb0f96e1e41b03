import { isInjuryActive } from '../domain/injuries.js';
import { deleteOrphanedNotes } from '../notes/deleteNotes.js';
import { updateAthleteState } from './athleteState.js';
import { repairJourney } from './journeyEvents.js';
import { readLedger } from './journeyLedger.js';
import {
  computeBeltFields,
  listRecentDates,
  readBeltTotals,
  readLastSessionDate,
  readLatestCheckIn,
  readLoadByDate,
} from './profileFields.js';
import { readCoachName, readUserChanges } from './userFields.js';

async function readProfileFields(scope, { profile, ledger, now }) {
  const [beltTotals, loadByDate, lastSessionDate, latestCheckIn, coachName] = await Promise.all([
    readBeltTotals(scope),
    readLoadByDate(scope, { loadByDate: {}, changedDates: listRecentDates(now), now }),
    readLastSessionDate(scope),
    readLatestCheckIn(scope),
    readCoachName(scope, profile.coachId),
  ]);
  return {
    ...computeBeltFields(profile.startingBelt, beltTotals),
    loadByDate,
    lastSessionDate,
    latestCheckIn,
    coachName,
    activeInjuryCount: ledger.injuries.filter(isInjuryActive).length,
  };
}

/** Recomputes all that the triggers keep current for an athlete, and writes what differs. */
export async function rebuildAthlete(db, athleteId, now = Date.now()) {
  await updateAthleteState(db, athleteId, async (scope, state) => {
    const userChanges = await readUserChanges(scope, state);
    const ledger = await readLedger(scope);
    const profileFields = await readProfileFields(scope, { profile: state.profile, ledger, now });
    await repairJourney(scope, state, { ledger });
    return {
      profile: { ...userChanges.profile, ...profileFields },
      ledger,
      schedule: userChanges.schedule,
    };
  });
  await deleteOrphanedNotes(db, athleteId);
}
