import { shiftDate } from '../../functions/domain/dates.js';
import { buildSquadRow } from '../../src/domain/squad.js';
import { handleRecordWrite } from '../../functions/profiles/handleRecordWrite.js';
import { MIN_PREFIX_LENGTH } from '../../functions/profiles/journeyLedger.js';
import { setStartingBelt } from '../../functions/profiles/setStartingBelt.js';
import {
  buildCheckIn,
  buildCoachNote,
  buildCompetition,
  buildInjury,
  buildSession,
  DEFAULT_DATE,
  NO_RESULT,
} from './support/documents.mjs';
import { countBilledReads } from './support/observeReads.mjs';
import { createId, openProject } from './support/project.mjs';
import {
  listRecords,
  readProfile,
  seedDocuments,
  seedHistory,
  seedUser,
  writeAndTrigger,
  writeRecord,
} from './support/seeding.mjs';

const NOW = Date.parse('2025-06-10T12:00Z');
const { db, close } = openProject();
let athleteId;
let recordId;

function saveSession(fields, id = recordId) {
  return writeAndTrigger(db, `sessions/${id}`, buildSession(athleteId, fields), NOW);
}

const addSession = (fields) => saveSession(fields, createId('session'));
const deleteSession = () => writeAndTrigger(db, `sessions/${recordId}`, null, NOW);

async function listEvents(type) {
  return (await listRecords(db, 'journeyEvents', athleteId)).filter((event) => event.type === type);
}

beforeEach(async () => {
  athleteId = await seedUser(db);
  recordId = createId('record');
});
afterAll(close);

describe('an athlete at 95 points who logs 60 minutes', () => {
  beforeEach(async () => {
    await addSession({ localDate: '2025-05-01', durationMin: 500 });
    await addSession({ localDate: '2025-05-02', durationMin: 450 });
    await saveSession({ durationMin: 60 });
  });

  test('is promoted to yellow by that session', async () => {
    expect(await readProfile(db, athleteId)).toMatchObject({ belt: 'yellow', beltPoints: 101 });
    expect(await listEvents('promotion')).toMatchObject([
      { belt: 'yellow', refId: recordId, date: DEFAULT_DATE },
    ]);
  });

  test('loses the promotion after an edit to 30 minutes', async () => {
    await saveSession({ durationMin: 30 });
    expect(await readProfile(db, athleteId)).toMatchObject({ belt: 'white', beltPoints: 98 });
    expect(await listEvents('promotion')).toEqual([]);
  });

  test('is back at 95 points after deleting it', async () => {
    await deleteSession();
    expect(await readProfile(db, athleteId)).toMatchObject({ belt: 'white', beltPoints: 95 });
  });

  test('keeps the points earned when the starting belt is corrected', async () => {
    await setStartingBelt(db, { athleteId, startingBelt: 'yellow' });
    expect(await readProfile(db, athleteId)).toMatchObject({ belt: 'orange', beltPoints: 201 });
    expect(await listEvents('promotion')).toMatchObject([{ belt: 'orange' }]);
  });
});

test('one event that jumps two belts writes both promotions', async () => {
  const longSession = buildSession(athleteId, { durationMin: 600 });
  await seedDocuments(db, 'sessions', [longSession, longSession, longSession]);
  await saveSession({ durationMin: 600 });
  expect(await listEvents('promotion')).toMatchObject([{ belt: 'orange' }, { belt: 'yellow' }]);
});

test('a competition with a medal earns 50 points', async () => {
  const competition = buildCompetition(athleteId, { placing: '3' });
  await writeAndTrigger(db, `competitions/${recordId}`, competition);
  expect(await readProfile(db, athleteId)).toMatchObject({ beltPoints: 50 });
});

describe('a competition with no result', () => {
  const saveCompetition = (fields) =>
    writeAndTrigger(db, `competitions/${recordId}`, buildCompetition(athleteId, fields));

  beforeEach(() => saveCompetition(NO_RESULT));

  test('earns no points and no journey event', async () => {
    expect(await readProfile(db, athleteId)).toMatchObject({ beltPoints: 0 });
    expect(await listEvents('competition')).toEqual([]);
  });

  test('earns both once it has a placing', async () => {
    await saveCompetition({ placing: 'dnp' });
    expect(await readProfile(db, athleteId)).toMatchObject({ beltPoints: 20 });
    expect(await listEvents('competition')).toMatchObject([{ refId: recordId }]);
  });
});

test('a repeated event does not rewrite the profile', async () => {
  const event = await writeRecord(db, `sessions/${recordId}`, buildSession(athleteId));
  await handleRecordWrite(db, { ...event, now: NOW });
  const profile = await readProfile(db, athleteId);
  await handleRecordWrite(db, { ...event, now: NOW });
  expect(await readProfile(db, athleteId)).toEqual(profile);
});

