// The emulator does not enforce indexes, so this runs the code and checks each query that it makes.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { seedInsight } from '../../dev/seed/seedInsight.mjs';
import { deleteAccount } from '../../functions/accounts/deleteAccount.js';
import { handleUserUpdate } from '../../functions/accounts/handleUserUpdate.js';
import { toDateAtOffset } from '../../functions/domain/dates.js';
import { RECORD_TYPES } from '../../functions/domain/records/recordTypes.js';
import { runInsightSchedule } from '../../functions/insights/runInsightSchedule.js';
import { rebuildAthlete } from '../../functions/profiles/rebuildAthlete.js';
import { renameTeam } from '../../functions/teams/teams.js';
import { createQueries } from '../../src/services/queries';
import * as syncQueries from '../../src/services/sync/download/serverQueries';
import { SYNCED_COLLECTIONS } from '../../src/services/sync/collections';
import { buildSession } from './support/documents.mjs';
import { openProject } from './support/project.mjs';
import {
  clientShapes,
  collectServerShapes,
  executedCallSites,
  ROOT_DIRECTORY,
  SOURCE_DIRECTORIES,
} from './support/queryShapes';
import { seedTeam, writeAndTrigger } from './support/seeding.mjs';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  ...jest.requireActual('./support/queryShapes').clientQueryRecorder,
}));

const EQUALITY_OPERATORS = ['==', 'in'];
const { db, auth, close } = openProject();
let shapes;

async function runServerQueries() {
  const team = await seedTeam(db, { isAthlete: true });
  const uid = team.coachId;
  await renameTeam(db, { ...team, name: 'Cadets' });
  await handleUserUpdate(db, { uid, before: {}, after: { displayName: 'Renamed' } });
  const localDate = toDateAtOffset(Date.now(), 0);
  await writeAndTrigger(db, 'sessions/recent', buildSession(uid, { localDate }));
  await writeAndTrigger(db, 'sessions/record', buildSession(uid));
  await rebuildAthlete(db, uid);
  await seedInsight(db, { athleteId: uid, weekStart: '2025-06-02' });
  await runInsightSchedule(db, Date.now());
  await writeAndTrigger(db, 'sessions/record', null);
  await db.doc('coachNotes/note').set({ athleteId: uid, coachId: uid });
  await deleteAccount(db, auth, uid);
}

async function runClientQueries() {
  for (const watchQuery of Object.values(createQueries(null))) watchQuery({});
  for (const collectionName of SYNCED_COLLECTIONS) {
    syncQueries.buildPageQuery({ collectionName }, null, 1);
    await syncQueries.countUpdatedBetween({ collectionName }, 0, 1);
  }
  await syncQueries.countNotes({}, ['session']);
  await syncQueries.fetchMonth({}, '2025-06');
}

function listQueryCallSites() {
  const paths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true })
      .filter((path) => path.endsWith('.js') && !path.includes('node_modules'))
      .map((path) => join(directory, path)),
  );
  return paths.flatMap((path) =>
    readFileSync(join(ROOT_DIRECTORY, path), 'utf8')
      .split('\n')
      .flatMap((line, index) => (/\b(where|orderBy)\(/.test(line) ? `${path}:${index + 1}` : [])),
  );
}

function formatIndex({ collectionGroup, fields }) {
  const columns = fields.map(({ fieldPath, order }) => `${fieldPath} ${order}`);
  return `${collectionGroup}: ${columns.join(', ')}`;
}

/** Returns the composite index that a query needs, or null if single-field indexes serve it. */
function findRequiredIndex({ collection, clauses }) {
  const isEquality = ({ option }) => EQUALITY_OPERATORS.includes(option);
  const orderings = clauses.filter(({ method }) => method === 'orderBy');
  // An index lists the equality fields, then the sort fields, then any range or summed field.
  const orderedClauses = [...clauses.filter(isEquality), ...orderings, ...clauses];
  const fieldPaths = new Set(orderedClauses.map(({ field }) => field));
  fieldPaths.delete('__name__');
  if (fieldPaths.size <= 1 || clauses.every(isEquality)) return null;

  const fields = [...fieldPaths].map((fieldPath) => {
    const direction = orderings.find(({ field }) => field === fieldPath)?.option;
    return { fieldPath, order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING' };
  });
  return { collectionGroup: collection, fields };
}

beforeAll(async () => {
  await runClientQueries();
  shapes = [...clientShapes, ...(await collectServerShapes(db, runServerQueries))];
});
afterAll(close);

test('this file runs every where() and orderBy() of the app and the functions', () => {
  const callSites = listQueryCallSites();
  expect(callSites).not.toHaveLength(0);
  expect(callSites.filter((callSite) => !executedCallSites.has(callSite))).toEqual([]);
});

test('the declared composite indexes are exactly those that the queries need', () => {
  const requiredIndexes = shapes.map(findRequiredIndex).filter(Boolean);
  expect(new Set(indexes.map(formatIndex))).toEqual(new Set(requiredIndexes.map(formatIndex)));
});

// An index of a field that only increases caps its collection at 500 writes a second.
test.each(RECORD_TYPES)(
  '$collection has no index of a time alone',
  ({ collection, sortFields }) => {
    for (const fieldPath of ['updatedAt', ...sortFields]) {
      expect(fieldOverrides).toContainEqual({
        collectionGroup: collection,
        fieldPath,
        indexes: [],
      });
    }
  },
);

// An exemption does not affect composite indexes.
test.each(fieldOverrides)('no query uses the unindexed $collectionGroup $fieldPath', (override) => {
  const conflictingClauses = shapes
    .filter(({ collection }) => collection === override.collectionGroup)
    .filter((shape) => !findRequiredIndex(shape))
    .flatMap(({ clauses }) => clauses)
    .filter(({ field }) => [field, '*'].includes(override.fieldPath));
  expect(conflictingClauses).toEqual([]);
});
