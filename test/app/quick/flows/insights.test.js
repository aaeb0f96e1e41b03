import { buildSession } from '../../../../dev/seed/records.mjs';
import { composeInsight } from '../../../../functions/insights/wording/composeInsight';
import { expectText, launchApp, tapControls } from '../support/app';
import { ATHLETE } from '../support/documents';
import { expectControl, expectElement } from '../support/queries';
import { buildAthlete } from './support/athlete';
import { SESSIONS_WITH_DOUBLED_WEEK } from './support/sessions';
import { setUpFlowTests } from './support/setup';

const WEEK_START = '2026-02-23';
const INSIGHT_PATH = `insights/aiko_${WEEK_START}`;

function launchWithInsight(fields) {
  const { headline, body, metrics } = composeInsight({
    weekStart: WEEK_START,
    sessions: SESSIONS_WITH_DOUBLED_WEEK.map(buildSession),
    checkIns: [],
    competitions: [],
    injuries: [],
  });
  const insight = { ...ATHLETE[INSIGHT_PATH], headline, body, metrics, ...fields };
  return launchApp({
    documents: {
      ...buildAthlete({ sessions: SESSIONS_WITH_DOUBLED_WEEK }),
      [INSIGHT_PATH]: insight,
    },
  });
}

setUpFlowTests();

test('Home shows the headline of the latest insight', async () => {
  await launchWithInsight();
  expectControl(/^Insight for 23 Feb.*2\.0 times your usual/);
});

test('the headline on Home opens its insight', async () => {
  await launchWithInsight();
  await tapControls(/^Insight for 23 Feb/);

  expectElement('heading', '23 Feb – 1 Mar');
  expectText(/load of 2,000/);
});

test('an outdated insight says that the log has changed', async () => {
  await launchWithInsight({ isOutdated: true });
  await tapControls('Insights');
  expectText(/Your log has changed since this was written/);
});
