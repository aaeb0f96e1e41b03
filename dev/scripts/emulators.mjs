import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { FUNCTIONS_REGION } from '../../functions/domain/region.js';
import {
  EMULATOR_ENVIRONMENT,
  EMULATOR_HOST,
  EMULATOR_PORTS,
  PROJECT_ID,
} from '../emulatorConfig.js';
import { CommandError } from './command.mjs';
import { checkEmulatorPrerequisites } from './prerequisites.mjs';

export const EMULATOR_LOG_PATH = '.cache/emulators.log';

const READY_MESSAGE = 'All emulators ready';
const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 200;
// The CLI's default of 10 s for loading the functions is too short on a busy computer.
const FUNCTIONS_DISCOVERY_TIMEOUT_SECONDS = '120';

function spawnEmulators(dataDirectory) {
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
  return child;
}

// Not abortable: a SIGINT during startup orphans whichever emulator starts after it.
async function waitUntilReady(exitSignal) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!readFileSync(EMULATOR_LOG_PATH, 'utf8').includes(READY_MESSAGE)) {
    exitSignal.throwIfAborted();
    if (Date.now() > deadline) {
      throw new CommandError(
        `The emulators did not start within ${STARTUP_TIMEOUT_MS / 1000} s. See ${EMULATOR_LOG_PATH}.`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** The CLI reports ready even if the functions failed to load. A loaded callable answers 401. */
async function verifyFunctionsLoaded() {
  const url = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/leaveTeam`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  });
  if (response.status !== 401) {
    throw new CommandError(
      `The functions did not load: leaveTeam answered ${response.status}, expected 401. See ${EMULATOR_LOG_PATH}.`,
    );
  }
}

/**
 * Starts the Auth, Firestore and Functions emulators, awaits `task(taskSignal)`, and stops them.
 * `taskSignal` aborts with `signal`, or if the emulators exit. With `dataDirectory`, their data is
 * imported from it at the start and exported to it at the end.
 */
export async function runWithEmulators({ signal, dataDirectory }, task) {
  await checkEmulatorPrerequisites();
  signal.throwIfAborted();

  console.log('Starting the Firebase emulators…');
  const child = spawnEmulators(dataDirectory);
  const exitController = new AbortController();
  const exitPromise = once(child, 'exit').then(() =>
    exitController.abort(new CommandError(`The emulators exited. See ${EMULATOR_LOG_PATH}.`)),
  );

  try {
    await waitUntilReady(exitController.signal);
    signal.throwIfAborted();
    await verifyFunctionsLoaded();
    Object.assign(process.env, EMULATOR_ENVIRONMENT);
    return await task(AbortSignal.any([signal, exitController.signal]));
  } finally {
    child.kill('SIGINT');
    console.log('Stopping the Firebase emulators…');
    await exitPromise;
  }
}
