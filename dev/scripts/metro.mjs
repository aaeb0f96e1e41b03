import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { CommandError, waitUntil } from './command.mjs';

export const METRO_PORT = 8081;
export const APP_URL = `http://localhost:${METRO_PORT}`;

/** Resolves with the app's HTML, or with null while Metro does not serve it. */
async function fetchPage() {
  const response = await fetch(APP_URL, { headers: { 'expo-platform': 'web' } }).catch(() => null);
  return response?.ok ? response.text() : null;
}

/** Resolves once Metro serves the app's page, and starts the build of that page's bundle. */
async function waitUntilServing(signal) {
  const page = await waitUntil(fetchPage, { signal, description: `Metro to serve ${APP_URL}` });
  const [, bundlePath] = page.match(/<script src="([^"]+)"/);
  // Metro prints a build error itself, and the request is cut if Metro stops first.
  fetch(new URL(bundlePath, APP_URL), { method: 'HEAD' }).catch(() => null);
}

/**
 * Starts Metro, awaits `task({ signal, waitUntilReady, showOutput })`, and stops it. The task's
 * `signal` also aborts if Metro exits. Expo's output has the address, so it is held back until
 * `showOutput()`, except with `isLan`: Expo prints the QR code only to a terminal.
 */
export async function runWithMetro({ signal, isLan }, task) {
  const args = ['start', '--port', METRO_PORT, '--host', isLan ? 'lan' : 'localhost', 'dev'];
  const child = spawn('expo', args, { stdio: ['inherit', isLan ? 'inherit' : 'pipe', 'inherit'] });
  await once(child, 'spawn');
  // Metro's workers would otherwise take every core from the starting emulators.
  setPriority(child.pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

  const exitController = new AbortController();
  const exitPromise = once(child, 'exit').then(([exitCode, signalName]) =>
    exitController.abort(new CommandError(`Metro exited (${exitCode ?? signalName}).`)),
  );
  const taskSignal = AbortSignal.any([signal, exitController.signal]);
  const readyPromise = waitUntilServing(taskSignal).catch((error) => exitController.abort(error));

  try {
    return await task({
      signal: taskSignal,
      waitUntilReady: () => readyPromise.then(() => taskSignal.throwIfAborted()),
      showOutput: () => child.stdout?.pipe(process.stdout),
    });
  } finally {
    child.kill('SIGINT');
    await exitPromise;
  }
}
