// A deploy uploads functions/ alone and installs its dependencies without the root lockfile.
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dependencies } from '../../functions/package.json';
import { PROJECT_DIRECTORY, runNode } from './support/commands';

const deployDirectory = mkdtempSync(path.join(tmpdir(), 'matside-functions-'));

function getInstalledDirectory(packageName) {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
}

beforeAll(() => {
  cpSync(path.join(PROJECT_DIRECTORY, 'functions'), deployDirectory, {
    recursive: true,
    filter: (source) => path.basename(source) !== 'node_modules',
  });
  mkdirSync(path.join(deployDirectory, 'node_modules'));
  for (const name of Object.keys(dependencies)) {
    symlinkSync(getInstalledDirectory(name), path.join(deployDirectory, 'node_modules', name));
  }
});

afterAll(() => rmSync(deployDirectory, { recursive: true }));

test('loads outside the repository with only its declared dependencies', async () => {
  const script = "console.log(JSON.stringify(Object.keys(await import('./index.js'))))";
  const output = await runNode(['--input-type=module', '--eval', script], {
    cwd: deployDirectory,
    env: { GCLOUD_PROJECT: 'demo-release' },
  });
  expect(JSON.parse(output)).toEqual(
    expect.arrayContaining([
      'deleteAccount',
      'joinTeam',
      'leaveTeam',
      'regenerateTeamCode',
      'removeMember',
      'weeklyInsights',
    ]),
  );
});

test.each(Object.entries(dependencies))('pins %s to the tested version', (name, version) => {
  const manifestPath = path.join(getInstalledDirectory(name), 'package.json');
  expect(version).toBe(JSON.parse(readFileSync(manifestPath, 'utf8')).version);
});
