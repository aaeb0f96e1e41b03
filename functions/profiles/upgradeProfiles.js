import * as logger from 'firebase-functions/logger';
import { isProfileCurrent, PROFILE_VERSION } from '../domain/profile.js';
import { forEachPage } from '../shared/documents.js';
import { rebuildAthlete } from './rebuildAthlete.js';

// The profiles of one page are rebuilt concurrently.
const PAGE_SIZE = 25;

/** No query matches an absent field, so this compares two counts. */
async function hasOutdatedProfiles(db) {
  const profiles = db.collection('athleteProfiles');
  const [total, current] = await Promise.all([
    profiles.count().get(),
    profiles.where('version', '>=', PROFILE_VERSION).count().get(),
  ]);
  return current.data().count < total.data().count;
}

/** Never rejects, so that one athlete's failure stops no other athlete. */
function upgradeProfile(db, athleteId, now) {
  return rebuildAthlete(db, athleteId, now).catch((error) =>
    logger.error(`The profile upgrade failed for athleteId ${athleteId}.`, error),
  );
}

/** Rebuilds each profile of an earlier version. The next call resumes after a failure or timeout. */
export async function upgradeProfiles(db, now) {
  if (!(await hasOutdatedProfiles(db))) return;

  const pageQuery = db.collection('athleteProfiles').select('version').limit(PAGE_SIZE);
  await forEachPage(pageQuery, (profiles) => {
    const outdatedProfiles = profiles.filter((snapshot) => !isProfileCurrent(snapshot.data()));
    return Promise.all(outdatedProfiles.map(({ id }) => upgradeProfile(db, id, now)));
  });
}
