const lastRunsByKey = new Map();

/** Runs `task` once every earlier task with the same `key` in this process has settled. */
export async function runSerially(key, task) {
  const run = Promise.allSettled([lastRunsByKey.get(key)]).then(() => task());
  lastRunsByKey.set(key, run);
  try {
    return await run;
  } finally {
    if (lastRunsByKey.get(key) === run) lastRunsByKey.delete(key);
  }
}
