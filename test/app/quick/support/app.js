import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { Linking, Platform } from 'react-native';
import App from '../../../../App';
import { MS_PER_MINUTE } from '../../../../functions/domain/dates';
import { createDeviceServices } from '../../../../src/deviceServices';
import { createServices } from '../../../../src/services/createServices';
import { advanceTime, dispatchEvent, readStoredRows, resetDevice } from './device';
import { ATHLETE, NOW } from './documents';
import { auth, USER } from './fakeAuth';
import { server } from './fakeFirestore';
import { callFunction } from './fakeFunctions';
import { getControl } from './queries';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
  getCalendars: jest.fn(),
}));
jest.mock('firebase/auth', () => require('./fakeAuth').library);
jest.mock('firebase/firestore', () => require('./fakeFirestore').library);
jest.mock('firebase/functions', () => require('./fakeFunctions').library);

const LAUNCH_MS = 1000;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllMocks();
  callFunction.mockResolvedValue({});
  server.reset();
  await resetDevice();
});

/** Renders App with its real services. `user` is null to start signed out. */
export async function launchApp({
  documents = ATHLETE,
  user = USER,
  initialUrl = null,
  connectionState = 'open',
  uses24hourClock = true,
} = {}) {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London', uses24hourClock }]);
  server.writeDocuments(documents);
  server.setConnectionState(connectionState);
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  auth.currentUser = user;
  const { authPersistence, ...deviceServices } = createDeviceServices();
  render(<App services={createServices({ firebase: { auth }, ...deviceServices })} />);
  await advanceTime(LAUNCH_MS);
}

/** Simulates process death: storage keeps nothing that unmounting or a pending timer writes. */
async function killApp() {
  const rows = await readStoredRows();
  screen.unmount();
  await jest.runOnlyPendingTimersAsync();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(rows);
}

/** Kills and launches the app, with the same user and documents unless `options` has others. */
export async function relaunchApp(options) {
  await killApp();
  await launchApp({ documents: {}, user: auth.currentUser, ...options });
}

/** Taps the first control of each name, in order. A string matches exactly; a RegExp a part. */
export async function tapControls(...names) {
  for (const name of names) {
    const control = getControl(name);
    await dispatchEvent(() => fireEvent.press(control));
  }
}

export function openTab(name) {
  return dispatchEvent(() => fireEvent.press(screen.getAllByText(name).at(-1)));
}

export function getInput(label) {
  return screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
}

export async function fillInputs(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await dispatchEvent(() => fireEvent.changeText(getInput(label), text));
  }
}

export function slideRpe(value) {
  const slider = screen.UNSAFE_getByType('RNCSlider');
  return dispatchEvent(() => fireEvent(slider, 'change', { nativeEvent: { value } }));
}

/** Completes the open native picker. */
export async function pickDate(date) {
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  await dispatchEvent(() => picker.props.onValueChange({}, date));
  if (Platform.OS === 'ios') await tapControls('Done');
}

export function expectText(text) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export function expectNoText(text) {
  expect(screen.queryAllByText(text).length).toBe(0);
}

/** Completes the live gym screen after `durationMin`, during which no timer runs. */
export async function finishLiveSession({ durationMin, rpe }) {
  await tapControls(/Hypertrophy/);
  await slideRpe(rpe);
  jest.setSystemTime(Date.now() + durationMin * MS_PER_MINUTE);
  await tapControls('Finish');
}
