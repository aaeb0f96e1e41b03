import { screen } from '@testing-library/react-native';
import { buildSession } from '../../../../dev/seed/records.mjs';
import { expectText, fillInputs, launchApp, openTab, slideRpe, tapControls } from '../support/app';
import { COACH, toSessionDocument } from '../support/documents';
import { server } from '../support/fakeFirestore';
import { expectControl, listNames } from '../support/queries';
import { launchAthlete } from './support/athlete';
import { setUpFlowTests } from './support/setup';

const BJJ_CLASS = { localDate: '2026-03-02', sport: 'bjj', extraTypes: ['newaza'], rounds: 5 };
const BOXING_CLASS = { localDate: '2026-03-03', sport: 'boxing', judoType: 'uchikomi' };

function expectCheckedTypes(...patterns) {
  expect(listNames('checkbox', { checked: true })).toEqual(
    patterns.map((pattern) => expect.stringMatching(pattern)),
  );
}

setUpFlowTests();

describe('a judoka’s class', () => {
  beforeEach(async () => {
    await launchAthlete();
    await tapControls('Start', 'Log a past session', /^Uchi-komi/, /^Randori/);
  });

  test('asks for no sport', () => {
    expect(screen.queryByLabelText('Sport')).not.toBeOnTheScreen();
  });

  test('saves with two types and its rounds', async () => {
    await fillInputs({ Rounds: '5' });
    await tapControls('Increase rounds');
    await slideRpe(7);
    await tapControls('Save');

    expectText('Uchi-komi, randori');
    expect(server.listDocuments('sessions')).toMatchObject([
      { sport: 'judo', judoType: 'uchikomi', extraTypes: ['randori'], rounds: 6 },
    ]);
  });
});

test('switching sport brings back that sport’s last types', async () => {
  await launchAthlete({ user: { sports: ['bjj', 'boxing'] }, sessions: [BJJ_CLASS, BOXING_CLASS] });
  await tapControls('Start');
  expectControl(/^Training BJJ/);
  await tapControls(/^Training/);
  expectCheckedTypes(/^Pads and bag/);

  await tapControls('BJJ');

  expectCheckedTypes(/^Rolling/, /^Positional/);
});

describe('an edit of a class whose sport was dropped in Settings', () => {
  beforeEach(async () => {
    await launchAthlete({ user: { sports: ['bjj'] }, sessions: [BJJ_CLASS] });
    await tapControls('Settings', 'BJJ', 'Boxing', 'Back');
    await openTab('Log');
    await tapControls(/^BJJ/, 'Edit');
  });

  test('offers that sport after the current one', () => {
    expect(screen.getByLabelText('Sport')).toHaveTextContent(/^\W*Boxing\W*BJJ\W*$/);
  });

  test('keeps that sport', async () => {
    await slideRpe(9);
    await tapControls('Save');
    expect(server.listDocuments('sessions')).toMatchObject([{ ...BJJ_CLASS, rpe: 9 }]);
  });
});

test('a coach reads a class in its sport’s words', async () => {
  const session = toSessionDocument(buildSession(BJJ_CLASS), 'ben');
  await launchApp({ documents: { ...COACH, 'sessions/ben': session } });
  await tapControls(/^Ben/);
  expectControl(/^BJJ · Rolling, positional .*RPE 6.* 5 rounds/);

  await tapControls(/^BJJ/);
  expectText('Rolling, positional');
});
