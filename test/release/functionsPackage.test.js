// A deploy uploads functions/ alone and installs its dependencies from its own lockfile.
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FUNCTIONS_REGION } from '../../functions/domain/region.js';
import functionsLockfile from '../../functions/package-lock.json';
import { dependencies, engines } from '../../functions/package.json';
import rootLockfile from '../../package-lock.json';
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

/** Resolves to { [name]: endpoint }: what the Firebase CLI deploys. */
async function loadEndpoints() {
  const script = `
    const entries = Object.entries(await import('./index.js'));
    console.log(JSON.stringify(entries.map(([name, { __endpoint }]) => [name, __endpoint])));`;
  const output = await runNode(['--input-type=module', '--eval', script], {
    cwd: deployDirectory,
    env: { GCLOUD_PROJECT: 'demo-release' },
  });
  return Object.fromEntries(JSON.parse(output));
}

function listLockedPackages({ packages }) {
  return Object.entries(packages)
    .filter(([location]) => location.includes('node_modules/'))
    .map(
      ([location, { version, integrity }]) =>
        `${location.split('node_modules/').at(-1)}@${version} ${integrity}`,
    );
}

test.each([
  ['the region that the app calls', { region: [FUNCTIONS_REGION] }],
  ['a cap on instances', { maxInstances: 10 }],
])('every function has %s', async (_, expectedOptions) => {
  for (const endpoint of Object.values(await loadEndpoints())) {
    expect(endpoint).toMatchObject(expectedOptions);
  }
});

describe('the lockfile that `npm run lock:functions` writes', () => {
  test('matches functions/package.json', () => {
    expect(functionsLockfile.packages['']).toEqual(
      expect.objectContaining({ dependencies, engines }),
    );
  });

  test('has only versions of the root lockfile, which the tests ran with', () => {
    const testedPackages = new Set(listLockedPackages(rootLockfile));
    const lockedPackages = listLockedPackages(functionsLockfile);
    expect(lockedPackages.length).toBeGreaterThan(Object.keys(dependencies).length);
    expect(lockedPackages.filter((entry) => !testedPackages.has(entry))).toEqual([]);
  });
});

test.each([
  ['root', rootLockfile],
  ['functions', functionsLockfile],
])('the %s lockfile names no registry host', (_, { packages }) => {
  expect(Object.values(packages).filter(({ resolved, link }) => resolved && !link)).toEqual([]);
});

test('loads outside the repository with only its declared dependencies', async () => {
  expect(Object.keys(await loadEndpoints())).toEqual(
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
