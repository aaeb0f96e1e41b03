// Records the queries that the code builds. A shape is { collection, clauses }, and a clause is
// { method: 'where' | 'orderBy' | 'sum', field, option }, where `option` is an operator or direction.
import { join, relative } from 'node:path';
import { AggregateField, Query } from 'firebase-admin/firestore';
import { collectSnapshots, observeMethod } from './observeReads.mjs';

export const ROOT_DIRECTORY = join(__dirname, '../../..');
export const SOURCE_DIRECTORIES = ['functions', 'src'];

/** Holds 'path:line' of every where() and orderBy() call in the source that has run. */
export const executedCallSites = new Set();
export const clientShapes = [];

function createClause(method, [field, option]) {
  const callSite = [...new Error().stack.matchAll(/(?:\(|at )(\/.+:\d+):\d+/g)]
    .map(([, location]) => relative(ROOT_DIRECTORY, location))
    .find((location) => SOURCE_DIRECTORIES.includes(location.split('/')[0]));
  executedCallSites.add(callSite);
  return { method, field: String(field), option };
}

/** Returns the shapes of the Admin SDK queries and aggregations that `task()` runs. */
export async function collectServerShapes(db, task) {
  const shapes = new WeakMap();
  const sumClauses = new WeakMap();

  function observeQueryMethod(method, getClauses) {
    observeMethod(Query.prototype, method, (result, parent, args) => {
      const { collection, clauses } = shapes.get(parent) ?? { collection: parent.id, clauses: [] };
      shapes.set(result, { collection, clauses: [...clauses, ...getClauses(args)] });
    });
  }

  for (const method of ['where', 'orderBy']) {
    observeQueryMethod(method, (args) => [createClause(method, args)]);
  }
  for (const method of ['limit', 'select', 'startAfter']) observeQueryMethod(method, () => []);
  observeMethod(AggregateField, 'sum', (result, _, args) =>
    sumClauses.set(result, createClause('sum', args)),
  );
  observeQueryMethod('aggregate', ([fields]) =>
    Object.values(fields).flatMap((field) => sumClauses.get(field) ?? []),
  );

  const snapshots = await collectSnapshots(db, task);
  return snapshots.filter(({ query }) => query).map(({ query }) => shapes.get(query));
}

/** Replaces the query builders of 'firebase/firestore', adding each query to `clientShapes`. */
export const clientQueryRecorder = {
  collection: (_, collection) => ({ collection, clauses: [] }),
  where: (...args) => createClause('where', args),
  orderBy: (...args) => createClause('orderBy', args),
  documentId: () => '__name__',
  query({ collection, clauses }, ...constraints) {
    const shape = {
      collection,
      clauses: [...clauses, ...constraints.filter(({ method }) => method)],
    };
    clientShapes.push(shape);
    return shape;
  },
  doc: jest.fn(),
  onSnapshot: jest.fn(),
  getCountFromServer: async () => ({ data: () => ({ count: 0 }) }),
  getDocsFromServer: async () => ({ docs: [] }),
};
