import { expectNoText, expectText, openTab, tapControls } from '../support/app';
import { expectElement, getControl, listNames } from '../support/queries';
import { launchAthlete } from './support/athlete';
import { SESSIONS_WITH_DOUBLED_WEEK } from './support/sessions';
import { setClock, setUpFlowTests } from './support/setup';

setUpFlowTests();

describe('monotony and strain', () => {
  beforeEach(async () => {
    await launchAthlete({ sessions: SESSIONS_WITH_DOUBLED_WEEK });
    await openTab('Stats');
  });

  test('are left out of the week in progress', () => {
    expectText('Against your usual week');
    expectNoText(/Monotony|Strain/);
  });

  test('are shown for a finished week, beside the usual values', async () => {
    await tapControls('Previous week');
    expectText('Monotony');
    expectText('usually 408');
  });
});

test('the week’s rounds are summed', async () => {
  const sessions = [
    { localDate: '2026-03-02', sport: 'bjj', rounds: 5 },
    { localDate: '2026-03-03', sport: 'boxing', rounds: 8 },
    { localDate: '2026-03-04' },
  ];
  await launchAthlete({ sessions });
  await openTab('Stats');

  expectText('Rounds logged');
  expectText('13');
});

test('the week of Sunday 8 March 2026 in New York, a clock change, is 2–8 March', async () => {
  setClock('2026-03-08T16:00', 'America/New_York');
  await launchAthlete({ sessions: [{ localDate: '2026-03-02' }] });
  await openTab('Stats');

  expectElement('heading', '2–8 Mar');
});

describe('the long view', () => {
  beforeEach(async () => {
    await launchAthlete({
      sessions: [{ localDate: '2026-02-17' }],
      checkIns: [{ date: '2026-02-17' }],
    });
    await openTab('Stats');
    await tapControls('6 months');
  });

  test('leaves out a chart with no data', () => {
    expectElement('img', /^How you felt/);
    expect(listNames('img')).not.toContainEqual(expect.stringMatching(/^Weight/));
  });

  test('is replaced by the current week when Home’s week card is tapped', async () => {
    await openTab('Home');
    await tapControls(/^This week/);
    expect(getControl('Week')).toBeSelected();
  });
});
