import {
  expectNoText,
  expectText,
  fillInputs,
  getInput,
  relaunchApp,
  slideRpe,
  tapControls,
} from '../support/app';
import { server } from '../support/fakeFirestore';
import { expectControl, getControl } from '../support/queries';
import { launchAthlete } from './support/athlete';
import { setClock, setUpFlowTests } from './support/setup';

const CARD_TITLE = 'Your usual Wednesday';
const WEDNESDAYS = ['2026-02-18', '2026-02-25'];

setUpFlowTests();

describe('on the morning after a usual Wednesday class', () => {
  beforeEach(async () => {
    setClock('2026-03-05T08:00');
    await launchAthlete({
      sessions: WEDNESDAYS.map((localDate) => ({ localDate, time: '18:30', durationMin: 90 })),
    });
    expectText(CARD_TITLE);
  });

  test('an RPE on the card saves it at its usual time', async () => {
    await tapControls(/^Save with RPE 7/);

    expectNoText(CARD_TITLE);
    const session = server.listDocuments('sessions').at(-1);
    expect(session).toMatchObject({ judoType: 'randori', load: 630 });
    expect(session.startedAt.toMillis()).toBe(Date.parse('2026-03-04T18:30Z'));
  });

  test('Undo brings the card back with the chosen duration', async () => {
    await tapControls('60 minutes', /^Save with RPE 7/, 'Undo');
    expect(getControl('60 minutes')).toBeChecked();
  });

  describe('when the server refuses an Undo', () => {
    beforeEach(async () => {
      await tapControls(/^Save with RPE 7/);
      const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
      server.setWritesRefused(true);
      await tapControls('Undo');
      server.setWritesRefused(false);
      warnSpy.mockRestore();
    });

    test('Home says that the deletion failed', () => {
      expectText('Your session wasn’t deleted');
    });

    test('Home does not confirm the save again', () => {
      expectNoText(/^Saved ·/);
    });
  });

  test('an invalid duration is refused on the card', async () => {
    await fillInputs({ 'Duration in minutes': '900' });
    await tapControls(/^Save with RPE 7/);
    expectText('Enter whole minutes, from 1 to 600.');
  });

  test('the full form opens with what was chosen on the card', async () => {
    await tapControls('Increase duration', 'Edit usual session');

    expectControl('Start time: 18:30');
    expect(getControl('Yesterday')).toBeChecked();
    expect(getInput('Duration in minutes')).toHaveDisplayValue('95');
  });

  test('the form for yesterday starts at the usual time', async () => {
    await tapControls('Log a session', 'Yesterday');
    expectControl('Start time: 18:30');
  });

  test('logging it through the form ends the offer', async () => {
    await tapControls('Log a session', 'Yesterday');
    await slideRpe(7);
    await tapControls('Save', 'Done');

    expectControl('Start');
    expectNoText(CARD_TITLE);
  });

  test('a dismissed offer stays dismissed after a relaunch', async () => {
    await tapControls('Dismiss usual session');
    await relaunchApp();

    expectControl('Start');
    expectNoText(CARD_TITLE);
  });

  test('a dismissed offer is not logged', async () => {
    await tapControls('Dismiss usual session');
    expect(server.listDocuments('sessions')).toHaveLength(WEDNESDAYS.length);
  });
});

test('classes at 18:00 and 18:45 are offered in turn', async () => {
  const sessions = WEDNESDAYS.flatMap((localDate) => [
    { localDate, time: '18:00', durationMin: 45, judoType: 'technique' },
    { localDate, time: '18:45', durationMin: 75 },
  ]);
  await launchAthlete({ sessions });

  await tapControls(/^Save with RPE 8/);
  expectText('75 min × RPE 8');
  expectText('Technique · 18:00');
  await tapControls(/^Save with RPE 4/);

  expectText('45 min × RPE 4');
  expect(server.listDocuments('sessions')).toHaveLength(6);
});
