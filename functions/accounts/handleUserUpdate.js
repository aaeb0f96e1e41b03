import { updateAthleteState } from '../profiles/athleteState.js';
import { readUserChanges } from '../profiles/userFields.js';
import { addUpdatedAt, queryByCoach } from '../shared/documents.js';
import { readActiveUser } from '../shared/guards.js';

function updateCoachName(db, coachId) {
  return db.runTransaction(async (transaction) => {
    const coach = await readActiveUser(db, transaction, coachId);
    if (!coach?.isCoach) return;
    const members = await transaction.get(queryByCoach(db, 'athleteProfiles', coachId));
    for (const member of members.docs) {
      transaction.update(member.ref, addUpdatedAt({ coachName: coach.displayName }));
    }
  });
}

/**
 * Copies a user's name, grade and time zone to the documents that repeat them. Events arrive in
 * any order, so `before` and `after` only select the work; the values are read again.
 */
export async function handleUserUpdate(db, { uid, before, after }) {
  const hasChanged = (field) => before[field] !== after[field];
  if (['displayName', 'grade', 'timeZone', 'utcOffsetMin'].some(hasChanged)) {
    await updateAthleteState(db, uid, readUserChanges);
  }
  if (hasChanged('displayName')) await updateCoachName(db, uid);
}
