import { MS_PER_MINUTE } from '../../../../functions/domain/dates';
import {
  expectText,
  fillInputs,
  finishLiveSession,
  getInput,
  openTab,
  pickDate,
  relaunchApp,
  slideRpe,
  tapControls,
} from '../support/app';
import { changeAppState, fastForward, suspendApp } from '../support/device';
import { server } from '../support/fakeFirestore';
import { expectControl, expectElement, listNames } from '../support/queries';
import { launchAthlete } from './support/athlete';
import { setClock, setUpFlowTests } from './support/setup';

const listTodaysSessions = () =>
  server.listDocuments('sessions').filter(({ localDate }) => localDate === '2026-03-05');

setUpFlowTests();

beforeEach(() => launchAthlete({ sessions: [{ localDate: '2026-03-04' }] }));

describe('a live class since 18:00', () => {
  beforeEach(() => tapControls('Start', /^Training/));

  test('offers Resume on every tab after Back', async () => {
    await tapControls('Back');
    await fastForward(5 * MS_PER_MINUTE);
    for (const tabName of ['Log', 'Calendar', 'Stats', 'Home']) {
      await openTab(tabName);
      expectElement('timer', /^05:\d\d$/);
      expectControl('Resume');
    }
  });

  test('gains the time that passes in the foreground', async () => {
    await fastForward(10 * MS_PER_MINUTE);
    expectElement('timer', /^10:\d\d$/);
  });

  test('keeps its form across a theme change', async () => {
    await slideRpe(8);
    await tapControls('Back', 'Settings', /Forest/, 'Back', 'Back to session');
    expectText('8 · Very hard');
  });

  test('leaves paused time out of the duration', async () => {
    await fastForward(20 * MS_PER_MINUTE);
    await tapControls('Pause timer');
    await fastForward(15 * MS_PER_MINUTE);
    await tapControls('Resume timer');
    await fastForward(10 * MS_PER_MINUTE);
    await slideRpe(5);
    expectText('30 min × RPE 5 = 150 load');
    await tapControls('Finish');

    expectElement('group', 'Load 150: 30 min × RPE 5');
  });

  test('can have its start time moved back', async () => {
    await tapControls(/Change the start time/);
    await pickDate(new Date('2026-03-05T17:40'));
    expectElement('timer', /^20:\d\d$/);
  });

  test('restarts from a pause with Resume on the bar', async () => {
    await fastForward(20 * MS_PER_MINUTE);
    await tapControls('Pause timer', 'Back', 'Resume');
    await fastForward(40 * MS_PER_MINUTE);
    await slideRpe(5);
    await tapControls('Finish');

    expectElement('group', 'Load 300: 60 min × RPE 5');
  });

  test('keeps running after a Finish without an RPE', async () => {
    await fastForward(10 * MS_PER_MINUTE);
    await tapControls('Finish');
    expectText('Rate how hard it was, from 1 to 10.');
    await fastForward(30 * MS_PER_MINUTE);

    expectElement('timer', /^40:\d\d$/);
  });

  test('keeps its day and the chosen duration when the start is corrected a day later', async () => {
    await suspendApp((26 * 60 + 10) * MS_PER_MINUTE);
    await changeAppState('active');
    await slideRpe(6);
    await tapControls('Finish');
    await fillInputs({ 'Duration in minutes': '90' });
    await tapControls(/Change the start time/);
    await pickDate(new Date('2026-03-06T17:40'));
    await tapControls('Finish');

    expectElement('group', 'Load 540: 90 min × RPE 6');
    expectText('Yesterday, started 17:40');
  });

  test('saves with a typed duration after the clock is set back an hour', async () => {
    await fastForward(45 * MS_PER_MINUTE);
    setClock('2026-03-05T17:45');
    await slideRpe(6);
    await tapControls('Finish');
    expectText(/clock changed/);
    await fillInputs({ 'Duration in minutes': '45' });
    await tapControls('Finish');

    expect(listTodaysSessions()).toMatchObject([{ durationMin: 45 }]);
  });

  test('is saved as 1 minute by Keep, if it is shorter', async () => {
    await slideRpe(3);
    await tapControls('Finish', 'Keep');
    expectElement('group', 'Load 3: 1 min × RPE 3');
  });

  test('keeps running if Discard is not confirmed', async () => {
    await tapControls('Discard', 'Keep going');
    expectElement('timer', /^00:0\d$/);
  });

  test('ends once Discard is confirmed', async () => {
    await tapControls('Discard', 'Discard');
    expectControl('Start');
    expect(listNames('timer')).toEqual([]);
  });

  test('is left intact by an edit of yesterday’s session', async () => {
    await fillInputs({ Notes: 'Live note' });
    await tapControls('Back');
    await openTab('Log');
    await tapControls(/Yesterday/, 'Edit');
    await fillInputs({ Notes: 'Edited note' });
    await tapControls('Save');
    expectControl('Log again');
    expectText('Edited note');

    await tapControls('Back', 'Resume');
    expect(getInput('Notes')).toHaveDisplayValue('Live note');
  });
});

