import { deleteDoc, doc, getDocFromServer } from 'firebase/firestore';
import { getCheckInId } from '../../functions/domain/wellness.js';
import {
  buildCheckIn,
  buildCompetition,
  buildInjury,
  buildSession,
  DEFAULT_DATE,
} from '../functions/support/documents.mjs';
import { createId } from '../functions/support/project.mjs';
import { seedUser } from '../functions/support/seeding.mjs';
import { deleteRecord, isAllowed, saveDocument, setUpRulesProject } from './support/rulesProject';

const { adminDb, getClient } = setUpRulesProject();
let athleteId;
let client;

function canDelete(collection, recordId) {
  return isAllowed(deleteRecord(client, { athleteId, collection, recordId }));
}

function canSaveTombstone(collection, recordId, id = `${athleteId}_${collection}_${recordId}`) {
  return isAllowed(saveDocument(client, `deletions/${id}`, { athleteId, collection, recordId }));
}

beforeEach(async () => {
  athleteId = await seedUser(adminDb);
  client = getClient(athleteId);
});

describe.each([
  ['sessions', buildSession],
  ['injuries', buildInjury],
  ['competitions', buildCompetition],
])('%s', (collection, buildRecord) => {
  let recordId;
  const saveRecord = () =>
    saveDocument(client, `${collection}/${recordId}`, buildRecord(athleteId));

  beforeEach(() => {
    recordId = createId('record');
    return saveRecord();
  });

  test('a delete needs a tombstone in its batch', async () => {
    expect(await isAllowed(deleteDoc(doc(client, collection, recordId)))).toBe(false);
    expect(await canDelete(collection, recordId)).toBe(true);
  });

  test('a tombstone needs the delete in its batch', async () => {
    expect(await canSaveTombstone(collection, recordId)).toBe(false);
    expect(await canDelete(collection, recordId)).toBe(true);
  });

  test('a delete can be replayed', async () => {
    await deleteRecord(client, { athleteId, collection, recordId });
    expect(await canDelete(collection, recordId)).toBe(true);
  });

  test('a record that never reached the server can be deleted', async () => {
    expect(await canDelete(collection, createId('unsent'))).toBe(true);
  });

  test('a deleted id cannot be recreated', async () => {
    expect(await isAllowed(saveRecord())).toBe(true);
    await deleteRecord(client, { athleteId, collection, recordId });
    expect(await isAllowed(saveRecord())).toBe(false);
  });
});

test('a deleted check-in can be recreated, because its id is its date', async () => {
  const recordId = getCheckInId(athleteId, DEFAULT_DATE);
  await deleteRecord(client, { athleteId, collection: 'checkIns', recordId });
  const request = saveDocument(client, `checkIns/${recordId}`, buildCheckIn(athleteId));
  expect(await isAllowed(request)).toBe(true);
});

test('a tombstone does not reveal that another athlete has no check-in on a date', async () => {
  expect(await canSaveTombstone('checkIns', getCheckInId(athleteId, DEFAULT_DATE))).toBe(true);
  expect(await canSaveTombstone('checkIns', getCheckInId('other', DEFAULT_DATE))).toBe(false);
});

test.each(['coachNotes', 'insights'])(
  'an athlete cannot write a tombstone for %s',
  async (name) => {
    expect(await canSaveTombstone('sessions', 'absent')).toBe(true);
    expect(await canSaveTombstone(name, 'absent')).toBe(false);
  },
);

test("a tombstone cannot take another athlete's tombstone id", async () => {
  expect(await canSaveTombstone('sessions', 'absent', `${athleteId}_sessions_absent`)).toBe(true);
  expect(await canSaveTombstone('sessions', 'absent', 'other_sessions_absent')).toBe(false);
});

describe('an upload reads its missing documents first', () => {
  const canGet = (reader, path) => isAllowed(getDocFromServer(doc(reader, path)));

  test.each(['sessions', 'injuries', 'competitions', 'coachNotes'])(
    'which in %s needs a sign-in',
    async (name) => {
      expect(await canGet(client, `${name}/absent`)).toBe(true);
      expect(await canGet(getClient(null), `${name}/absent`)).toBe(false);
    },
  );

  test("which does not reveal that another athlete's check-in is missing", async () => {
    expect(await canGet(client, `checkIns/${getCheckInId(athleteId, DEFAULT_DATE)}`)).toBe(true);
    expect(await canGet(client, `checkIns/${getCheckInId('other', DEFAULT_DATE)}`)).toBe(false);
  });

  test("which does not reveal that another athlete's tombstone is missing", async () => {
    expect(await canGet(client, `deletions/${athleteId}_sessions_absent`)).toBe(true);
    expect(await canGet(client, `deletions/${athleteId}2_sessions_absent`)).toBe(false);
  });
});
