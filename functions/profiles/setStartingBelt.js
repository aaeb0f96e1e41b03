import { fromStoredTotals } from '../domain/belts.js';
import { requireAthleteProfile } from '../shared/guards.js';
import { updateAthleteState } from './athleteState.js';
import { writeJourneyChanges } from './journeyEvents.js';
import { computeBeltFields } from './profileFields.js';

/** Keeps the points earned, and recomputes the belt and the promotions from the new floor. */
export async function setStartingBelt(db, { athleteId, startingBelt }) {
  await db.runTransaction((transaction) => requireAthleteProfile(db, transaction, athleteId));
  await updateAthleteState(db, athleteId, (scope, state) => {
    const profile = computeBeltFields(startingBelt, fromStoredTotals(state.profile.beltTotals));
    writeJourneyChanges(scope, state, { profile });
    return { profile };
  });
}
