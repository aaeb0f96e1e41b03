import { RECORD_COLLECTIONS } from '../domain/records/recordTypes.js';
import { deleteNotesByCoach } from '../notes/deleteNotes.js';
import { addUpdatedAt, queryByAthlete } from '../shared/documents.js';
import { NO_TEAM } from '../teams/membership.js';
import { deleteTeamsByCoach } from '../teams/teams.js';

const PAGE_SIZE = 500;
const ATHLETE_COLLECTIONS = [...RECORD_COLLECTIONS, 'journeyEvents', 'deletions'];
// Each has at most one document for an account, under its uid.
const STATE_COLLECTIONS = [
  'journeyLedgers',
  'insightSchedules',
  'joinAttempts',
  'rebuildRequests',
  'noteActivity',
];

/**
 * Stops every writer: rules and callables refuse a user with `isDeleting`, and triggers and the
 * schedule skip an athlete without a ledger or a schedule document.
 */
function beginDeletion(db, uid) {
  return db.runTransaction(async (transaction) => {
    const [user, profile] = await transaction.getAll(
      db.doc(`users/${uid}`),
      db.doc(`athleteProfiles/${uid}`),
    );
    if (user.exists) transaction.update(user.ref, addUpdatedAt({ isDeleting: true }));
    if (profile.exists) transaction.update(profile.ref, addUpdatedAt(NO_TEAM));
    for (const collection of STATE_COLLECTIONS) {
      transaction.delete(db.doc(`${collection}/${uid}`));
    }
  });
}

async function deleteQueryResults(db, query) {
  const pageQuery = query.select().limit(PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    const batch = db.batch();
    for (const { ref } of page.docs) batch.delete(ref);
    await batch.commit();
    page = await pageQuery.get();
  }
}

async function deleteAuthUser(auth, uid) {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/**
 * Idempotent. The user document, the profile and the Auth user are deleted last, so after an
 * interruption the user can still open the app and repeat the call.
 */
export async function deleteAccount(db, auth, uid) {
  await beginDeletion(db, uid);
  await deleteTeamsByCoach(db, uid);
  await deleteNotesByCoach(db, uid);
  for (const collection of ATHLETE_COLLECTIONS) {
    await deleteQueryResults(db, queryByAthlete(db, collection, uid));
  }
  const batch = db.batch();
  batch.delete(db.doc(`athleteProfiles/${uid}`));
  batch.delete(db.doc(`users/${uid}`));
  await batch.commit();
  await deleteAuthUser(auth, uid);
}
