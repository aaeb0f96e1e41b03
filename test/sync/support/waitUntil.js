import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 40_000;
const POLL_INTERVAL_MS = 5;

/** Repeats `assertion` until it stops throwing. After the timeout, throws its last error. */
export async function waitForAssertion(assertion) {
  const deadline = performance.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() > deadline) throw error;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

export async function waitUntil(predicate, describeCondition = () => predicate) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (performance.now() > deadline) throw new Error(`Timed out on ${describeCondition()}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
