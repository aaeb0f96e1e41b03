import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from './support/commands';

const EXPORT_TIMEOUT_MS = 600_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'matside-export-'));

function readExportedJson(relativePath) {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

/** Returns the paths of the modules in a bundle. Each starts with a slash, at the project root. */
function listBundledModules(platform) {
  const { bundle } = readExportedJson('metadata.json').fileMetadata[platform];
  return readExportedJson(`${bundle}.map`).sources;
}

beforeAll(async () => {
  // The Hermes compiler has no build for Arm Linux, and bytecode does not change the module list.
  await runExpo(['export', '--no-bytecode', '--source-maps', '--output-dir', outputDirectory]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  test('has the production entry and the device services', () => {
    expect(listBundledModules(platform)).toEqual(
      expect.arrayContaining(['/index.js', '/App.js', '/src/deviceServices.js']),
    );
  });

  test.each([
    ['dev or test code', /^\/(dev|test)\//],
    ['server code', /^\/functions\/(?!domain\/)|\/(firebase-admin|firebase-functions|luxon)\//],
    ['browser renderer', /\/node_modules\/(react-native-web|react-dom)\//],
  ])('has no %s', (_, pattern) => {
    expect(listBundledModules(platform).filter((source) => pattern.test(source))).toEqual([]);
  });
});
