import { MS_PER_MINUTE } from '../../../../functions/domain/dates';
import { expectText, fillInputs, getInput, pickDate, tapControls } from '../support/app';
import { changeNetwork, fastForward, NO_NETWORK } from '../support/device';
import { server } from '../support/fakeFirestore';
import { expectControl } from '../support/queries';
import { launchAthlete } from './support/athlete';
import { setClock, setUpFlowTests } from './support/setup';

const SCORE_CONTROLS = ['Sleep 4', 'Energy 4', 'Soreness 2', 'Mood 4', 'Stress 2'];

setUpFlowTests();

test('a stored weight that is viewed in pounds is saved unchanged', async () => {
  await launchAthlete({ checkIns: [{ date: '2026-03-05', weightKg: 63.4 }] });
  await tapControls(/^Checked in today/, 'pounds');
  expect(getInput('Body weight in lb')).toHaveDisplayValue('139.8');
  await tapControls('Mood 3', 'Save');

  expect(server.listDocuments('checkIns')).toMatchObject([{ mood: 3, weightKg: 63.4 }]);
});

test('a check-in at 00:55 in Kolkata belongs to that local date', async () => {
  setClock('2025-12-18T00:55', 'Asia/Kolkata');
  await launchAthlete();
  await tapControls(/^How are you today/, ...SCORE_CONTROLS, 'Save');

  expectControl(/^Checked in today/);
  expect(server.listDocuments('checkIns')).toMatchObject([{ date: '2025-12-18' }]);
});

describe('a check-in opened at 23:59 and saved after midnight', () => {
  beforeEach(async () => {
    setClock('2026-03-05T23:59');
    await launchAthlete();
    await tapControls(/^How are you today/, ...SCORE_CONTROLS);
    await fastForward(3 * MS_PER_MINUTE);
    await tapControls('Save');
  });

  test('is shown as yesterday’s', () => {
    expectControl(/^Yesterday.*Sleep 4/);
  });

  test('leaves Home asking for today’s', async () => {
    await tapControls('Back');
    expectText('How are you today?');
  });
});

describe('the list of check-ins, offline,', () => {
  beforeEach(async () => {
    await launchAthlete({ checkIns: [{ date: '2026-03-02' }, { date: '2026-03-03' }] });
    await changeNetwork(NO_NETWORK);
    await tapControls('Check-ins');
  });

  test('shows a missed day', () => {
    expectControl('Yesterday No check-in');
  });

  test('shows a correction as pending, with its flag', async () => {
    await tapControls(/^Mon 2 Mar/, /^Sleep 1/, 'Save');
    expectControl(/^Mon 2 Mar Pending.*Watch: sleep/);
  });

  test('shows a deleted day as missed', async () => {
    await tapControls(/^Tue 3 Mar/, 'Delete', 'Delete');
    expectControl('Tue 3 Mar No check-in');
  });

  test('shows an earlier day that is filled in, with its weight', async () => {
    await tapControls(/Fill in a missed day/);
    await pickDate(new Date('2026-02-10T12:00'));
    await tapControls(...SCORE_CONTROLS);
    await fillInputs({ 'Body weight in kg': '63,4' });
    await tapControls('Save');
    expectControl(/^Tue 10 Feb · 63.4 kg/);
  });
});
