import { Path } from 'react-native-svg';
import { setTimeZone } from '../../../domain/support/timeZones';
import {
  expectNoText,
  expectText,
  fillInputs,
  launchApp,
  openTab,
  pickDate,
  slideRpe,
  tapControls,
} from '../support/app';
import { changeNetwork, NO_NETWORK } from '../support/device';
import { server } from '../support/fakeFirestore';
import { expectControl, expectElement, getControl } from '../support/queries';
import { buildAthlete, launchAthlete } from './support/athlete';
import { setClock, setUpFlowTests } from './support/setup';

setUpFlowTests();

describe('a result that Home asked for', () => {
  beforeEach(async () => {
    await launchAthlete({
      competitions: [{ name: 'Nationals', date: '2026-03-04', placing: null }],
    });
    await tapControls(/^How did Nationals go/, '3rd', 'Save');
  });

  test('earns the points of its medal', () => {
    expect(server.listDocuments('competitions')).toMatchObject([{ placing: '3' }]);
    expectControl(/Training belt White 50 points/);
  });

  test('can be logged as a session from Home', async () => {
    expectText('Log the day’s effort?');
    await tapControls('Log it as a session');
    await fillInputs({ 'Duration in minutes': '40' });
    await slideRpe(9);
    await tapControls('Save', 'Done');

    expectElement('group', /^This week: 360 load/);
    expectNoText('Log the day’s effort?');
    expect(server.listDocuments('sessions')).toMatchObject([
      { localDate: '2026-03-04', judoType: 'randori', notes: 'Nationals' },
    ]);
  });
});

describe('a result dated ahead', () => {
  beforeEach(async () => {
    await launchAthlete();
    await tapControls('Competitions', 'Add competition', 'National', '1st', /^Date/);
    await pickDate(new Date('2026-03-06T12:00'));
    await fillInputs({ 'Event name': 'Nationals' });
    await tapControls('Save');
  });

  test('is refused', () => {
    expectText(/^A result can’t be dated in the future/);
  });

  test('saves as an upcoming competition once its placing is cleared', async () => {
    await tapControls('Clear placing', 'Save');
    expectControl(/^Nationals.*Coming up tomorrow/);
  });
});

describe('a medal added from the Trophy room', () => {
  beforeEach(async () => {
    await launchAthlete();
    await tapControls('Trophy room', 'Add first competition');
    await fillInputs({ 'Event name': ' <b>Spring</b> Cup ', 'Bouts won': '3', 'Bouts lost': '1' });
    await tapControls('National', '−57 kg', '2nd', 'Save');
  });

  test('is listed there, with its name as plain text', () => {
    expectElement('group', 'Silver: 1');
    expectText('<b>Spring</b> Cup');
  });

  test('earns 50 points', async () => {
    await tapControls('Back');
    expectControl(/Training belt White 50 points/);
  });
});

test('a competition saved in Tokyo can be edited in Los Angeles', async () => {
  setClock('2026-03-07T12:00', 'Asia/Tokyo');
  const documents = buildAthlete({ competitions: [{ date: '2026-03-07', placing: 1, wins: 4 }] });
  setTimeZone('America/Los_Angeles');
  await launchApp({ documents });
  await tapControls('Competitions', /County Open/);
  await fillInputs({ 'Bouts won': '' });
  await tapControls('Save');

  expect(server.listDocuments('competitions')).toMatchObject([{ date: '2026-03-07', wins: null }]);
});

describe('an upcoming competition added offline', () => {
  beforeEach(async () => {
    await launchAthlete({
      competitions: [{ date: '2026-01-10', weightClass: '−63 kg', placing: 2, wins: 3, losses: 1 }],
    });
    await changeNetwork(NO_NETWORK);
    await tapControls('Competitions', 'Add competition', 'National', /^Date/);
    await pickDate(new Date('2026-06-06T12:00'));
    await fillInputs({ 'Event name': 'Nationals' });
    await tapControls('Save');
  });

  test('counts down in the list', () => {
    expectControl(/^Nationals.*Coming up in 93 days/);
  });

  test('adds nothing to the record', () => {
    expectElement('group', 'Events: 1');
    expectElement('group', 'Bouts won: 3');
  });

  test('counts down on Home, with the last weight class', async () => {
    await tapControls('Back');
    expectControl(/^Nationals in 93 days.*Saturday 6 June · −63 kg/);
  });

  test('has a hollow marker in the Calendar', async () => {
    await tapControls('Back');
    await openTab('Calendar');
    await tapControls('Next month', 'Next month', 'Next month');

    const day = getControl('Saturday 6 June, Upcoming competition');
    expect(day.findByType(Path).props.fill).toBe('none');
  });
});
