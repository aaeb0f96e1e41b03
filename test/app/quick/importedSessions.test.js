import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { createUntimedStart } from '../../../src/domain/sessionTime';
import { getAccountKey } from '../../../src/services/sync/storage/storageKeys';
import { createSession } from '../../domain/support/records';
import {
  expectNoText,
  expectText,
  fillInputs,
  launchApp,
  openTab,
  pickDate,
  slideRpe,
  tapControls,
} from './support/app';
import { changeNetwork, NO_NETWORK } from './support/device';
import { ATHLETE, COACH, NEW_ATHLETE, toSessionDocument, YESTERDAY } from './support/documents';
import { server } from './support/fakeFirestore';

const PATH = 'sessions/imported';
const SESSION = createSession(YESTERDAY, {
  ...createUntimedStart(YESTERDAY),
  isRpeEstimated: true,
});
const ROW_PATTERN = /^Yesterday\W+60 min · estimated RPE 5$/;

describe('a session with an estimated RPE and no clock time', () => {
  beforeEach(async () => {
    await launchApp({ documents: { ...NEW_ATHLETE, [PATH]: toSessionDocument(SESSION) } });
    await openTab('Log');
  });

  test('says so in its row and its detail', async () => {
    expectText(ROW_PATTERN);
    await tapControls(/Randori/);
    expectText('5 · estimated');
    expectNoText('Started');
  });

  test('stays so after an edit of its notes and date', async () => {
    await tapControls(/Randori/, 'Edit', 'Today');
    await fillInputs({ Notes: 'Edited' });
    await tapControls('Save');
    expect(server.getDocument(PATH)).toMatchObject({
      notes: 'Edited',
      localDate: '2026-03-05',
      isRpeEstimated: true,
      hasStartTime: false,
    });
  });

  test('is rated once the athlete chooses an RPE, even the same one', async () => {
    await tapControls(/Randori/, 'Edit');
    await slideRpe(5);
    await tapControls('Save');
    expect(server.getDocument(PATH)).toMatchObject({ rpe: 5, isRpeEstimated: false });
  });

  test('takes a clock time', async () => {
    await tapControls(/Randori/, 'Edit', 'Add time');
    await pickDate(new Date(2024, 0, 10, 19, 30));
    await tapControls('Save');
    expectText('19:30');
    expect(server.getDocument(PATH).hasStartTime).toBe(true);
  });
});

test('a draft stored without the two fields does not count them as changes', async () => {
  await launchApp({ documents: ATHLETE });
  await openTab('Log');
  await tapControls(/Randori/, 'Edit');
  await fillInputs({ Notes: 'Draft' });
  screen.unmount();
  const key = getAccountKey('aiko', 'preferences');
  const storedText = await AsyncStorage.getItem(key);
  await AsyncStorage.setItem(key, storedText.replace(/,"(hasStartTime|isRpeEstimated)":\w+/g, ''));

  await launchApp({ documents: ATHLETE });
  await changeNetwork(NO_NETWORK);
  await openTab('Log');
  await tapControls(/Randori/, 'Edit');
  expect(screen.getByDisplayValue('Draft')).toBeOnTheScreen();
  await fillInputs({ Notes: ATHLETE['sessions/randori'].notes });
  await tapControls('Save');

  expectText(/^Synced/);
});

test('a coach sees an estimated RPE as one, and no clock time', async () => {
  await launchApp({ documents: { ...COACH, 'sessions/ben': toSessionDocument(SESSION, 'ben') } });
  await tapControls(/Ben/);
  expectText(ROW_PATTERN);
});
