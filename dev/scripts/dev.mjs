// npm run dev [-- --reset] [-- --lan]
import { rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { ensureDemoData } from '../demo/demoData.mjs';
import { DEMO_LOGINS, TEST_PASSWORD } from '../demo/logins.mjs';
import { runCommand, runProgram } from './command.mjs';
import { EMULATOR_LOG_PATH, runWithEmulators } from './emulators.mjs';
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
  const { values: flags } = parseArgs({
    options: { reset: { type: 'boolean' }, lan: { type: 'boolean' } },
  });
  await requireFreePort(METRO_PORT, 'Metro');
  if (flags.reset) rmSync(DATA_DIRECTORY, { recursive: true, force: true });

  await runWithEmulators({ signal, dataDirectory: DATA_DIRECTORY }, async (taskSignal) => {
    await ensureDemoData();
    taskSignal.throwIfAborted();
    printInstructions();
    const args = ['start', '--port', METRO_PORT, '--host', flags.lan ? 'lan' : 'localhost', 'dev'];
    process.exitCode = await runProgram('expo', args, { signal: taskSignal });
  });
});
