import { expect } from '@playwright/test';
import { EMULATOR_HOST, EMULATOR_PORTS, PROJECT_ID } from '../../../dev/emulatorConfig.js';
import { findHeading, findInput, tapControls } from './ui.mjs';

export const AUTH_REFUSAL_PATTERN = /400.*identitytoolkit/;

/** Returns the emails that the Auth emulator would have sent to `address`. */
export async function listSentEmails(address) {
  const response = await fetch(
    `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  return (await response.json()).oobCodes.filter((message) => message.email === address);
}

export async function readLatestLink(address) {
  return (await listSentEmails(address)).at(-1).oobLink;
}

/** Requests a sign-in link through the app, and returns its path and query. */
export async function requestSignInLink(page, address) {
  await findInput(page, 'Email').fill(address);
  await tapControls(page, 'Email me a link', 'Send link');
  await expect(findHeading(page, 'Check your email')).toBeVisible();
  return `/__/auth/links?link=${encodeURIComponent(await readLatestLink(address))}`;
}

export async function submitCredentials(page, credentials) {
  await findInput(page, 'Email').fill(credentials.email);
  await findInput(page, 'Password').fill(credentials.password);
  await tapControls(page, 'Sign in');
}
