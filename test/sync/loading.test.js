import { loadOlderMonths } from '../../src/services/sync/storage/loading';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the older months load in an app that is never idle', async () => {
  globalThis.requestIdleCallback = jest.fn();
  const onLoaded = jest.fn();
  const cache = {
    getIndex: () => ({ user: {} }),
    listUnloadedMonths: () => ['2020-01'],
    loadMonths: jest.fn(),
  };

  loadOlderMonths(cache).then(onLoaded);
  await jest.runAllTimersAsync();

  expect(cache.loadMonths).toHaveBeenCalledWith(['2020-01']);
  expect(onLoaded).toHaveBeenCalled();
});
