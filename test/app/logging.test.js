import DateTimePicker from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchAthleteApp, pressControl, slideRpe } from './support/phoneApp';

let app;

function setConnected(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  act(() => listener({ isConnected }));
}

async function finishGymSession() {
  await pressControl('button', 'Start');
  await pressControl('button', /^Gym/);
  await pressControl('checkbox', /Hypertrophy/);
  await pressControl('checkbox', /Explosivity/);
  slideRpe(7);
  await pressControl('button', 'Finish');
  await pressControl('button', 'Keep');
}

/** On iOS the picker is in a sheet, which opens only after the previous one has slid out. */
async function pickInNativePicker(date) {
  const picker = await waitFor(() => screen.UNSAFE_getByType(DateTimePicker));
  fireEvent(picker, 'valueChange', {}, date);
  if (Platform.OS === 'ios') await pressControl('button', 'Done');
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(DateTimePicker).length).toBe(0));
}

beforeEach(async () => {
  app = await launchAthleteApp();
});

afterEach(() => app.close());

test('a live gym session reaches the server', async () => {
  await finishGymSession();
  await screen.findByText(/^Synced\./);

  expect(await app.readServerSessions()).toMatchObject([
    { kind: 'gym', gymFocus: ['hypertrophy', 'explosivity'], durationMin: 1, rpe: 7, load: 7 },
  ]);
});

test('a session saved offline survives a relaunch and syncs when NetInfo reconnects', async () => {
  setConnected(false);
  await finishGymSession();
  await screen.findByText(/^Pending\./);
  app.relaunch();
  // The last 'Log' is the tab, after Home's button.
  fireEvent.press((await screen.findAllByText('Log')).at(-1));
  await screen.findByText('Pending');

  setConnected(true);

  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  expect(await app.readServerSessions()).toHaveLength(1);
});

test('a past session takes its start from the native pickers', async () => {
  await pressControl('button', 'Start');
  await pressControl('button', 'Log a past session');
  await pressControl('button', 'Other date');
  await pickInNativePicker(new Date(2026, 1, 3, 12));
  await pressControl('button', /^Start time/);
  await pickInNativePicker(new Date(2024, 0, 10, 18, 30));
  await pressControl('checkbox', /Newaza/);
  slideRpe(6);
  await pressControl('button', 'Save');
  await screen.findByText(/^Synced\./);

  const [session] = await app.readServerSessions();
  expect(session.startedAt.toMillis()).toBe(new Date(2026, 1, 3, 18, 30).getTime());
});

test('a screen reader toggles dictation, which refuses without the native module', async () => {
  await pressControl('button', 'Start');
  await pressControl('button', /^Training/);

  fireEvent(
    await screen.findByLabelText('Dictate'),
    Platform.OS === 'ios' ? 'accessibilityTap' : 'accessibilityAction',
  );

  expect(await screen.findByText(/so dictation is off/)).toBeOnTheScreen();
});
