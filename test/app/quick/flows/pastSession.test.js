import {
  expectText,
  fillInputs,
  getInput,
  openTab,
  pickDate,
  slideRpe,
  tapControls,
} from '../support/app';
import { server } from '../support/fakeFirestore';
import { expectControl, expectElement, getControl } from '../support/queries';
import { launchAthlete } from './support/athlete';
import { setClock, setUpFlowTests } from './support/setup';

const DURATION_ERROR = 'Enter whole minutes, from 1 to 600.';

setUpFlowTests();

describe('the manual log form', () => {
  beforeEach(async () => {
    await launchAthlete({ sessions: [{ localDate: '2026-03-04', time: '17:30' }] });
    await tapControls('Start', 'Log a past session', 'Cardio', 'Run');
    await slideRpe(5);
  });

  test.each([
    ['0 minutes', 'Duration in minutes', '0', DURATION_ERROR],
    ['601 minutes', 'Duration in minutes', '601', DURATION_ERROR],
    ['4,3,1 km', 'Distance in km', '4,3,1', 'Use only one decimal separator, like 4.3 or 4,3.'],
    ['long notes', 'Notes', 'x'.repeat(2001), 'The limit is 2,000 characters. Shorten this by 1.'],
  ])('refuses %s inline, keeping the form', async (_, label, text, expectedError) => {
    await fillInputs({ [label]: text });
    await tapControls('Save');

    expectText(expectedError);
    expect(getInput(label)).toHaveDisplayValue(text);
    expectText('5 · Hard');
  });

  test('refuses a future date inline, keeping the form', async () => {
    await tapControls(/^Other date/);
    await pickDate(new Date('2026-03-06T12:00'));
    await tapControls('Save');

    expectText(/This start is in the future/);
    expectText('5 · Hard');
  });

  test('reads a decimal comma', async () => {
    await fillInputs({ 'Distance in km': '4,3' });
    await tapControls('30 minutes', 'Save');
    expectText('4.3 km');
  });

  test('shows the pace as it will be saved', async () => {
    await fillInputs({ 'Distance in km': '10' });
    expectText('6:00 /km · 60 min × RPE 5 = 300 load');
  });

  test('moves an untouched start so that the session ends now', async () => {
    await fillInputs({ 'Duration in minutes': '120' });
    expectControl('Start time: 16:00');
  });

  test('keeps what was entered if Back is not confirmed', async () => {
    await tapControls('Back', 'Keep editing');
    expectText('5 · Hard');
  });

  test('closes once Back is confirmed', async () => {
    await tapControls('Back', 'Discard');
    expectControl('Start');
  });

  test('names the session that it overlaps', async () => {
    await tapControls('Yesterday', 'Save');
    expectText('This overlaps another session: Randori · 17:30 · 60 min.');
  });

  test('saves an overlapping session after Save anyway', async () => {
    await tapControls('Yesterday', 'Save', 'Save anyway');
    expectElement('heading', 'Session saved');
  });
});

describe('at 00:30', () => {
  beforeEach(() => {
    setClock('2026-03-06T00:30');
    return launchAthlete({ sessions: [{ localDate: '2026-03-02' }] });
  });

  test('a shorter duration keeps the day that the form shows', async () => {
    await tapControls('Log a session', 'Cardio', '20 minutes');
    expect(getControl('20 minutes')).toBeChecked();
    expect(getControl('Yesterday')).toBeChecked();
  });

  test('a session added to today from the Calendar saves', async () => {
    await openTab('Calendar');
    await tapControls(/^Nothing logged/);
    expect(getControl('Today')).toBeChecked();
    await slideRpe(5);
    await tapControls('Save');
    expectElement('heading', 'Session saved');
  });
});

describe('Log again', () => {
  beforeEach(async () => {
    const session = { judoType: 'newaza', durationMin: 75, notes: 'Turnovers' };
    await launchAthlete({ sessions: [{ ...session, localDate: '2026-03-02' }] });
    await openTab('Log');
    await tapControls(/^Newaza/, 'Log again');
  });

  test('copies the choices and the duration', () => {
    expect(getControl(/^Newaza/)).toBeChecked();
    expect(getInput('Duration in minutes')).toHaveDisplayValue('75');
  });

  test('copies neither the RPE nor the notes', () => {
    expectText('Not rated');
    expect(getInput('Notes')).toHaveDisplayValue('');
  });
});

test('an edit in London changes only the edited field of a Tokyo session', async () => {
  await launchAthlete({
    sessions: [{ localDate: '2026-03-02', time: '06:30', utcOffsetMin: 540 }],
  });
  const [{ updatedAt, ...originalFields }] = server.listDocuments('sessions');
  await openTab('Log');
  expectControl(/Mon 2 Mar 06:30/);
  await tapControls(/^Randori/, 'Edit');
  await slideRpe(7);
  await tapControls('Save');

  expectElement('group', 'Load 420: 60 min × RPE 7');
  expectText('06:30');
  expect(server.listDocuments('sessions')).toMatchObject([
    { ...originalFields, rpe: 7, load: 420 },
  ]);
});
