export const OFFLINE_MESSAGE = 'This needs a connection. Try again when you’re online.';
export const STORAGE_MESSAGE = 'This phone couldn’t store that. Free some space and try again.';
export const PARTLY_DELETED_MESSAGE =
  'This account is partly deleted. Delete it again in Settings to finish.';

const UNREACHABLE_MESSAGE = 'Can’t reach Matside. Check your connection and try again.';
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
  'functions/internal': UNREACHABLE_MESSAGE,
  'functions/unavailable': UNREACHABLE_MESSAGE,
  'functions/deadline-exceeded': UNREACHABLE_MESSAGE,
  'functions/unauthenticated': 'Your sign-in has ended. Sign out, then sign in again.',
  'auth/network-request-failed': UNREACHABLE_MESSAGE,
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
