import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { INVISIBLE_NAMES, MULTILINE_NAMES, VISIBLE_NAMES } from '../domain/support/names';
import { buildCoachNote, BUILDERS } from '../functions/support/documents.mjs';
import { createId } from '../functions/support/project.mjs';
import { seedMember, seedTeam } from '../functions/support/seeding.mjs';
import { isAllowed, saveDocument, setUpRulesProject } from './support/rulesProject';

const { adminDb, getClient } = setUpRulesProject();

const NOTE_FIELDS = { sessionId: 'annotated', athleteId: 'owner', coachId: 'coach' };

function updateDocument(uid, path, fields) {
  return updateDoc(doc(getClient(uid), path), { ...fields, updatedAt: serverTimestamp() });
}

function createCompetition(fields) {
  const path = `competitions/${createId('record')}`;
  return saveDocument(getClient('owner'), path, BUILDERS.competitions('owner', fields));
}

beforeAll(async () => {
  await seedMember(adminDb, await seedTeam(adminDb, { uid: 'coach' }), { uid: 'owner' });
  await adminDb.doc('sessions/annotated').set(BUILDERS.sessions('owner'));
});

test.each([
  ['displayName', (fields) => updateDocument('owner', 'users/owner', fields)],
  ['grade', (fields) => updateDocument('owner', 'users/owner', fields)],
  ['name', createCompetition],
  ['weightClass', createCompetition],
])('%s must be one visible line', async (field, saveFields) => {
  const acceptedNames = [];
  for (const name of [...VISIBLE_NAMES, ...MULTILINE_NAMES, ...INVISIBLE_NAMES, '\u202eMei']) {
    if (await isAllowed(saveFields({ [field]: name }))) acceptedNames.push(name);
  }
  expect(acceptedNames).toEqual(VISIBLE_NAMES);
});

test.each([
  ['coach', 'users/owner'],
  ['coach', 'athleteProfiles/owner'],
  ['owner', 'athleteProfiles/owner'],
])('the %s cannot write a grade to %s', async (uid, path) => {
  expect(await isAllowed(updateDocument(uid, path, { grade: '1st dan' }))).toBe(false);
});

describe('a name that 1.0.0 stored with line breaks', () => {
  const name = 'Mei\n\nIto';

  test('blocks no other setting', async () => {
    await adminDb.doc('users/owner').update({ displayName: name });
    expect(await isAllowed(updateDocument('owner', 'users/owner', { theme: 'dark' }))).toBe(true);
  });

  test('blocks no other edit of a competition', async () => {
    const path = 'competitions/stored';
    await adminDb.doc(path).set(BUILDERS.competitions('owner', { name, weightClass: name }));
    expect(await isAllowed(updateDocument('owner', path, { notes: 'Edited' }))).toBe(true);
  });

  test('blocks no edit of a coach note', async () => {
    const path = 'coachNotes/stored';
    await adminDb.doc(path).set(buildCoachNote({ ...NOTE_FIELDS, coachName: name }));
    const edit = { body: 'Edited', writtenAt: serverTimestamp() };
    expect(await isAllowed(updateDocument('coach', path, edit))).toBe(true);
  });
});
