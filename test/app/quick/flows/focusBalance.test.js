import { expectText, tapControls } from '../support/app';
import { changeNetwork, NO_NETWORK } from '../support/device';
import { expectControl, expectElement, listControlNames } from '../support/queries';
import { launchAthlete } from './support/athlete';
import { setUpFlowTests } from './support/setup';

const MONDAY_SESSION = {
  localDate: '2026-03-02',
  kind: 'gym',
  gymFocus: ['hypertrophy', 'explosivity', 'mobility'],
  durationMin: 50,
};
const SESSIONS = [
  MONDAY_SESSION,
  {
    localDate: '2026-03-04',
    kind: 'gym',
    gymFocus: ['hypertrophy', 'maxStrength'],
    durationMin: 45,
  },
];

async function openFocusBalance(athleteOptions) {
  await launchAthlete(athleteOptions);
  await tapControls('Focus balance');
}

setUpFlowTests();

test('a focus opens with the figures of its row', async () => {
  await openFocusBalance({ sessions: SESSIONS });
  await tapControls('4 weeks');
  expectControl(/^Hypertrophy 39 min · 235 load/);
  await tapControls(/^Hypertrophy/);

  expectText('Last 4 weeks');
  expectText('39 min');
  expectText('2 sessions · 39 min · 235 load');
});

test('the week’s targets are shown', async () => {
  const focusTargets = { hypertrophy: 2, mobility: 3 };
  await openFocusBalance({ sessions: SESSIONS, user: { focusTargets } });

  expectElement('group', 'Hypertrophy: 2 of 2 sessions, target met');
  expectElement('group', 'Mobility: 1 of 3 sessions');
});

test('the rounded shares add up to the gym total', async () => {
  await openFocusBalance({ sessions: [{ ...MONDAY_SESSION, rpe: 7 }] });

  expectText('350 load · 1 session');
  expect(listControlNames(/3\d%/)).toEqual([
    expect.stringMatching(/17 min · 117 load.*34%/),
    expect.stringMatching(/17 min · 117 load.*33%/),
    expect.stringMatching(/16 min · 116 load.*33%/),
  ]);
});

test('the empty state does not say "first" after 104 days without gym', async () => {
  await openFocusBalance({ sessions: [{ localDate: '2025-11-21', kind: 'gym' }] });
  expectControl('Add a gym session');
});

describe('the gym picker, after a target is set offline,', () => {
  beforeEach(async () => {
    await openFocusBalance({ sessions: [MONDAY_SESSION] });
    await changeNetwork(NO_NETWORK);
    await tapControls(/^Mobility/, 'Increase weekly target', 'Increase weekly target');
    await tapControls('Back', 'Back', 'Start', /^Gym/);
  });

  test('shows the progress of that focus', () => {
    expectControl('Mobility 1 of 2 this week');
  });

  test('shows when a focus with no target was last trained', () => {
    expectControl('Explosivity 3 days ago');
  });
});
