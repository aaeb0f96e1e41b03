import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { initializeFirebase } from '../src/services/firebase';
import { EMULATOR_HOST, EMULATOR_PORTS, PROJECT_ID } from './emulatorConfig';

const FIREBASE_CONFIG = {
  apiKey: 'demo-api-key',
  appId: 'demo-app-id',
  authDomain: `${PROJECT_ID}.firebaseapp.com`,
  projectId: PROJECT_ID,
};

/** The emulators run on the host that serves the bundle. `hostUri` is undefined in a browser. */
function getEmulatorHost() {
  return Constants.expoConfig.hostUri?.split(':')[0] ?? EMULATOR_HOST;
}

export function initializeEmulatedFirebase(authPersistence) {
  const firebase = initializeFirebase(FIREBASE_CONFIG, authPersistence);
  const host = getEmulatorHost();
  connectAuthEmulator(firebase.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.db, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(firebase.functions, host, EMULATOR_PORTS.functions);
  return firebase;
}
