import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { Appearance } from 'react-native';
import NativeDatePicker from './NativeDatePicker';
import { createNetworkMonitor } from './network';
import { shareText, shareView } from './sharing';
import { createSpeechService } from './speech';

export function createDeviceServices() {
  return {
    storage: AsyncStorage,
    authPersistence: getReactNativePersistence(AsyncStorage),
    network: createNetworkMonitor(),
    speech: createSpeechService(),
    sharing: { shareText, shareView },
    setColorScheme: Appearance.setColorScheme,
    DatePicker: NativeDatePicker,
  };
}