test("a late event does not count another athlete's record that reuses the id", async () => {
  const path = `competitions/${recordId}`;
  const event = await writeRecord(db, path, buildCompetition(athleteId));
  await writeRecord(db, path, buildCompetition('other'));
  await handleRecordWrite(db, { ...event, now: NOW });
  expect(await listEvents('competition')).toEqual([]);
});

test('deleting the first session of a long history costs at most 30 reads', async () => {
  const history = { sessionCount: MIN_PREFIX_LENGTH + 50, lastDate: DEFAULT_DATE };
  const [firstSessionId] = await seedHistory(db, athleteId, history);
  const event = await writeRecord(db, `sessions/${firstSessionId}`, null);
  const readCount = await countBilledReads(db, () => handleRecordWrite(db, { ...event, now: NOW }));
  expect(readCount).toBeGreaterThan(0);
  expect(readCount).toBeLessThanOrEqual(30);
});

test('deleting a session deletes only its own coach notes, with tombstones', async () => {
  await saveSession({});
  const [noteId, otherNoteId] = await seedDocuments(db, 'coachNotes', [
    buildCoachNote({ athleteId, coachId: 'coach', sessionId: recordId }),
    buildCoachNote({ athleteId, coachId: 'coach', sessionId: 'other' }),
  ]);

  await deleteSession();

  expect(await listRecords(db, 'coachNotes', athleteId)).toMatchObject([{ id: otherNoteId }]);
  expect(await listRecords(db, 'deletions', athleteId)).toMatchObject([
    { id: `${athleteId}_coachNotes_${noteId}`, collection: 'coachNotes', recordId: noteId },
  ]);
});

describe('the dashboard row', () => {
  test.each([
    [-720, '2025-06-02'],
    [840, '2025-06-11'],
  ])('at UTC offset %d counts %s in the 7-day load', async (utcOffsetMin, localDate) => {
    // At 11:00 UTC on 10 June it is 9 June at UTC−12 and 11 June at UTC+14.
    const now = Date.parse('2025-06-10T11:00Z');
    await writeAndTrigger(db, `sessions/${recordId}`, buildSession(athleteId, { localDate }), now);
    const row = buildSquadRow({ ...(await readProfile(db, athleteId)), utcOffsetMin }, now);
    expect(row.rollingLoad).toBe(360);
  });

  test("moves a session's load with its date", async () => {
    await saveSession({ localDate: '2025-06-08' });
    await saveSession({ localDate: '2025-06-09' });
    expect((await readProfile(db, athleteId)).loadByDate).toEqual({ '2025-06-09': 360 });
  });

  test.each([
    ['active', 1],
    ['recovering', 1],
    ['healed', 0],
  ])('counts an injury with status %s as %d active', async (status, activeInjuryCount) => {
    await writeAndTrigger(db, `injuries/${recordId}`, buildInjury(athleteId, { status }));
    expect(await readProfile(db, athleteId)).toMatchObject({ activeInjuryCount });
  });

  test('keeps the latest check-in when an older one syncs after it', async () => {
    for (const fields of [{ date: '2025-06-10', sleep: 1 }, { date: '2025-06-09' }]) {
      const path = `checkIns/${athleteId}_${fields.date}`;
      await writeAndTrigger(db, path, buildCheckIn(athleteId, fields));
    }
    const { latestCheckIn } = await readProfile(db, athleteId);
    expect(latestCheckIn).toMatchObject({ date: '2025-06-10', flag: 'watch', sleep: 1 });
  });

  test('has the body weight of the latest check-in', async () => {
    const checkIn = buildCheckIn(athleteId, { weightKg: 63.4 });
    await writeAndTrigger(db, `checkIns/${athleteId}_${DEFAULT_DATE}`, checkIn);
    expect(await readProfile(db, athleteId)).toMatchObject({ latestCheckIn: { weightKg: 63.4 } });
  });

  test('flags the latest check-in once a seventh earlier one shows it to be unusually low', async () => {
    async function saveAndReadFlag(daysEarlier, scores) {
      const date = shiftDate(DEFAULT_DATE, -daysEarlier);
      const checkIn = buildCheckIn(athleteId, { date, ...scores });
      await writeAndTrigger(db, `checkIns/${athleteId}_${date}`, checkIn);
      return (await readProfile(db, athleteId)).latestCheckIn.flag;
    }
    await saveAndReadFlag(0, { sleep: 2, energy: 2 });
    for (const daysEarlier of [1, 2, 3, 4, 5, 6]) {
      expect(await saveAndReadFlag(daysEarlier)).toBe('ok');
    }
    expect(await saveAndReadFlag(28)).toBe('watch');
  });

  test('has no check-in after the only one is deleted', async () => {
    const path = `checkIns/${athleteId}_${DEFAULT_DATE}`;
    await writeAndTrigger(db, path, buildCheckIn(athleteId));
    await writeAndTrigger(db, path, null);
    expect(await readProfile(db, athleteId)).toMatchObject({ latestCheckIn: null });
  });
});
