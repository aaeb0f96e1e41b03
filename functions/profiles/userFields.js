// The fields that an athlete's state copies from user documents.
import { applySettingDefaults } from '../domain/records/settings.js';
import { rescheduleInZone } from '../insights/scheduleTimes.js';

/** Returns the { profile, schedule } changes that copy the athlete's name, grade and time zone. */
export async function readUserChanges({ db, athleteId }, { schedule }) {
  const user = applySettingDefaults((await db.doc(`users/${athleteId}`).get()).data());
  return {
    profile: { displayName: user.displayName, grade: user.grade, utcOffsetMin: user.utcOffsetMin },
    schedule: rescheduleInZone(schedule, user),
  };
}

export async function readCoachName({ db }, coachId) {
  if (coachId === null) return null;
  return (await db.doc(`users/${coachId}`).get()).get('displayName');
}
