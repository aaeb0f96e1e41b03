import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { runProgram } from '../../dev/scripts/command.mjs';
import jestConfig from '../../jest.config.js';
import { buildWebExport } from './webExport.mjs';

export const E2E_SUITE = 'e2e';
export const TRIGGERS_SUITE = 'triggers';
export const SUITE_NAMES = [
  ...jestConfig.projects.map((project) => project.displayName),
  E2E_SUITE,
];
export const SUITES_WITHOUT_EMULATORS = ['domain', 'release'];

const REPORT_DIRECTORY = path.resolve('.cache/reports');

/**
 * Returns { passedCount, failedCount } from a Jest or Playwright JSON report, or null for none.
 * A non-zero `exitCode` is at least one failure: a file that cannot load has no failed test.
 */
export function countResults({ report, exitCode }) {
  const passedCount = report?.numPassedTests ?? report?.stats.expected ?? 0;
  const failedCount = report?.numFailedTests ?? report?.stats.unexpected ?? 0;
  return { passedCount, failedCount: Math.max(failedCount, exitCode === 0 ? 0 : 1) };
}

/** `runTests(reportPath)` gives an exit code. Returns { suiteNames, passedCount, failedCount }. */
async function collectResults(suiteNames, runTests) {
  const reportPath = path.join(REPORT_DIRECTORY, `${suiteNames.join('-')}.json`);
  mkdirSync(REPORT_DIRECTORY, { recursive: true });
  rmSync(reportPath, { force: true });

  const exitCode = await runTests(reportPath);
  const report = existsSync(reportPath) ? JSON.parse(readFileSync(reportPath, 'utf8')) : null;
  return { suiteNames, ...countResults({ report, exitCode }) };
}

/** Runs the files of all `projectNames` in one pool of workers. */
export function runJest(projectNames, { args, signal }) {
  return collectResults(projectNames, (reportPath) => {
    const options = ['--selectProjects', ...projectNames, '--outputFile', reportPath, '--json'];
    return runProgram('jest', [...options, ...args], { signal });
  });
}

export function runPlaywright({ args, signal }) {
  return collectResults([E2E_SUITE], async (reportPath) => {
    const exportExitCode = await buildWebExport(signal);
    if (exportExitCode !== 0) return exportExitCode;

    process.env.PLAYWRIGHT_JSON_OUTPUT_FILE = reportPath;
    return runProgram('playwright', ['test', '--reporter=list,json', ...args], { signal });
  });
}
