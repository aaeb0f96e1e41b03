import { randomUUID } from 'node:crypto';
import { connectAdmin } from '../../dev/seed/admin.mjs';
import { importLog } from '../../dev/seed/importLog.mjs';
import { planImport } from '../../dev/seed/planImport.mjs';
import { querySessions } from '../../functions/shared/documents.js';

const ROWS = [
  { athlete: 'Anna', date: '2021-05-31', durationMin: 60, rpe: 7 },
  { athlete: 'Anna', date: '2021-06-02', durationMin: 45, rpe: 4 },
];

let admin;
let logName;

beforeAll(() => {
  admin = connectAdmin();
});
beforeEach(() => {
  logName = randomUUID().slice(0, 8);
});
afterAll(() => admin.close());

async function importRows(rows) {
  await importLog(admin, planImport({ logName, rows, now: Date.now() }));
}

async function readLoads() {
  const { docs } = await querySessions(admin.db, `anna.${logName}`, 'asc').get();
  return docs.map((session) => session.get('load'));
}

describe('importLog', () => {
  test('gives the athlete a login', async () => {
    await importRows(ROWS);
    const user = await admin.auth.getUserByEmail(`anna.${logName}@matside.test`);
    expect(user.displayName).toBe('Anna');
  });

  test("puts the athlete, with their belt points, in the squad of the log's coach", async () => {
    await importRows(ROWS);
    const profile = await admin.db.doc(`athleteProfiles/anna.${logName}`).get();
    expect(profile.data()).toMatchObject({ coachId: `coach.of.${logName}`, beltPoints: 10 });
  });

  test('duplicates no session when repeated', async () => {
    await importRows(ROWS);
    await importRows(ROWS);
    expect(await readLoads()).toEqual([420, 180]);
  });

  test('deletes the session of a row that was removed from the log', async () => {
    await importRows(ROWS);
    await importRows(ROWS.slice(1));
    expect(await readLoads()).toEqual([180]);
  });
});
