import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import BrowserDatePicker from './BrowserDatePicker';
import { downloadSharing } from './downloadSharing';
import { createEmulatorNetworkMonitor } from './emulatorNetwork';
import { pickFileWithInput } from './inputFilePicker';
import { scriptedNotifications } from './scriptedNotifications';
import { createScriptedSpeech } from './scriptedSpeech';

// React Native has this function, and Safari does not.
globalThis.requestIdleCallback ??= (callback) => setTimeout(callback);

function setColorScheme(colorScheme) {
  document.documentElement.style.colorScheme = colorScheme;
}

function readUses24HourClock() {
  return !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12;
}

function subscribeToEscapeKey(listener) {
  const handleKeyUp = ({ key }) => {
    if (key === 'Escape') listener();
  };
  document.addEventListener('keyup', handleKeyUp);
  return () => document.removeEventListener('keyup', handleKeyUp);
}

/** The browser's counterpart of createDeviceServices. */
export function createBrowserServices() {
  return {
    storage: AsyncStorage,
    network: createEmulatorNetworkMonitor(),
    notifications: scriptedNotifications,
    speech: createScriptedSpeech(() => JSON.parse(sessionStorage.getItem('speechScript'))),
    sharing: downloadSharing,
    pickFile: pickFileWithInput,
    setColorScheme,
    readUses24HourClock,
    readHasDecimalComma: () => (0.5).toLocaleString(navigator.language).includes(','),
    subscribeToBack: subscribeToEscapeKey,
    focusScreenReader() {},
    DatePicker: BrowserDatePicker,
    authPersistence: browserLocalPersistence,
  };
}
