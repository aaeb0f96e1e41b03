import { existsSync } from 'node:fs';
import path from 'node:path';
import { CommandError } from '../../dev/scripts/command.mjs';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Firestore requests an image from Google when it loses its connection, so only loopback resolves.
const NO_NETWORK_ARGS = [
  '--disable-background-networking',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

/** Returns CHROMIUM_PATH if it is set, else the first Chromium on PATH. Throws if there is none. */
export function findChromium({ CHROMIUM_PATH, PATH } = process.env) {
  if (CHROMIUM_PATH) {
    if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new CommandError(`CHROMIUM_PATH is "${CHROMIUM_PATH}", which does not exist.`);
  }
  const executablePath = PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
  if (executablePath) return executablePath;
  throw new CommandError(
    'Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
  );
}

/** Returns the options for Playwright's `chromium.launch`. */
export function getLaunchOptions() {
  return { executablePath: findChromium(), args: NO_NETWORK_ARGS };
}
