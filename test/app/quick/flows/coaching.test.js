import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';
import { MS_PER_MINUTE } from '../../../../functions/domain/dates';
import { createCheckIn, createInjury } from '../../../domain/support/records';
import { expectText, launchApp, tapControls } from '../support/app';
import { changeAppState, changeNetwork, NO_NETWORK, suspendApp } from '../support/device';
import { COACH } from '../support/documents';
import { expectControl, expectElement } from '../support/queries';
import { setUpFlowTests } from './support/setup';

const { 'athleteProfiles/ben': BEN, 'sessions/ben': _session, ...EMPTY_SQUAD } = COACH;
const SQUAD = {
  ...EMPTY_SQUAD,
  'athleteProfiles/ana': {
    ...BEN,
    userId: 'ana',
    displayName: 'Ana',
    loadByDate: { '2026-03-04': 120 },
    lastSessionDate: '2026-03-04',
    latestCheckIn: createCheckIn('2026-03-05', { soreness: 5, flag: 'watch' }),
  },
  'athleteProfiles/ben': {
    ...BEN,
    loadByDate: { '2026-02-27': 540 },
    lastSessionDate: '2026-02-27',
    activeInjuryCount: 1,
    injuries: [createInjury('2026-03-04', { id: 'knee' })],
  },
};

function getRowOffset(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getRowOffset(element.parent);
}

/** Top to bottom. The list recycles its rows, so their order in the tree is arbitrary. */
function listAthleteNames() {
  return screen
    .getAllByText(/^(Ana|Ben)$/)
    .sort((first, second) => getRowOffset(first) - getRowOffset(second))
    .map(({ props }) => props.children);
}

setUpFlowTests();

describe('a squad of two', () => {
  beforeEach(() => launchApp({ documents: SQUAD }));

  test('sorts by a column', async () => {
    await tapControls(/^Sort/, '7-day load');
    expect(listAthleteNames()).toEqual(['Ben', 'Ana']);
  });

  test('reverses the order on a second pick of the column', async () => {
    await tapControls(/^Sort/, '7-day load', /^Sort/, '7-day load');
    expect(listAthleteNames()).toEqual(['Ana', 'Ben']);
  });

  test('ages the load and the flag while nothing is logged', async () => {
    await suspendApp(48 * 60 * MS_PER_MINUTE);
    await changeAppState('active');

    expectControl(/^Ana.*7-day load 120, no check-in/);
    expectControl(/^Ben, Injured.*7-day load 0, no check-in/);
  });

  test('explains a Watch flag in the athlete view', async () => {
    await tapControls(/^Ana/);
    expectText(/^Flagged for soreness\./);
  });

  test('says at once that regenerating the code needs a connection', async () => {
    await tapControls('Manage team');
    expectElement('heading', '2 members');
    await changeNetwork(NO_NETWORK);
    await tapControls('Regenerate');

    expectText(/This needs a connection/);
  });
});

test('an empty squad shows a code that can be copied', async () => {
  await launchApp({ documents: EMPTY_SQUAD });
  await tapControls('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('WQ9KLW');
});
