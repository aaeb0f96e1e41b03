import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars, getLocales } from 'expo-localization';
import { AccessibilityInfo, Appearance } from 'react-native';
import NativeDatePicker from './components/form/NativeDatePicker';
import { createAuthPersistence } from './services/authPersistence';
import { subscribeToBack } from './services/backButton';
import { pickFile } from './services/filePicker';
import { createNetworkMonitor } from './services/network';
import { createNotificationService } from './services/notifications';
import { removeSharedFiles, shareFile, shareText, shareView } from './services/sharing';
import { createSpeechService } from './services/speech';

export function createDeviceServices() {
  return {
    storage: AsyncStorage,
    authPersistence: createAuthPersistence(),
    network: createNetworkMonitor(),
    notifications: createNotificationService(),
    speech: createSpeechService(),
    sharing: { shareText, shareView, shareFile, removeSharedFiles },
    pickFile,
    setColorScheme: Appearance.setColorScheme,
    readUses24HourClock: () => getCalendars()[0].uses24hourClock,
    readHasDecimalComma: () => getLocales()[0].decimalSeparator === ',',
    subscribeToBack,
    focusScreenReader: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    DatePicker: NativeDatePicker,
  };
}
