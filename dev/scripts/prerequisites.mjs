import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { EMULATOR_HOST, EMULATOR_PORTS } from '../emulatorConfig.js';
import { CommandError } from './command.mjs';

// Runs the program instead of searching PATH: macOS has a `java` stub even without a JDK.
function requireProgram(program, args, message) {
  if (spawnSync(program, args, { stdio: 'ignore' }).status !== 0) throw new CommandError(message);
}

export async function requireFreePort(port, serviceName) {
  const server = createServer().listen(port, EMULATOR_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new CommandError(
      `Port ${port} (${serviceName}) is in use. Stop the process that listens on it, such as another "npm run dev" or "npm test".`,
    );
  }
  await once(server.close(), 'close');
}

export async function checkEmulatorPrerequisites() {
  requireProgram(
    'java',
    ['-version'],
    'Java was not found on PATH. Install a JDK, version 17 or later, for the Firestore emulator.',
  );
  requireProgram(
    'firebase',
    ['--version'],
    'The Firebase CLI was not found on PATH. Install it with "npm install -g firebase-tools@14".',
  );
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
    await requireFreePort(port, `${name} emulator`);
  }
}
