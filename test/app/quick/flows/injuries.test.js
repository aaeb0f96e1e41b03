import {
  expectNoText,
  expectText,
  openTab,
  pickDate,
  relaunchApp,
  slideRpe,
  tapControls,
} from '../support/app';
import { server } from '../support/fakeFirestore';
import { expectControl } from '../support/queries';
import { launchAthlete } from './support/athlete';
import { setClock, setUpFlowTests } from './support/setup';

setUpFlowTests();

describe('after "Not yet" on an overdue injury and a relaunch', () => {
  beforeEach(async () => {
    await launchAthlete({ injuries: [{ onsetDate: '2026-02-10', expectedReturn: '2026-03-04' }] });
    expectText('Left knee healed?');
    await tapControls('Not yet healed');
    await relaunchApp();
  });

  test('Home does not ask again', () => {
    expectText('How are you today?');
    expectNoText('Left knee healed?');
  });

  test('the injury is still active', async () => {
    await tapControls('Injuries');
    expectControl(/^Left knee.*Active/);
  });

  test('its row says that the return is overdue', async () => {
    await tapControls('Injuries');
    expectText('Since 10 Feb 2026 · was due back 4 Mar 2026');
  });
});

describe('an injury of the left knee', () => {
  beforeEach(async () => {
    await launchAthlete({ injuries: [{ onsetDate: '2026-02-01' }] });
    await tapControls('Injuries', /^Left knee/);
  });

  test('takes a way of training', async () => {
    await tapControls('Off the mat', 'Save');
    expectControl(/Active · Off the mat/);
    expect(server.listDocuments('injuries')).toMatchObject([{ availability: 'off' }]);
  });

  test('can have its side cleared', async () => {
    await tapControls('Clear side', 'Save');
    expectControl(/^Knee · Minor/);
    expect(server.listDocuments('injuries')).toMatchObject([{ side: null }]);
  });

  test('is listed with both dates once healed', async () => {
    await tapControls('Healed', 'Save');
    expectControl(/1 Feb 2026 to 5 Mar 2026/);
  });

  test('enters the Journey once healed', async () => {
    await tapControls('Healed', 'Save', 'Back', 'Journey');
    expectText('5 Mar 2026 · Left knee');
  });
});

test('a Calendar day that has an injury still offers to add a session', async () => {
  await launchAthlete({ injuries: [{ onsetDate: '2026-03-02' }] });
  await openTab('Calendar');
  await tapControls('Monday 2 March, Injury start', 'Add a session on this day', /^Randori/);
  await slideRpe(5);
  await tapControls('Save');

  expect(server.listDocuments('sessions')).toMatchObject([{ localDate: '2026-03-02' }]);
});

test('an onset date entered in Los Angeles is the same date everywhere', async () => {
  setClock('2026-06-14T20:00', 'America/Los_Angeles');
  await launchAthlete();
  await tapControls('Injuries', 'Add first injury', 'Knee', 'Left', 'Minor', /^Onset date/);
  await pickDate(new Date('2026-06-12T20:00'));
  await tapControls('Save');

  expectControl(/^Left knee · Minor.*Since 12 Jun 2026/);
  expect(server.listDocuments('injuries')).toMatchObject([{ onsetDate: '2026-06-12' }]);
  await tapControls('Back');
  await openTab('Calendar');
  expectControl('Friday 12 June, Injury start');
});
