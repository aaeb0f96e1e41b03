import { MAX_TEAMS_PER_COACH } from '../../functions/domain/teams';

export const OFFLINE_MESSAGE = 'This needs a connection. Try again when you’re online.';
export const STORAGE_MESSAGE = 'This phone couldn’t store that. Free some space and try again.';
export const PARTLY_DELETED_MESSAGE =
  'This account is partly deleted. Delete it again in Settings to finish.';

const SERVER_ERROR_MESSAGE = 'Something went wrong on Matside’s side. Try again in a few minutes.';
const UNAVAILABLE_MESSAGE = 'Matside’s server can’t do this right now. Try again later.';
const WRONG_CREDENTIALS_MESSAGE = 'Wrong email or password.';
const INCOMPLETE_LINK_MESSAGE =
  'This link is incomplete. Open it from the email again, or get a new one.';

// Keyed by a callable's `details.reason`, an error code or an error name.
const MESSAGES = {
  offline: OFFLINE_MESSAGE,
  storage: STORAGE_MESSAGE,
  'code-not-found': 'Code not found',
  'too-many-attempts': 'Too many wrong codes. Try later, in about an hour.',
  'already-member': 'Leave your current team before you join another.',
  'no-account': PARTLY_DELETED_MESSAGE,
  'not-a-member': 'No longer a member',
  'too-many-teams': `You can coach up to ${MAX_TEAMS_PER_COACH} teams. Delete one that you no longer need.`,
  'team-name-taken': 'You already have a team with this name',
  'has-teams': 'Delete your teams before you stop coaching.',
  'no-reply':
    'Matside’s answer didn’t arrive, so this may have gone through. It’s safe to try again.',
  'wrong-recipient': 'This link was sent to another address.',
  'functions/internal': SERVER_ERROR_MESSAGE,
  'functions/unknown': SERVER_ERROR_MESSAGE,
  'functions/resource-exhausted': 'Matside is too busy right now. Try again in a few minutes.',
  'functions/unavailable': UNAVAILABLE_MESSAGE,
  'functions/not-found': UNAVAILABLE_MESSAGE,
  'functions/permission-denied': 'Matside’s server refused this.',
  'functions/unauthenticated': 'Your sign-in has ended. Sign out, then sign in again.',
  'auth/network-request-failed': 'Can’t reach Matside. Check your connection and try again.',
  'auth/internal-error': SERVER_ERROR_MESSAGE,
  'auth/operation-not-allowed': UNAVAILABLE_MESSAGE,
  'auth/quota-exceeded': 'Matside has reached its limit for this. Try again later, or tomorrow.',
  'auth/user-token-expired': 'Your sign-in has ended. Sign in again.',
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/invalid-email': 'That email address doesn’t work here. Check it and try again.',
  'auth/email-already-in-use': 'This email already has an account. Sign in instead.',
  'auth/weak-password': 'Choose a stronger password.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/too-many-requests': 'Too many attempts. Try again in a few minutes.',
  'auth/user-disabled': 'This account has been turned off.',
  'auth/expired-action-code': 'This link has expired. Get a new one.',
  'auth/invalid-action-code': 'This link has expired or was already used. Get a new one.',
  'auth/argument-error': INCOMPLETE_LINK_MESSAGE,
  URIError: INCOMPLETE_LINK_MESSAGE,
};

/** Returns the message for the user. An error that has none is unexpected, and goes to the phone's log. */
export function describeError(error) {
  const message = MESSAGES[error.details?.reason] ?? MESSAGES[error.code] ?? MESSAGES[error.name];
  if (message) return message;
  console.error('Unexpected error.', error, { cause: error.cause });
  return 'That didn’t work. Try again.';
}
