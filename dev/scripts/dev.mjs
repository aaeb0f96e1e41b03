import { rmSync } from 'node:fs';
import { ensureDemoData } from '../demo/demoData.mjs';
import { DEMO_LOGINS, TEST_PASSWORD } from '../demo/logins.mjs';
import { CommandError, runCommand, runProgram } from './command.mjs';
import { EMULATOR_LOG_PATH, runWithEmulators } from './emulators.mjs';
import { runWithInsightScheduler } from './insightScheduler.mjs';
import { requireFreePort } from './prerequisites.mjs';

const DATA_DIRECTORY = 'dev/.data';
const METRO_PORT = 8081;

function printInstructions() {
  const emails = Object.values(DEMO_LOGINS).map((login) => login.email);
  console.log(`
Open Matside at http://localhost:${METRO_PORT}
  Demo logins   ${emails.join(', ')}
  Password      ${TEST_PASSWORD}
  Server log    ${EMULATOR_LOG_PATH} (emailed links appear there)
Ctrl-C stops everything and saves the data to ${DATA_DIRECTORY}.
`);
}

await runCommand(async (signal) => {
  const flags = process.argv.slice(2);
  if (!flags.every((flag) => ['--reset', '--lan'].includes(flag))) {
    throw new CommandError('Usage: npm run dev -- [--reset] [--lan]');
  }
  await requireFreePort(METRO_PORT, 'Metro');
  if (flags.includes('--reset')) rmSync(DATA_DIRECTORY, { recursive: true, force: true });

  await runWithEmulators({ signal, dataDirectory: DATA_DIRECTORY }, async (taskSignal) => {
    await ensureDemoData();
    taskSignal.throwIfAborted();
    printInstructions();
    const hostType = flags.includes('--lan') ? 'lan' : 'localhost';
    const args = ['start', '--port', METRO_PORT, '--host', hostType, 'dev'];
    process.exitCode = await runWithInsightScheduler(() =>
      runProgram('expo', args, { signal: taskSignal }),
    );
  });
});
