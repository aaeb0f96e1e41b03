import { needsSignInReview } from '../../src/domain/signInReview.js';

const email = 'mei@matside.test';
const MEMBER = { teamId: 'team' };
const UNVERIFIED = { email, isEmailVerified: false };

test.each([
  ['an unverified account', UNVERIFIED, true],
  ['an account before role setup', null, true],
  ['an account of 1.0.0', { email }, true],
  [
    'an account verified under another address',
    { email: 'old@matside.test', isEmailVerified: true },
    true,
  ],
  ['a verified account', { email, isEmailVerified: true }, false],
])('a link sign-in to %s', (_, user, expected) => {
  expect(needsSignInReview({ email, isLink: true }, { user, profile: null })).toBe(expected);
});

test.each([
  ['an unverified account in a team', UNVERIFIED, MEMBER, true],
  ['an unverified account with no team', UNVERIFIED, { teamId: null }, false],
  ['an account of 1.0.0 in a team', { email }, MEMBER, false],
])('a password sign-in to %s', (_, user, profile, expected) => {
  expect(needsSignInReview({ email, isLink: false }, { user, profile })).toBe(expected);
});
