import { createRetries } from '../../src/services/sync/retries';

jest.useFakeTimers();
jest.spyOn(console, 'warn').mockImplementation();

let retries;

beforeEach(() => {
  retries = createRetries({ onChange: jest.fn() });
});

/** Fails `jobName` once, and returns the seconds until it is retried. */
function measureDelay(jobName) {
  const failedAt = Date.now();
  let retriedAt;
  retries.reportFailure(jobName, new Error('failed'), () => (retriedAt = Date.now()));
  jest.runOnlyPendingTimers();
  return (retriedAt - failedAt) / 1000;
}

test('consecutive failures double the delay, up to 60 s', () => {
  const delays = Array.from({ length: 8 }, () => measureDelay('job'));
  expect(delays).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('a success resets the delay', () => {
  const delays = Array.from({ length: 7 }, () => {
    retries.reportSuccess('job');
    return measureDelay('job');
  });
  expect(delays).toEqual(Array(7).fill(1));
});

test('retryAll resets the delay', () => {
  measureDelay('job');
  retries.retryAll();
  expect(measureDelay('job')).toBe(1);
});

test('the failures of one job do not delay another', () => {
  measureDelay('job');
  expect(measureDelay('other job')).toBe(1);
});

test('a missing connection is not an error', () => {
  retries.reportFailure('job', { code: 'unavailable' }, jest.fn());
  expect(retries.getError()).toBeNull();
});
