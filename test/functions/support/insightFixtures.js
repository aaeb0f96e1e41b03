import { runInsightSchedule } from '../../../functions/insights/runInsightSchedule.js';
import { createSchedule } from '../../../functions/insights/scheduleTimes.js';
import { buildSession } from './documents.mjs';
import { openProject } from './project.mjs';
import {
  ACCOUNT_SETTINGS,
  readDocument,
  seedDocuments,
  seedUser,
  writeAndTrigger,
} from './seeding.mjs';

// Monday 2 June to Sunday 8 June 2025.
export const WEEK_START = '2025-06-02';

/** Opens an isolated project in which each test starts with no scheduled athlete. */
export function setUpInsightProject() {
  const { projectId, db, auth, close } = openProject();
  afterEach(() => db.recursiveDelete(db.collection('insightSchedules')));
  afterAll(close);

  /** Seeds an athlete who signed up during the week of `weekStart`. */
  async function seedAthlete({ weekStart = WEEK_START, sessionDates = [weekStart], ...zone } = {}) {
    const settings = { ...ACCOUNT_SETTINGS, ...zone };
    const athleteId = await seedUser(db, settings);
    await db.doc(`insightSchedules/${athleteId}`).set(createSchedule(settings, weekStart));
    const sessions = sessionDates.map((localDate) => buildSession(athleteId, { localDate }));
    return { athleteId, sessionIds: await seedDocuments(db, 'sessions', sessions) };
  }

  function runScheduleAt(isoTime) {
    return runInsightSchedule(db, Date.parse(isoTime));
  }

  /** Writes a record at `isoTime`, then runs its trigger and the schedule. */
  async function writeAndRunSchedule(path, data, isoTime) {
    await writeAndTrigger(db, path, data, Date.parse(isoTime));
    await runScheduleAt(isoTime);
  }

  return {
    projectId,
    db,
    auth,
    seedAthlete,
    runScheduleAt,
    writeAndRunSchedule,
    readInsight: (athleteId, weekStart = WEEK_START) =>
      readDocument(db, `insights/${athleteId}_${weekStart}`),
  };
}
