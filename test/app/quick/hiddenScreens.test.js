import { fireEvent, screen, within } from '@testing-library/react-native';
import { createSession } from '../../domain/support/records';
import { fillInputs, finishLiveSession, launchApp, openTab, tapControls } from './support/app';
import { dispatchEvent } from './support/device';
import { NEW_ATHLETE, toSessionDocument, YESTERDAY } from './support/documents';

const WEEK_BEFORE_SAVE = /^This week: 300 load/;
const WEEK_AFTER_SAVE = /^This week: 615 load/;

/** The native screen that holds the tabs. */
function getMainScreen() {
  return screen.UNSAFE_getAllByType('RNSScreen')[0];
}

function countWeekFigures(label) {
  return within(getMainScreen()).queryAllByLabelText(label, { includeHiddenElements: true }).length;
}

// Home and Stats both show this week's load.
beforeEach(async () => {
  const session = toSessionDocument(createSession(YESTERDAY));
  await launchApp({ documents: { ...NEW_ATHLETE, 'sessions/randori': session } });
  await openTab('Stats');
  await openTab('Home');
  await tapControls('Start', /^Gym/);
  await finishLiveSession({ durationMin: 45, rpe: 7 });
});

test('a save does not re-render hidden screens', () => {
  expect(countWeekFigures(WEEK_BEFORE_SAVE)).toBe(2);
});

test('a screen is current when the one above it closes', async () => {
  await tapControls('Done');
  expect(screen.getByLabelText(WEEK_AFTER_SAVE)).toBeOnTheScreen();
});

test('a screen is current as a back swipe starts to reveal it', async () => {
  await dispatchEvent(() => fireEvent(getMainScreen(), 'willAppear'));
  expect(countWeekFigures(WEEK_AFTER_SAVE)).toBeGreaterThan(0);
});

test('a tab that is not selected stays as it is when the tabs are revealed', async () => {
  await dispatchEvent(() => fireEvent(getMainScreen(), 'willAppear'));
  expect(countWeekFigures(WEEK_BEFORE_SAVE)).toBe(1);
});

test('a duration retyped on the saved screen does not undo a later edit', async () => {
  await fillInputs({ 'Duration in minutes': '45' });
  await tapControls('Edit');
  await fillInputs({ 'Duration in minutes': '30' });
  await tapControls('Save', 'Done');
  expect(screen.getByLabelText(/^This week: 510 load/)).toBeOnTheScreen();
});

test('a tab is current when it is opened again', async () => {
  await tapControls('Done');
  await openTab('Stats');
  expect(screen.getByLabelText(WEEK_AFTER_SAVE)).toBeOnTheScreen();
});
