import { isInjuryActive } from '../domain/injuries.js';
import { PROFILE_VERSION } from '../domain/profile.js';
import { rescheduleAllWeeks } from '../insights/scheduleTimes.js';
import { deleteOrphanedNotes } from '../notes/deleteNotes.js';
import { updateAthleteState } from './athleteState.js';
import { repairJourney } from './journeyEvents.js';
import { readLedger } from './journeyLedger.js';
import {
  computeBeltFields,
  readBeltTotals,
  readCheckInFields,
  readLastSessionDate,
  readLoadByDate,
} from './profileFields.js';
import { readCompetitionSummaries, readInjurySummaries } from './recordSummaries.js';
import { readCoachName, readUserChanges } from './userFields.js';

async function readProfileFields(scope, { profile, ledger, now }) {
  const [
    beltTotals,
    loadByDate,
    lastSessionDate,
    checkInFields,
    injuries,
    competitions,
    coachName,
  ] = await Promise.all([
    readBeltTotals(scope),
    readLoadByDate(scope, now),
    readLastSessionDate(scope),
    readCheckInFields(scope),
    readInjurySummaries(scope, now),
    readCompetitionSummaries(scope, now),
    readCoachName(scope, profile.coachId),
  ]);
  return {
    version: PROFILE_VERSION,
    ...computeBeltFields(profile.startingBelt, beltTotals),
    loadByDate,
    lastSessionDate,
    ...checkInFields,
    injuries,
    competitions,
    coachName,
    activeInjuryCount: ledger.injuries.filter(isInjuryActive).length,
  };
}

/**
 * Recomputes all that the triggers keep current for an athlete, and writes what differs. With
 * `reschedulesInsights`, the next scheduled run also checks every insight against the log.
 */
export async function rebuildAthlete(
  db,
  athleteId,
  now = Date.now(),
  { reschedulesInsights } = {},
) {
  await updateAthleteState(db, athleteId, async (scope, state) => {
    const userChanges = await readUserChanges(scope, state);
    const ledger = await readLedger(scope);
    const profileFields = await readProfileFields(scope, { profile: state.profile, ledger, now });
    await repairJourney(scope, state, { ledger });
    return {
      profile: { ...userChanges.profile, ...profileFields },
      ledger,
      schedule: reschedulesInsights
        ? rescheduleAllWeeks(userChanges.schedule, now)
        : userChanges.schedule,
    };
  });
  await deleteOrphanedNotes(db, athleteId);
}
