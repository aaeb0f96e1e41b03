import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { shiftDate } from '../../../functions/domain/dates';
import { createSession } from '../../domain/support/records';
import {
  expectNoText,
  expectText,
  fillInputs,
  getInput,
  launchApp,
  openTab,
  tapControls,
} from './support/app';
import { dispatchEvent } from './support/device';
import { COACH, NEW_ATHLETE, toSessionDocument, YESTERDAY } from './support/documents';
import { callFunction } from './support/fakeFunctions';

// The height that the list's Jest setup gives every row.
const ROW_HEIGHT = 100;
const SESSION_COUNT = 140;
const MEMBER_COUNT = 40;

function buildDocuments(count, buildEntry) {
  return Object.fromEntries(Array.from({ length: count }, (_, index) => buildEntry(index)));
}

function getScrollView() {
  return within(screen.UNSAFE_getAllByType(FlashList.type).at(-1)).UNSAFE_getByType(ScrollView);
}

function scrollToRow(index) {
  const nativeEvent = { contentOffset: { x: 0, y: index * ROW_HEIGHT } };
  return dispatchEvent(() => fireEvent.scroll(getScrollView(), { nativeEvent }));
}

describe('a Log of more than one page', () => {
  beforeEach(async () => {
    const sessions = buildDocuments(SESSION_COUNT, (index) => [
      `sessions/session${index}`,
      toSessionDocument(createSession(shiftDate(YESTERDAY, -index), { notes: `Class ${index}` })),
    ]);
    await launchApp({ documents: { ...NEW_ATHLETE, ...sessions } });
    await openTab('Log');
  });

  test('renders only the rows near the viewport', () => {
    expectText('Class 0');
    expectNoText('Class 30');
  });

  test('scrolls on to the oldest session', async () => {
    await scrollToRow(105);
    await scrollToRow(152);
    expectText('Class 139');
  });

  test('finds a session beyond the first page', async () => {
    await fillInputs({ 'Search notes': '139' });
    expectText('Class 139');
  });

  test('starts a search at the top', async () => {
    await scrollToRow(50);
    await fillInputs({ 'Search notes': 'class' });
    expect(getScrollView().instance.scrollTo).toHaveBeenCalledWith(
      expect.objectContaining({ y: 0 }),
    );
  });

  test('keeps the search input mounted when nothing matches', async () => {
    const input = getInput('Search notes');
    await fillInputs({ 'Search notes': 'zzz' });
    expectText('No matches');
    expect(input).toBeOnTheScreen();
  });
});

test('a recycled member row does not inherit a running removal', async () => {
  const members = buildDocuments(MEMBER_COUNT, (index) => [
    `athleteProfiles/member${index}`,
    { ...COACH['athleteProfiles/ben'], userId: `member${index}`, displayName: `Member ${index}` },
  ]);
  await launchApp({ documents: { ...COACH, ...members } });
  callFunction.mockReturnValue(new Promise(() => {}));
  await tapControls('Manage team', 'Remove Ben', 'Remove');
  expect(screen.queryAllByRole('button', { busy: true }).length).toBe(1);

  await scrollToRow(25);

  expect(screen.queryAllByRole('button', { busy: true }).length).toBe(0);
});
