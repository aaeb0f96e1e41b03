import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { EMULATOR_ENVIRONMENT, PROJECT_ID } from '../emulatorConfig.js';
import { CommandError, waitUntil } from './command.mjs';
import { checkEmulatorPrerequisites } from './prerequisites.mjs';

export const EMULATOR_LOG_PATH = '.cache/emulators.log';

const READY_MESSAGE = 'All emulators ready';
const FUNCTIONS_LOADED_MESSAGE = 'Loaded functions definitions from source';
// The CLI's default of 10 s for loading the functions is too short on a busy computer.
const FUNCTIONS_DISCOVERY_TIMEOUT_SECONDS = '120';

async function spawnEmulators(dataDirectory) {
  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (dataDirectory) args.push('--import', dataDirectory, '--export-on-exit');

  mkdirSync(path.dirname(EMULATOR_LOG_PATH), { recursive: true });
  const logFile = openSync(EMULATOR_LOG_PATH, 'w');
  // Detached from the terminal's Ctrl-C: on a second SIGINT the CLI skips the export and orphans Java.
  const child = spawn('firebase', args, {
    detached: true,
    stdio: ['ignore', logFile, logFile],
    env: { ...process.env, FUNCTIONS_DISCOVERY_TIMEOUT: FUNCTIONS_DISCOVERY_TIMEOUT_SECONDS },
  });
  closeSync(logFile);
  await once(child, 'spawn').catch((cause) => {
    throw new CommandError(
      'The Firebase CLI was not found on PATH. Install it with "npm install -g firebase-tools@14".',
      { cause },
    );
  });
  return child;
}

function hasLogged(message) {
  return readFileSync(EMULATOR_LOG_PATH, 'utf8').includes(message);
}

// Not abortable: a SIGINT during startup orphans whichever emulator starts after it.
async function waitUntilReady(exitSignal) {
  await waitUntil(() => hasLogged(READY_MESSAGE), {
    signal: exitSignal,
    description: `"${READY_MESSAGE}" in ${EMULATOR_LOG_PATH}`,
  });
  // The CLI reports ready even if the functions failed to load.
  if (!hasLogged(FUNCTIONS_LOADED_MESSAGE)) {
    throw new CommandError(`The functions did not load. See ${EMULATOR_LOG_PATH}.`);
  }
}

function waitForFirestore(exitSignal) {
  const url = `http://${EMULATOR_ENVIRONMENT.FIRESTORE_EMULATOR_HOST}`;
  return waitUntil(() => fetch(url).catch(() => null), {
    signal: exitSignal,
    description: `the Firestore emulator at ${url}`,
  });
}

async function waitUntilSeeded(seedData, exitSignal) {
  await waitForFirestore(exitSignal);
  const readyPromise = waitUntilReady(exitSignal);
  // A failed seed also waits for the end of startup, since the emulators are stopped next.
  await Promise.all([readyPromise, seedData(readyPromise)]).finally(() => readyPromise);
}

/**
 * Starts the Auth, Firestore and Functions emulators, awaits `task(taskSignal)`, and stops them.
 * `taskSignal` aborts with `signal`, or if the emulators exit. With `dataDirectory`, their data is
 * imported from it at the start and exported to it at the end. `seedData(readyPromise)` is called
 * once Firestore answers, over 10 s before the other emulators, and is awaited before `task`.
 */
export async function runWithEmulators({ signal, dataDirectory, seedData }, task) {
  await checkEmulatorPrerequisites();
  signal.throwIfAborted();

  console.log('Starting the Firebase emulators…');
  const child = await spawnEmulators(dataDirectory);
  const exitController = new AbortController();
  const exitPromise = once(child, 'exit').then(() =>
    exitController.abort(new CommandError(`The emulators exited. See ${EMULATOR_LOG_PATH}.`)),
  );

  try {
    if (seedData) await waitUntilSeeded(seedData, exitController.signal);
    else await waitUntilReady(exitController.signal);
    signal.throwIfAborted();
    Object.assign(process.env, EMULATOR_ENVIRONMENT);
    return await task(AbortSignal.any([signal, exitController.signal]));
  } finally {
    child.kill('SIGINT');
    console.log('Stopping the Firebase emulators…');
    await exitPromise;
  }
}
