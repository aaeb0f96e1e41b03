import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 40_000;
const POLL_INTERVAL_MS = 5;

/** Repeats `assertion` until it stops throwing. After `timeoutMs`, throws its last error. */
export async function waitForAssertion(
  assertion,
  { timeoutMs = TIMEOUT_MS, intervalMs = POLL_INTERVAL_MS } = {},
) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() > deadline) throw error;
    }
    await sleep(intervalMs);
  }
}

export async function waitUntil(predicate, describeCondition = () => predicate) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (performance.now() > deadline) throw new Error(`Timed out on ${describeCondition()}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
