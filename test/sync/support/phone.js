import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, initializeFirestore, setLogLevel } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import { countMonthTotals } from '../../../src/services/createServices';
import { createFirestoreSettings } from '../../../src/services/sync/firestoreSettings';
import { reopenStreams } from '../../../src/services/sync/reconnect';
import { createRecordStore } from '../../../src/services/sync/recordStore';
import '../../support/idleCallback';
import { reopenStreamsWhileIdle } from '../../support/idleStore';
import { createDisk } from './disk';
import { startProxy } from './proxy';
import { PROJECT_ID } from './server';
import { waitUntil } from './waitUntil';

// The SDK and the store log every cut connection, refused write and disk fault of these tests.
setLogLevel('silent');
export const warningLog = jest.spyOn(console, 'warn').mockImplementation();

const runningPhones = new Set();
afterEach(() => Promise.all([...runningPhones].map((phone) => phone.kill())));

export function isSettled({ isHistoryComplete, outboxItems, uploadedItems, pendingImports }) {
  return (
    isHistoryComplete &&
    uploadedItems.length === 0 &&
    pendingImports.length === 0 &&
    outboxItems.every((item) => item.syncState === 'failed')
  );
}

/** A disk that outlives its processes. Each launch gets a new Firestore client and record store. */
export class Phone {
  constructor({ uid, isOnline = true, disk = createDisk() }) {
    this.uid = uid;
    this.disk = disk;
    this.isOnline = isOnline;
  }

  get state() {
    return this.store.getState();
  }

  /** Resolves once the first load has ended. `setUpAuth(app)` replaces the mock user token. */
  async launch({ isHanging = false, setUpAuth } = {}) {
    this.proxy = await startProxy({ isHanging: isHanging || !this.isOnline });
    this.app = initializeApp({ projectId: PROJECT_ID, apiKey: 'demo-key' }, randomUUID());
    setUpAuth?.(this.app);
    const db = initializeFirestore(this.app, createFirestoreSettings());
    const options = setUpAuth ? {} : { mockUserToken: { sub: this.uid } };
    connectFirestoreEmulator(db, '127.0.0.1', this.proxy.port, options);

    const network = createStore(() => ({ isOnline: this.isOnline }));
    this.network = network;
    this.store = createRecordStore({
      uid: this.uid,
      db,
      storage: this.disk.storage,
      network,
      countMonthTotals,
    });
    this.publishedStates = [];
    this.store.subscribe((state) => this.publishedStates.push(state));
    // The store is not notified of an idle reconnection, so its own recovery is still tested.
    this.stopReconnecting = reopenStreamsWhileIdle(this.store, () => {
      if (this.isOnline) reopenStreams(db);
    });
    runningPhones.add(this);
    await this.waitForState((state) => state.isLoaded || state.loadError);
  }

  async kill() {
    if (!runningPhones.delete(this)) return;
    this.stopReconnecting();
    this.proxy.close();
    this.store.close();
    // A real process would take a reconnection in progress with it; here it has to finish first.
    await new Promise(setImmediate);
    await deleteApp(this.app);
  }

  async relaunch(options) {
    await this.kill();
    await this.launch(options);
  }

  async switchAccount(uid) {
    await this.store.clearCache();
    this.uid = uid;
    await this.relaunch();
  }

  goOffline() {
    this.isOnline = false;
    this.proxy.suspendTraffic();
    this.network.setState({ isOnline: false });
  }

  goOnline() {
    this.isOnline = true;
    this.proxy.resumeTraffic();
    this.network.setState({ isOnline: true });
  }

  /** Runs `command`, and goes offline once `isOnServer()` holds, with no response received. */
  async loseAcknowledgement(command, isOnServer) {
    this.proxy.dropResponsesAfterCommit();
    await command();
    await waitUntil(isOnServer);
    this.goOffline();
  }

  async reconnect() {
    this.goOnline();
    await this.waitUntilSettled();
  }

  async saveAndSettle(collection, fields) {
    await this.store.saveRecord(collection, fields);
    await this.waitUntilSettled();
  }

  waitForState(predicate) {
    const describeState = () => {
      const { isHistoryComplete, syncError, outboxItems, uploadedItems, pendingImports } =
        this.state;
      return `${predicate} in ${inspect({ isHistoryComplete, syncError, outboxItems, uploadedItems, pendingImports })}`;
    };
    return waitUntil(() => predicate(this.state), describeState);
  }

  waitUntilSettled() {
    return this.waitForState(isSettled);
  }
}

export async function launchSyncedPhone(uid) {
  const phone = new Phone({ uid });
  await phone.launch();
  await phone.waitUntilSettled();
  return phone;
}
