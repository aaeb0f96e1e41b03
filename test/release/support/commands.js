import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  METADATA_SERVER_DETECTION: 'none',
};

/** Resolves to stdout. The child inherits neither Jest's NODE_ENV nor any Firebase setting. */
export async function runNode(args, { cwd = PROJECT_DIRECTORY, env } = {}) {
  const { stdout } = await promisify(execFile)(process.execPath, args, {
    cwd,
    env: { PATH: process.env.PATH, HOME: process.env.HOME, ...OFFLINE_ENVIRONMENT, ...env },
  });
  return stdout;
}

export function runExpo(args, env) {
  return runNode([path.join(PROJECT_DIRECTORY, 'node_modules/.bin/expo'), ...args], { env });
}
