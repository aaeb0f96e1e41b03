import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_ENVIRONMENT, PROJECT_ID } from '../emulatorConfig.js';
import { CommandError } from '../scripts/command.mjs';

const HUB_URL = `http://${EMULATOR_ENVIRONMENT.FIREBASE_EMULATOR_HUB}`;

/** Returns { auth, db, close } of the Admin SDK, connected to the emulators and nothing else. */
export function connectAdmin() {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  return { auth: getAuth(app), db: getFirestore(app), close: () => deleteApp(app) };
}

async function sendHubCommand(command) {
  const url = `${HUB_URL}/functions/${command}`;
  const response = await fetch(url, { method: 'PUT' }).catch((cause) => {
    throw new CommandError('The emulators are not running. Start "npm run dev" first.', { cause });
  });
  if (!response.ok) throw new Error(`PUT ${url} answered ${response.status}.`);
}

/** Awaits `task()` with Firestore triggers off for every client, so a bulk load queues none. */
export async function runWithoutTriggers(task) {
  await sendHubCommand('disableBackgroundTriggers');
  try {
    return await task();
  } finally {
    await sendHubCommand('enableBackgroundTriggers');
  }
}
