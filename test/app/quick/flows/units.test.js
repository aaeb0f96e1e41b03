import {
  expectText,
  fillInputs,
  getInput,
  launchApp,
  openTab,
  slideRpe,
  tapControls,
} from '../support/app';
import { server } from '../support/fakeFirestore';
import { expectElement } from '../support/queries';
import { buildAthlete } from './support/athlete';
import { setUpFlowTests } from './support/setup';

setUpFlowTests();

describe('a 5 km run on a 12-hour phone set to miles', () => {
  beforeEach(async () => {
    const documents = buildAthlete({
      sessions: [{ localDate: '2026-03-02', kind: 'cardio', distanceKm: 5, durationMin: 25 }],
    });
    await launchApp({ documents, uses24hourClock: false });
    await tapControls('Settings', 'Miles and pounds', 'Back');
    await openTab('Log');
    await tapControls(/^Run · 3.11 mi/);
  });

  test('shows its pace per mile', () => {
    expectText('8:03 /mi');
  });

  test('shows a 12-hour start time', () => {
    expectText('6:00 PM');
  });

  test('keeps its stored distance through an edit', async () => {
    await tapControls('Edit');
    expect(getInput('Distance in mi')).toHaveDisplayValue('3.11');
    await slideRpe(9);
    await tapControls('Save');

    expect(server.listDocuments('sessions')).toMatchObject([{ rpe: 9, distanceKm: 5 }]);
  });

  test('can be logged again as a row in metres and seconds', async () => {
    await tapControls('Log again', 'Row');
    await fillInputs({ 'Distance in mi': '2000' });
    await tapControls('metres');
    await fillInputs({ 'Exact time, minutes': '7', 'Exact time, seconds': '25' });
    await slideRpe(9);
    await tapControls('Save');

    expectElement('heading', 'Session saved');
    expectText('1:51 /500 m');
  });
});
