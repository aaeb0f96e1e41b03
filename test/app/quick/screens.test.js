import { readdirSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { ACCOUNT_CASES } from './screenCases/account';
import { COACH_CASES } from './screenCases/coach';
import { IMPORT_CASES } from './screenCases/import';
import { PROGRESS_CASES } from './screenCases/progress';
import { RECORD_CASES } from './screenCases/records';
import { SESSION_CASES } from './screenCases/session';
import { SIGN_IN_CASES } from './screenCases/signIn';
import { launchApp, tapControls } from './support/app';

const SCREEN_DIRECTORY = path.resolve(__dirname, '../../../src/screens');

// A case opens its screen with `launchOptions`, then `setUp()`, then a tap on each of `controlNames`.
// All three are optional. `runMainAction()` then uses the screen, and checks the result.
const CASES = {
  ...ACCOUNT_CASES,
  ...COACH_CASES,
  ...IMPORT_CASES,
  ...PROGRESS_CASES,
  ...RECORD_CASES,
  ...SESSION_CASES,
  ...SIGN_IN_CASES,
};

test('every file in src/screens has a case', () => {
  const screenNames = readdirSync(SCREEN_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith('.js'))
    .map((filePath) => path.basename(filePath, '.js'));
  // MissingConfigScreen shows instead of App, so productionEntry.test.js has its test.
  expect([...Object.keys(CASES), 'MissingConfigScreen'].sort()).toEqual(screenNames.sort());
});

test.each(Object.entries(CASES))('%s opens and does its main action', async (name, screenCase) => {
  const { launchOptions, setUp, controlNames = [], runMainAction } = screenCase;
  await launchApp(launchOptions);
  await setUp?.();
  await tapControls(...controlNames);
  expect(screen.UNSAFE_root.findAll(({ type }) => type.name === name).length).toBe(1);

  await runMainAction();
});
