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
  TRIGGERS_SUITE,
} from './support/suites.mjs';

function selectSuites(suiteName) {
  if (suiteName === undefined) return SUITE_NAMES;
  if (SUITE_NAMES.includes(suiteName)) return [suiteName];
  throw new CommandError(`Unknown suite "${suiteName}". Use one of: ${SUITE_NAMES.join(', ')}.`);
}

// Two suites run alone: triggers fills the Functions emulator's queue, which would make callables
// time out, and e2e turns the triggers off while it seeds.
async function runSuites(suiteNames, options) {
  const parallelNames = suiteNames.filter((name) => ![TRIGGERS_SUITE, E2E_SUITE].includes(name));
  const results = [];
  if (parallelNames.length > 0) results.push(await runJest(parallelNames, options));
  if (suiteNames.includes(TRIGGERS_SUITE)) results.push(await runJest([TRIGGERS_SUITE], options));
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

  for (const result of results.filter(({ failedCount }) => failedCount > 0)) {
    console.log(`${result.failedCount} failed in: ${result.suiteNames.join(', ')}`);
    process.exitCode = 1;
  }
  const passedCount = sumBy(results, (result) => result.passedCount);
  const failedCount = sumBy(results, (result) => result.failedCount);
  console.log(`${passedCount} passed, ${failedCount} failed`);
});
