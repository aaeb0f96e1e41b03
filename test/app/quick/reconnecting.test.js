import { expectText, finishLiveSession, launchApp, tapControls } from './support/app';
import {
  advanceTime,
  CELLULAR,
  changeAppState,
  changeNetwork,
  NO_NETWORK,
  suspendApp,
  WIFI,
} from './support/device';
import { NEW_ATHLETE } from './support/documents';
import { library, server } from './support/fakeFirestore';

const HOUR_MS = 3_600_000;

async function saveSession(connectionState) {
  await tapControls('Start', /^Gym/);
  server.setConnectionState(connectionState);
  await finishLiveSession({ durationMin: 45, rpe: 7 });
  expectText(/^Pending/);
}

function expectReconnectionCount(count) {
  expect(library.enableNetwork).toHaveBeenCalledTimes(count);
}

beforeEach(() => launchApp({ documents: NEW_ATHLETE }));

describe('the listeners', () => {
  test('reconnect after a suspension', async () => {
    await suspendApp(HOUR_MS);
    await changeAppState('active');
    expectReconnectionCount(1);
  });

  test.each([
    ['cellular', CELLULAR],
    ['another Wi-Fi', { ...WIFI, details: { ipAddress: '192.0.2.2' } }],
  ])('reconnect on a change to %s', async (_name, networkState) => {
    await changeNetwork(networkState);
    expectReconnectionCount(1);
  });

  test.each([1000, HOUR_MS])(
    'reconnect once if the network changed during %i ms in the background',
    async (durationMs) => {
      await suspendApp(durationMs);
      await changeNetwork(CELLULAR);
      await changeAppState('active');
      expectReconnectionCount(1);
    },
  );

  test('keep their connection when only the signal strength changes', async () => {
    await changeNetwork({ ...WIFI, details: { ...WIFI.details, strength: 40 } });
    expectReconnectionCount(0);
  });

  test.each(['inactive', 'background'])(
    'keep their connection through a prompt that reports %s',
    async (appState) => {
      await changeAppState(appState);
      await advanceTime(5000);
      await changeAppState('active');
      expectReconnectionCount(0);
    },
  );

  test('reconnect after any absence if the server was not answering', async () => {
    await saveSession('dead');
    await advanceTime(10_000);
    await suspendApp(1000);
    await changeAppState('active');
    expectReconnectionCount(1);
  });

  test('do not reconnect while offline', async () => {
    await changeNetwork(NO_NETWORK);
    await suspendApp(HOUR_MS);
    await changeAppState('active');
    expectReconnectionCount(0);
  });
});

describe('an upload', () => {
  test('skips its backoff on foreground', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await saveSession('refused');
    await advanceTime(70_000);
    server.setConnectionState('open');

    await suspendApp(1000);
    await changeAppState('active');

    expectText(/^Synced/);
  });

  test('that hangs on a dead connection is sent again on a change of network', async () => {
    await saveSession('dead');
    server.setConnectionState('open');

    await changeNetwork(CELLULAR);

    expectText(/^Synced/);
    expect(server.listDocuments('sessions')).toHaveLength(1);
  });
});
