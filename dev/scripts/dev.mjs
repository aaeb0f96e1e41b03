import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { ensureDemoDataDuringStartup } from '../demo/demoData.mjs';
import { DEMO_LOGINS, TEST_PASSWORD } from '../demo/logins.mjs';
import { CommandError, runCommand } from './command.mjs';
import { EMULATOR_LOG_PATH, runWithEmulators } from './emulators.mjs';
import { runWithInsightScheduler } from './insightScheduler.mjs';
import { APP_URL, METRO_PORT, runWithMetro } from './metro.mjs';
import { requireFreePort } from './prerequisites.mjs';

const DATA_DIRECTORY = 'dev/.data';

function printInstructions() {
  const emails = Object.values(DEMO_LOGINS).map((login) => login.email);
  console.log(`
Open Matside at ${APP_URL}
  Demo logins   ${emails.join(', ')}
  Password      ${TEST_PASSWORD}
  Server log    ${EMULATOR_LOG_PATH} (emailed links appear there)
Ctrl-C stops everything and saves the data to ${DATA_DIRECTORY}.
`);
}

/** Prints the address once Metro serves it, and runs until `signal` aborts. */
async function serveDemo(metro, signal) {
  await metro.waitUntilReady();
  signal.throwIfAborted();
  printInstructions();
  metro.showOutput();
  await runWithInsightScheduler(() => once(signal, 'abort'));
  signal.throwIfAborted();
}

await runCommand(async (signal) => {
  const flags = process.argv.slice(2);
  if (!flags.every((flag) => ['--reset', '--lan'].includes(flag))) {
    throw new CommandError('Usage: npm run dev -- [--reset] [--lan]');
  }
  await requireFreePort(METRO_PORT, 'Metro');
  if (flags.includes('--reset')) rmSync(DATA_DIRECTORY, { recursive: true, force: true });

  const emulatorOptions = { dataDirectory: DATA_DIRECTORY, seedData: ensureDemoDataDuringStartup };
  await runWithMetro({ signal, isLan: flags.includes('--lan') }, (metro) =>
    runWithEmulators({ ...emulatorOptions, signal: metro.signal }, (taskSignal) =>
      serveDemo(metro, taskSignal),
    ),
  );
});
// The Admin SDK would retry a request to the stopped emulators for minutes.
process.exit();
