import { parseActionCodeURL } from 'firebase/auth';
import { parseEmail } from '../../functions/domain/parsing';

// Looser than the SDK's own check, so that a truncated link gets an error message.
const SIGN_IN_URL_PATTERN = /\/__\/auth\/links|mode=signIn/;
const UNUSABLE_LINK_ERROR_CODES = [
  'auth/expired-action-code',
  'auth/invalid-action-code',
  'auth/argument-error',
];

export function isSignInUrl(url) {
  return SIGN_IN_URL_PATTERN.test(url);
}

/** Returns true if the sign-in `error` means that the link is expired, used or incomplete. */
export function isUnusableLinkError(error) {
  return UNUSABLE_LINK_ERROR_CODES.includes(error.code) || error.name === 'URIError';
}

/** Finds the sign-in link in pasted text. Returns { value } or { error }. */
export function parseSignInUrl(text) {
  const value = text.match(/https?:\/\/[^\s<>"]+/g)?.find(isSignInUrl);
  return value ? { value } : { error: 'Copy the whole sign-in link from the email, and paste it.' };
}

export function buildContinueUrl(authDomain, email) {
  return `https://${authDomain}/?recipient=${encodeURIComponent(email)}`;
}

/**
 * Returns the address that `url` names as its recipient, or null. Anyone can send a link to their own
 * account, so this address is for display and must never complete a sign-in.
 */
export function readLinkRecipient(url) {
  try {
    // A browser ends on the continue URL itself.
    const continueUrl = parseActionCodeURL(url)?.continueUrl ?? url;
    return parseEmail(new URL(continueUrl).searchParams.get('recipient')).value ?? null;
  } catch {
    // The sign-in reports a malformed URL.
    return null;
  }
}
