import { fromStoredTotals } from '../domain/belts.js';
import { requireAthleteProfile } from '../shared/guards.js';
import { readAthleteState, writeAthleteState } from './athleteState.js';
import { computeBeltFields } from './profileFields.js';

/** Keeps the points earned, and recomputes the belt and the promotions from the new floor. */
export function setStartingBelt(db, { athleteId, startingBelt }) {
  return db.runTransaction(async (transaction) => {
    const scope = { db, transaction, athleteId };
    await requireAthleteProfile(db, transaction, athleteId);
    const state = await readAthleteState(scope);
    const profile = computeBeltFields(startingBelt, fromStoredTotals(state.profile.beltTotals));
    writeAthleteState(scope, state, { profile });
  });
}
