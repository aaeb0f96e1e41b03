import { once } from 'node:events';
import { createServer } from 'node:net';
import { EMULATOR_HOST } from '../../dev/emulatorConfig';
import { runProgram } from '../../dev/scripts/command.mjs';
import { requireFreePort } from '../../dev/scripts/prerequisites.mjs';
import { findChromium } from '../support/chromium.mjs';
import { countResults } from '../support/suites.mjs';

describe('requireFreePort', () => {
  const server = createServer();
  beforeAll(() => once(server.listen(0, EMULATOR_HOST), 'listening'));
  afterAll(() => once(server.close(), 'close'));

  test('names a busy port and its service', async () => {
    const { port } = server.address();
    await expect(requireFreePort(port, 'Metro')).rejects.toThrow(`Port ${port} (Metro) is in use.`);
  });
});

describe('findChromium', () => {
  test('prefers CHROMIUM_PATH', () => {
    expect(findChromium({ ...process.env, CHROMIUM_PATH: process.execPath })).toBe(
      process.execPath,
    );
  });

  test('names the setting when PATH has no Chromium', () => {
    expect(() => findChromium({ PATH: __dirname })).toThrow('set CHROMIUM_PATH');
  });
});

describe('runProgram', () => {
  test('resolves with the exit code', async () => {
    await expect(runProgram(process.execPath, ['-e', 'process.exit(3)'])).resolves.toBe(3);
  });

  test('ends the program on abort', async () => {
    const controller = new AbortController();
    const args = ['-e', 'setInterval(() => {}, 1000)'];
    const exitPromise = runProgram(process.execPath, args, { signal: controller.signal });
    controller.abort(new Error('Interrupted'));
    await expect(exitPromise).rejects.toThrow('Interrupted');
  });
});

describe('countResults', () => {
  test.each([
    ['Jest', { numPassedTests: 5, numFailedTests: 2 }],
    ['Playwright', { stats: { expected: 5, unexpected: 2 } }],
  ])('reads a %s report', (_, report) => {
    expect(countResults({ report, exitCode: 1 })).toEqual({ passedCount: 5, failedCount: 2 });
  });

  test.each([
    ['no failed test', { numPassedTests: 5, numFailedTests: 0 }],
    ['no report', null],
  ])('counts a non-zero exit code with %s as a failure', (_, report) => {
    expect(countResults({ report, exitCode: 1 }).failedCount).toBe(1);
  });
});
