import { createImportId, getImportedSessionId, listImports } from '../../src/domain/imports';

const OLDER_ID = createImportId('b', 1000);
const NEWER_ID = createImportId('a', 2000);

function buildSession(importId, index, overrides) {
  return { id: getImportedSessionId(importId, index), importId, durationMin: 60, ...overrides };
}

function buildState(fields) {
  return { sessions: [], coachNotes: [], pendingImports: [], ...fields };
}

test('imports are listed newest first, with their times', () => {
  const sessions = [buildSession(OLDER_ID, 0), buildSession(NEWER_ID, 0)];
  expect(listImports(buildState({ sessions }))).toMatchObject([
    { id: NEWER_ID, createdAt: 2000 },
    { id: OLDER_ID, createdAt: 1000 },
  ]);
});

test('edited and annotated sessions count as kept', () => {
  const annotated = buildSession(OLDER_ID, 0);
  const edited = buildSession(OLDER_ID, 1, { importId: null });
  const state = buildState({
    sessions: [annotated, edited, buildSession(OLDER_ID, 2), { id: 'logged', importId: null }],
    coachNotes: [{ sessionId: annotated.id }, { sessionId: edited.id }],
  });
  expect(listImports(state)).toMatchObject([
    { sessionCount: 3, keptCount: 2, removableCount: 1, removableMinutes: 60 },
  ]);
});

test('an import with only kept sessions is not listed', () => {
  const session = buildSession(OLDER_ID, 0);
  const state = buildState({ sessions: [session], coachNotes: [{ sessionId: session.id }] });
  expect(listImports(state)).toEqual([]);
});

test('an import stays listed until its undo has uploaded', () => {
  const pendingImports = [{ id: OLDER_ID, pendingUploadCount: 0, pendingRemovalCount: 4 }];
  expect(listImports(buildState({ pendingImports }))).toMatchObject([
    { id: OLDER_ID, sessionCount: 0, pendingRemovalCount: 4 },
  ]);
});
