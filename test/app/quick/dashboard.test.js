import { screen } from '@testing-library/react-native';
import { createInjury } from '../../domain/support/records';
import {
  expectNoText,
  expectText,
  fillInputs,
  launchApp,
  relaunchApp,
  tapControls,
} from './support/app';
import { advanceTime, changeAppState } from './support/device';
import { COACH, YESTERDAY } from './support/documents';
import { library, server } from './support/fakeFirestore';

const UNREACHABLE_TEXT = 'Can’t reach Matside';
const MAX_DETECTION_MS = 15_000;
const SQUAD = {
  ...COACH,
  'athleteProfiles/zoe': {
    ...COACH['athleteProfiles/ben'],
    userId: 'zoe',
    displayName: 'Zoë',
    activeInjuryCount: 1,
    injuries: [createInjury(YESTERDAY, { id: 'head', bodyPart: 'head', availability: 'off' })],
  },
};

function listAthleteNames() {
  return screen.queryAllByText(/^(Ben|Zoë)$/).map(({ props }) => props.children);
}

describe('an open dashboard', () => {
  beforeEach(() => launchApp({ documents: SQUAD }));

  test('lists first who needs attention, with the reason', () => {
    expect(listAthleteNames()).toEqual(['Zoë', 'Ben']);
    expectText('Off the mat: head, minor');
  });

  test('filters to the injured', async () => {
    await tapControls('Injured 1');
    expect(listAthleteNames()).toEqual(['Zoë']);
  });

  test('finds a name without its accent', async () => {
    await tapControls('Search by name');
    await fillInputs({ 'Athlete’s name': 'zoe' });
    expect(listAthleteNames()).toEqual(['Zoë']);
  });

  test('keeps a chosen sort for the whole table after a relaunch', async () => {
    await tapControls(/^Sort/, 'Athlete');
    await relaunchApp();
    expect(listAthleteNames()).toEqual(['Ben', 'Zoë']);
  });

  test('lists a new injury under its own week only', async () => {
    await tapControls('Week');
    expectText('Zoë: head, minor');
    await tapControls('Previous week');
    expectText('No results or new injuries.');
  });

  test.each(['Today', 'Week'])('says under %s when the last 7 days end', async (viewName) => {
    await tapControls(viewName);
    expectText(/The 7 days end yesterday, or today once the athlete logs a session\./);
  });

  test('opens the athlete’s Stats, in the third person', async () => {
    await tapControls(/^Ben/, 'Stats');
    expectText('Against their usual week');
  });

  test.each([
    ['the dashboard', []],
    ['the athlete view', [/^Ben/]],
    ['an athlete’s session', [/^Ben/, /Randori/]],
  ])('reports a silently dead stream on %s, with the time of the figures', async (_, controls) => {
    await tapControls(...controls);
    server.setConnectionState('dead');
    await advanceTime(MAX_DETECTION_MS);
    expectText(UNREACHABLE_TEXT);
    expectText('Figures from 20:00');
  });

  test('reports a dead stream in time while the coach moves between screens', async () => {
    server.setConnectionState('dead');
    await advanceTime(MAX_DETECTION_MS / 3);
    await tapControls(/^Ben/);
    await advanceTime(MAX_DETECTION_MS / 3);
    await tapControls('Back');
    await advanceTime(MAX_DETECTION_MS / 3);
    expectText(UNREACHABLE_TEXT);
  });

  test.each([
    ['under another screen', () => tapControls('Settings')],
    ['in the background', () => changeAppState('background')],
  ])('sends no probe %s', async (_, hideDashboard) => {
    const getDocs = jest.spyOn(library, 'getDocsFromServer');
    await advanceTime(5000);
    expect(getDocs).toHaveBeenCalledTimes(1);
    await hideDashboard();
    await advanceTime(5000);
    expect(getDocs).toHaveBeenCalledTimes(1);
    getDocs.mockRestore();
  });

  test('offers Retry after a relaunch on a dead connection', async () => {
    await relaunchApp({ connectionState: 'dead' });
    await advanceTime(10_000);
    expectText(UNREACHABLE_TEXT);

    server.setConnectionState('open');
    await tapControls('Retry');
    expectText('Zoë');
    expectNoText(UNREACHABLE_TEXT);
  });
});

test('Week claims no empty week for a profile of release 1.0.0', async () => {
  const { version, injuries, competitions, previousCheckIn, ...profile } =
    SQUAD['athleteProfiles/zoe'];
  await launchApp({ documents: { ...COACH, 'athleteProfiles/zoe': profile } });
  await tapControls('Week');
  expectText('Updating figures');
  expectNoText('No results or new injuries.');
});

test('the Stats of an athlete with no sessions show an empty state', async () => {
  await launchApp({ documents: SQUAD });
  await tapControls(/^Zoë/, 'Stats');
  expectText('Nothing in this period');
});
