import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { runProgram } from '../../dev/scripts/command.mjs';
import jestConfig from '../../jest.config.js';
import { buildWebExport } from './webExport.mjs';

export const E2E_SUITE = 'e2e';
export const SUITE_NAMES = [
  ...jestConfig.projects.map((project) => project.displayName),
  E2E_SUITE,
];
export const SUITES_WITHOUT_EMULATORS = ['domain', 'release'];

const REPORT_DIRECTORY = path.resolve('.cache/reports');

function runJest(suiteName, { reportPath, args, signal }) {
  // In band, because the test files of a suite share one set of emulators.
  const options = [
    '--selectProjects',
    suiteName,
    '--outputFile',
    reportPath,
    '--json',
    '--runInBand',
  ];
  return runProgram('jest', [...options, ...args], { signal });
}

async function runPlaywright({ reportPath, args, signal }) {
  const exportExitCode = await buildWebExport(signal);
  if (exportExitCode !== 0) return exportExitCode;

  process.env.PLAYWRIGHT_JSON_OUTPUT_FILE = reportPath;
  return runProgram('playwright', ['test', '--reporter=list,json', ...args], { signal });
}

/**
 * Returns { passedCount, failedCount } from a Jest or Playwright JSON report, or null for none.
 * A non-zero `exitCode` is at least one failure: a file that cannot load has no failed test.
 */
export function countResults({ report, exitCode }) {
  const passedCount = report?.numPassedTests ?? report?.stats.expected ?? 0;
  const failedCount = report?.numFailedTests ?? report?.stats.unexpected ?? 0;
  return { passedCount, failedCount: Math.max(failedCount, exitCode === 0 ? 0 : 1) };
}

/** Runs one suite, passing `args` to its test runner. Returns { passedCount, failedCount }. */
export async function runSuite(suiteName, { args, signal }) {
  const reportPath = path.join(REPORT_DIRECTORY, `${suiteName}.json`);
  mkdirSync(REPORT_DIRECTORY, { recursive: true });
  rmSync(reportPath, { force: true });

  const options = { reportPath, args, signal };
  const exitCode = await (suiteName === E2E_SUITE
    ? runPlaywright(options)
    : runJest(suiteName, options));
  const report = existsSync(reportPath) ? JSON.parse(readFileSync(reportPath, 'utf8')) : null;
  return countResults({ report, exitCode });
}
