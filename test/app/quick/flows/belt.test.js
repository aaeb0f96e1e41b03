import { fireEvent } from '@testing-library/react-native';
import { listMondays } from '../../../../functions/domain/dates';
import { SESSIONS_WORTH_95_POINTS } from '../../../e2e/support/scenarios.mjs';
import {
  expectNoText,
  expectText,
  fillInputs,
  getInput,
  slideRpe,
  tapControls,
} from '../support/app';
import { changeNetwork, dispatchEvent, NO_NETWORK } from '../support/device';
import { expectControl, expectElement, getControl } from '../support/queries';
import { launchAthlete } from './support/athlete';
import { setUpFlowTests } from './support/setup';

const SESSIONS_OF_99_HOURS = listMondays('2026-01-05', 10).map((localDate) => ({
  localDate,
  durationMin: 594,
}));

async function logOneHour() {
  await tapControls('Log a session');
  await fillInputs({ 'Duration in minutes': '60' });
  await slideRpe(6);
  await tapControls('Save');
}

setUpFlowTests();

test('Done warns once about a typed duration that withdraws a promotion', async () => {
  await launchAthlete({ sessions: SESSIONS_WORTH_95_POINTS });
  await logOneHour();
  await tapControls('Continue');
  await fillInputs({ 'Duration in minutes': '30' });
  const doneButton = getControl('Done');

  await dispatchEvent(() => {
    fireEvent(getInput('Duration in minutes'), 'blur');
    fireEvent.press(doneButton);
  });
  await tapControls('Save anyway');

  expectControl(/98 points/);
  expectNoText('Save anyway');
});

describe('a black belt’s 100th hour', () => {
  beforeEach(async () => {
    const profile = { startingBelt: 'black', belt: 'black' };
    await launchAthlete({ profile, sessions: SESSIONS_OF_99_HOURS });
    expectControl(/1 h to 100/);
    await logOneHour();
    expectElement('heading', '100 hours of training');
    await tapControls('Continue', 'Done');
  });

  test('moves Home on to the next milestone', () => {
    expectControl(/150 h to 250/);
  });

  test('opens its session from the Trophy room, where Delete warns of the loss', async () => {
    await tapControls('Trophy room', /^100 hours of training/, 'Delete');
    expectText(/You drop below 100 hours of training/);
  });
});

test('a grade that is picked offline is on the share card, beside the training belt', async () => {
  await launchAthlete();
  await changeNetwork(NO_NETWORK);
  await tapControls(/^Training belt/, /^Your grade/, 'Brown belt, 1st kyu', 'Save');
  await tapControls('Back', 'Share card');

  expectText('White training belt');
  expectText('Grade: Brown belt, 1st kyu');
});
