import { runInsightSchedule } from '../../functions/insights/runInsightSchedule.js';
import { connectAdmin } from '../seed/admin.mjs';

const INTERVAL_MS = 15_000;

/** Stand-in for Cloud Scheduler, which has no emulator. Runs the schedule until `task()` settles. */
export async function runWithInsightScheduler(task) {
  const admin = connectAdmin();
  const intervalId = setInterval(
    () => runInsightSchedule(admin.db, Date.now()).catch(console.error),
    INTERVAL_MS,
  );
  try {
    return await task();
  } finally {
    clearInterval(intervalId);
    await admin.close();
  }
}
