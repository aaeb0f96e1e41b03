import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars } from 'expo-localization';
import { getReactNativePersistence } from 'firebase/auth';
import { Appearance } from 'react-native';
import NativeDatePicker from './NativeDatePicker';
import { createNetworkMonitor } from './network';
import { createNotificationService } from './notifications';
import { shareText, shareView } from './sharing';
import { createSpeechService } from './speech';

export function createDeviceServices() {
  return {
    storage: AsyncStorage,
    authPersistence: getReactNativePersistence(AsyncStorage),
    network: createNetworkMonitor(),
    notifications: createNotificationService(),
    speech: createSpeechService(),
    sharing: { shareText, shareView },
    setColorScheme: Appearance.setColorScheme,
    readUses24HourClock: () => getCalendars()[0].uses24hourClock,
    DatePicker: NativeDatePicker,
  };
}
