import { HttpsError } from 'firebase-functions/https';

const CODES_BY_REASON = {
  'signed-out': 'unauthenticated',
  'invalid-argument': 'invalid-argument',
  'no-account': 'failed-precondition',
  'sign-in-not-recent': 'failed-precondition',
  'not-an-athlete': 'permission-denied',
  'not-a-coach': 'permission-denied',
  'not-team-coach': 'permission-denied',
  'not-a-member': 'permission-denied',
  'already-member': 'failed-precondition',
  'has-teams': 'failed-precondition',
  'team-name-taken': 'already-exists',
  'code-not-found': 'not-found',
  'too-many-teams': 'resource-exhausted',
  'too-many-attempts': 'resource-exhausted',
};

/** The app chooses its wording by `details.reason`. */
export function createCallableError(reason, message) {
  return new HttpsError(CODES_BY_REASON[reason], message, { reason });
}
