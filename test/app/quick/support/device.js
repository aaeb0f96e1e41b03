// The operating system's side of the native modules' doubles.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { notificationCenter } from '../../support/fakeNotifications';

export const WIFI = { isConnected: true, type: 'wifi', details: { ipAddress: '192.0.2.1' } };
export const CELLULAR = { isConnected: true, type: 'cellular', details: {} };
export const NO_NETWORK = { isConnected: false, type: 'none', details: null };
export const WINDOW_HEIGHT = Dimensions.get('window').height;
export const KEYBOARD_HEIGHT = 300;

// Longer than a transition, a sheet's animation and a TouchGuard.
const SETTLE_MS = 500;
const STEP_MS = 100;

const appStateListeners = new Set();
const networkListeners = new Set();
let networkState;

/** Advances in steps, because React renders, and effects start their timers, only between them. */
export async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
  }
}

/** Calls `emitEvent`, and lets the app finish its response. A pending handler is not awaited. */
export async function dispatchEvent(emitEvent) {
  await act(async () => {
    emitEvent();
  });
  await advanceTime(SETTLE_MS);
}

/** Advances by `durationMs` in one step: every timer fires, and React renders once. */
export function fastForward(durationMs) {
  return dispatchEvent(() => jest.advanceTimersByTime(durationMs));
}

/** Returns every [key, value] that the app has stored. */
export async function readStoredRows() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

function reportNetwork() {
  networkListeners.forEach((listener) => listener(networkState));
}

export async function resetDevice() {
  await AsyncStorage.clear();
  notificationCenter.reset();
  DeviceEventEmitter.emit('keyboardDidHide', {});
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.OS === 'ios' ? '18.0' : 34);

  appStateListeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  networkListeners.clear();
  networkState = WIFI;
  NetInfo.refresh.mockImplementation(async () => reportNetwork());
  NetInfo.addEventListener.mockImplementation((listener) => {
    networkListeners.add(listener);
    listener(networkState);
  });
}

export function changeAppState(appState) {
  AppState.currentState = appState;
  return dispatchEvent(() => [...appStateListeners].forEach((listener) => listener(appState)));
}

/** Leaves the app in the background for `durationMs`, during which no timer runs. */
export async function suspendApp(durationMs) {
  await changeAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
}

/** As on iOS, an app in the background is not notified. */
export async function changeNetwork(state) {
  networkState = state;
  if (AppState.currentState !== 'background') await dispatchEvent(reportNetwork);
}

export function pressHardwareBack() {
  return dispatchEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

function emitKeyboardEvent(eventName, height) {
  const event = { endCoordinates: { height, screenY: WINDOW_HEIGHT - height } };
  return dispatchEvent(() => {
    if (Platform.OS === 'ios') DeviceEventEmitter.emit(`keyboardWill${eventName}`, event);
    DeviceEventEmitter.emit(`keyboardDid${eventName}`, event);
  });
}

export const showKeyboard = () => emitKeyboardEvent('Show', KEYBOARD_HEIGHT);
export const hideKeyboard = () => emitKeyboardEvent('Hide', 0);