describe('after a Finish at 30 minutes', () => {
  beforeEach(async () => {
    await tapControls('Start', /^Training/);
    await fillInputs({ Notes: 'Left-handed grips' });
    await slideRpe(6);
    await fastForward(30 * MS_PER_MINUTE);
    await tapControls('Finish');
    expectText(/^Synced\./);
  });

  test('the duration can be increased by a minute', async () => {
    await tapControls('Increase duration');
    expectElement('group', 'Load 186: 31 min × RPE 6');
  });

  test('Done saves a duration that was typed over an increased one', async () => {
    await tapControls('Increase duration');
    await fillInputs({ 'Duration in minutes': '40' });
    await tapControls('Done');
    await openTab('Log');
    expectControl(/40 min · RPE 6 .* 240 load/);
  });

  test('Keep going continues the timer', async () => {
    await tapControls('Keep going');
    expectElement('timer', /^30:\d\d$/);
  });

  test('Keep going ends as one session with the whole duration, across a relaunch', async () => {
    await tapControls('Keep going');
    await relaunchApp();
    await tapControls('Resume');
    setClock('2026-03-05T18:50');
    await tapControls('Finish');

    expect(listTodaysSessions()).toMatchObject([
      { durationMin: 50, rpe: 6, notes: 'Left-handed grips' },
    ]);
  });

  test('Keep going and then Discard leave no session', async () => {
    await tapControls('Keep going', 'Discard', 'Discard');
    expect(listTodaysSessions()).toEqual([]);
  });
});

describe('a timed 2 km row of 7:25', () => {
  beforeEach(async () => {
    await tapControls('Start');
    setClock('2026-03-05T18:10:00');
    await tapControls(/^Cardio/, /^Row/);
    await fillInputs({ 'Distance in km': '2 km' });
    await slideRpe(8);
    setClock('2026-03-05T18:17:25');
    await tapControls('Finish');
  });

  test('has the pace of its seconds', () => {
    expectText('1:51 /500 m');
  });

  test('has the pace of its corrected minutes', async () => {
    await tapControls('Increase duration');
    expectText('2:00 /500 m');
  });

  test('regains its seconds when the correction is undone', async () => {
    await tapControls('Increase duration', 'Decrease duration');
    expectText('1:51 /500 m');
  });
});

test('a session that crosses midnight belongs to the day it started', async () => {
  setClock('2026-03-08T23:30');
  await tapControls('Start', /^Gym/);
  await finishLiveSession({ durationMin: 75, rpe: 6 });

  expectElement('heading', 'Session saved');
  expect(server.listDocuments('sessions')).toContainEqual(
    expect.objectContaining({ localDate: '2026-03-08', load: 450 }),
  );
});
