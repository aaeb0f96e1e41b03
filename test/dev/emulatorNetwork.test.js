// A browser on a computer with no network: it always reports offline, and fires no event.
import { createEmulatorNetworkMonitor } from '../../dev/browser/emulatorNetwork';

const POLL_TIMEOUT_MS = 2000;

function setEmulatorsReachable(isReachable) {
  fetch.mockImplementation(() => (isReachable ? Promise.resolve() : Promise.reject(new Error())));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch');
  globalThis.window = new EventTarget();
  Object.defineProperty(globalThis, 'navigator', { value: { onLine: false }, configurable: true });
});
afterEach(() => jest.useRealTimers());

test.each([
  ['online once the emulators answer', true],
  ['offline once the emulators stop answering', false],
])('the monitor reports %s', async (_, isReachable) => {
  setEmulatorsReachable(!isReachable);
  const monitor = createEmulatorNetworkMonitor();
  await jest.advanceTimersByTimeAsync(POLL_TIMEOUT_MS);
  const listener = jest.fn();
  monitor.subscribe(listener);

  setEmulatorsReachable(isReachable);
  await jest.advanceTimersByTimeAsync(POLL_TIMEOUT_MS);

  expect(listener.mock.calls).toEqual([[{ isOnline: isReachable }, { isOnline: !isReachable }]]);
});
