import {
  buildCheckIn,
  buildCompetition,
  buildInjury,
  buildSession,
} from '../../../../../dev/seed/records.mjs';
import { getCheckInId } from '../../../../../functions/domain/wellness';
import { launchApp } from '../../support/app';
import { NEW_ATHLETE, toSessionDocument } from '../../support/documents';
import { USER } from '../../support/fakeAuth';

const USER_PATH = `users/${USER.uid}`;
const PROFILE_PATH = `athleteProfiles/${USER.uid}`;
const DOCUMENT_BUILDERS = {
  sessions: (fields) => toSessionDocument(buildSession(fields)),
  injuries: buildInjury,
  competitions: buildCompetition,
  checkIns: buildCheckIn,
};

function buildRecordEntries([collection, fieldsList]) {
  return fieldsList.map((fields, index) => {
    const document = { ...DOCUMENT_BUILDERS[collection](fields), athleteId: USER.uid };
    const id =
      collection === 'checkIns' ? getCheckInId(USER.uid, document.date) : `${collection}${index}`;
    return [`${collection}/${id}`, document];
  });
}

/**
 * Returns the documents of the signed-in athlete. `user` and `profile` override their fields. Every
 * other option is a collection with its partial records: see dev/seed/records.mjs.
 */
export function buildAthlete({ user, profile, ...fieldsByCollection } = {}) {
  return {
    [USER_PATH]: { ...NEW_ATHLETE[USER_PATH], ...user },
    [PROFILE_PATH]: { ...NEW_ATHLETE[PROFILE_PATH], ...profile },
    ...Object.fromEntries(Object.entries(fieldsByCollection).flatMap(buildRecordEntries)),
  };
}

/** For `options`, see buildAthlete. */
export function launchAthlete(options) {
  return launchApp({ documents: buildAthlete(options) });
}
