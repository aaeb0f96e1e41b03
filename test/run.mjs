// npm test [-- SUITE [arguments for Jest or Playwright]]
import { CommandError, runCommand } from '../dev/scripts/command.mjs';
import { runWithEmulators } from '../dev/scripts/emulators.mjs';
import { sumBy } from '../functions/domain/math.js';
import { findChromium } from './support/chromium.mjs';
import { E2E_SUITE, runSuite, SUITE_NAMES, SUITES_WITHOUT_EMULATORS } from './support/suites.mjs';

function selectSuites(suiteName) {
  if (suiteName === undefined) return SUITE_NAMES;
  if (SUITE_NAMES.includes(suiteName)) return [suiteName];
  throw new CommandError(`Unknown suite "${suiteName}". Use one of: ${SUITE_NAMES.join(', ')}.`);
}

async function runSuites(suiteNames, { args, signal }) {
  const results = [];
  for (const suiteName of suiteNames) {
    results.push({ suiteName, ...(await runSuite(suiteName, { args, signal })) });
  }
  return results;
}

await runCommand(async (signal) => {
  const [suiteName, ...args] = process.argv.slice(2);
  const suiteNames = selectSuites(suiteName);
  if (suiteNames.includes(E2E_SUITE)) findChromium();

  const runSelection = (taskSignal) => runSuites(suiteNames, { args, signal: taskSignal });
  const results = SUITES_WITHOUT_EMULATORS.includes(suiteName)
    ? await runSelection(signal)
    : await runWithEmulators({ signal }, runSelection);

  const failedSuites = results.filter((result) => result.failedCount > 0);
  if (failedSuites.length > 0) {
    console.log(
      `Suites with failures: ${failedSuites.map((result) => result.suiteName).join(', ')}`,
    );
    process.exitCode = 1;
  }
  const passedCount = sumBy(results, (result) => result.passedCount);
  const failedCount = sumBy(results, (result) => result.failedCount);
  console.log(`${passedCount} passed, ${failedCount} failed`);
});
