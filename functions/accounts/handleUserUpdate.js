import { createSchedule } from '../insights/scheduleTimes.js';
import { addUpdatedAt } from '../shared/documents.js';
import { readActiveUser } from '../shared/guards.js';

function updateAthleteDocuments(db, uid) {
  return db.runTransaction(async (transaction) => {
    const user = await readActiveUser(db, transaction, uid);
    if (!user?.isAthlete) return;
    const { displayName, timeZone, utcOffsetMin } = user;
    const [profile, schedule] = await transaction.getAll(
      db.doc(`athleteProfiles/${uid}`),
      db.doc(`insightSchedules/${uid}`),
    );
    if (
      profile.get('displayName') !== displayName ||
      profile.get('utcOffsetMin') !== utcOffsetMin
    ) {
      transaction.update(profile.ref, addUpdatedAt({ displayName, utcOffsetMin }));
    }
    if (schedule.get('timeZone') !== timeZone || schedule.get('utcOffsetMin') !== utcOffsetMin) {
      transaction.update(schedule.ref, createSchedule(user, schedule.get('weekStart')));
    }
  });
}

function updateCoachName(db, coachId) {
  return db.runTransaction(async (transaction) => {
    const coach = await readActiveUser(db, transaction, coachId);
    if (!coach?.isCoach) return;
    const members = await transaction.get(
      db.collection('athleteProfiles').where('coachId', '==', coachId),
    );
    for (const member of members.docs) {
      transaction.update(member.ref, addUpdatedAt({ coachName: coach.displayName }));
    }
  });
}

/**
 * Copies a user's name and time zone to the documents that repeat them. Events arrive in any
 * order, so `before` and `after` only select the work; the values are read again.
 */
export async function handleUserUpdate(db, { uid, before, after }) {
  const hasChanged = (field) => before[field] !== after[field];
  if (['displayName', 'timeZone', 'utcOffsetMin'].some(hasChanged)) {
    await updateAthleteDocuments(db, uid);
  }
  if (hasChanged('displayName')) await updateCoachName(db, uid);
}
