// Clients of the shared project, the only one in which the Functions emulator runs.
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, createUserWithEmailAndPassword, getAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { EMULATOR_HOST, EMULATOR_PORTS, PROJECT_ID } from '../../../dev/emulatorConfig.js';
import { FUNCTIONS_REGION } from '../../../functions/domain/region.js';
import { createId } from './project.mjs';

const openApps = [];

/** Returns { auth, db, callFunction } of a signed-out client. */
export function openClient() {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'demo-api-key' }, createId('client'));
  const auth = getAuth(app);
  const db = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  const authUrl = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`;
  connectAuthEmulator(auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(db, EMULATOR_HOST, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(functions, EMULATOR_HOST, EMULATOR_PORTS.functions);
  openApps.push(app);

  const callFunction = async (name, data = {}) => (await httpsCallable(functions, name)(data)).data;
  return { auth, db, callFunction };
}

/** Returns a client, with its `uid` and `email`, signed in as a new Auth user with no account. */
export async function signUpClient() {
  const client = openClient();
  const email = `${createId('user')}@matside.test`;
  const { user } = await createUserWithEmailAndPassword(client.auth, email, createId('password'));
  return { ...client, uid: user.uid, email };
}

export function closeClients() {
  return Promise.all(openApps.splice(0).map((app) => deleteApp(app)));
}
