// npm test [-- SUITE [arguments for Jest or Playwright]]
import { CommandError, runCommand } from '../dev/scripts/command.mjs';
import { runWithEmulators } from '../dev/scripts/emulators.mjs';
import { sumBy } from '../functions/domain/math.js';
import { findChromium } from './support/chromium.mjs';
import {
  E2E_SUITE,
  runJest,
  runPlaywright,
  SUITE_NAMES,
  SUITES_WITHOUT_EMULATORS,
} from './support/suites.mjs';

function selectSuites(suiteName) {
  if (suiteName === undefined) return SUITE_NAMES;
  if (SUITE_NAMES.includes(suiteName)) return [suiteName];
  throw new CommandError(`Unknown suite "${suiteName}". Use one of: ${SUITE_NAMES.join(', ')}.`);
}

// The runners cannot overlap: Playwright's setup turns the triggers off while it seeds.
async function runSuites(suiteNames, options) {
  const projectNames = suiteNames.filter((suiteName) => suiteName !== E2E_SUITE);
  const results = [];
  if (projectNames.length > 0) results.push(await runJest(projectNames, options));
  if (suiteNames.includes(E2E_SUITE)) results.push(await runPlaywright(options));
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

  const failedResults = results.filter((result) => result.failedCount > 0);
  if (failedResults.length > 0) {
    console.log(`Runners with failures: ${failedResults.map(({ runner }) => runner).join(', ')}`);
    process.exitCode = 1;
  }
  const passedCount = sumBy(results, (result) => result.passedCount);
  const failedCount = sumBy(results, (result) => result.failedCount);
  console.log(`${passedCount} passed, ${failedCount} failed`);
});
