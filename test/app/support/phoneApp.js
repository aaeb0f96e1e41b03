import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { collection, getDocsFromServer, query, where } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import App from '../../../App';
import { initializeEmulatedFirebase } from '../../../dev/emulatedFirebase';
import { createServices } from '../../../src/services/createServices';
import { createDeviceServices } from '../../../src/deviceServices';
import { reopenStreams } from '../../../src/services/sync/reconnect';
import { readTimeZone } from '../../../src/services/timeZone';
import { reopenStreamsWhileIdle } from '../../support/idleStore';

configure({ asyncUtilTimeout: 30_000 });

const stopFunctions = [];
afterEach(() => stopFunctions.splice(0).forEach((stopRecovery) => stopRecovery()));

export async function pressControl(role, name) {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  // Does not await the handler, which may be waiting for a dialog.
  await act(async () => {
    fireEvent.press(control);
  });
}

export function slideRpe(rpe) {
  fireEvent(screen.UNSAFE_getByType('RNCSlider'), 'change', { nativeEvent: { value: rpe } });
}

function addStallRecovery(services, db) {
  // A reopened listener also starts pending uploads, which would hide a save that does not.
  function reopenIdleStreams(store) {
    if (store.getState().outboxItems.length === 0) reopenStreams(db);
  }
  function openRecordStore(uid) {
    const store = services.openRecordStore(uid);
    stopFunctions.push(reopenStreamsWhileIdle(store, () => reopenIdleStreams(store)));
    return store;
  }
  return { ...services, openRecordStore };
}

/** Renders App with the phone's own services, against the emulators, signed in as a new athlete. */
export async function launchAthleteApp() {
  await AsyncStorage.clear();
  const { authPersistence, ...deviceServices } = createDeviceServices();
  const firebase = initializeEmulatedFirebase(authPersistence);
  const services = addStallRecovery(createServices({ firebase, ...deviceServices }), firebase.db);
  const { user } = await services.auth.signUp({
    email: `${randomUUID()}@matside.test`,
    password: randomUUID(),
  });
  await services.api.setUpAccount({
    displayName: 'Aiko',
    isAthlete: true,
    isCoach: false,
    startingBelt: 'white',
    ...readTimeZone(),
  });

  render(<App services={services} />);
  await screen.findByText('This week');

  return {
    relaunch() {
      screen.unmount();
      render(<App services={services} />);
    },
    async readServerSessions() {
      const snapshot = await getDocsFromServer(
        query(collection(firebase.db, 'sessions'), where('athleteId', '==', user.uid)),
      );
      return snapshot.docs.map((document) => document.data());
    },
    close: () => deleteApp(firebase.app),
  };
}
