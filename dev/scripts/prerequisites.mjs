import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { EMULATOR_HOST, EMULATOR_PORTS } from '../emulatorConfig.js';
import { CommandError } from './command.mjs';

// Runs `java` instead of searching PATH: macOS has a stub of that name even without a JDK.
function requireJava() {
  if (spawnSync('java', ['-version'], { stdio: 'ignore' }).status !== 0) {
    throw new CommandError(
      'Java was not found on PATH. Install a JDK, version 17 or later, for the Firestore emulator.',
    );
  }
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
  requireJava();
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
    await requireFreePort(port, `${name} emulator`);
  }
}
