import { Firestore, Query, Transaction } from 'firebase-admin/firestore';

const INDEX_ENTRIES_PER_READ = 1000;

// DocumentReference.get calls Firestore.getAll. firebase-admin does not export AggregateQuery.
function listReadMethods(db) {
  return [
    [Firestore.prototype, 'getAll'],
    [Query.prototype, 'get'],
    [Object.getPrototypeOf(db.collection('sessions').count()), 'get'],
    [Transaction.prototype, 'get'],
    [Transaction.prototype, 'getAll'],
  ];
}

/** Calls `onCall(result, receiver, args)` after each call of a method. Returns the undo function. */
export function observeMethod(target, methodName, onCall) {
  const method = target[methodName];
  target[methodName] = function callAndObserve(...args) {
    const result = method.apply(this, args);
    onCall(result, this, args);
    return result;
  };
  return () => Object.assign(target, { [methodName]: method });
}

/** Returns every snapshot that the Admin SDK reads in this process while `task()` runs. */
export async function collectSnapshots(db, task) {
  const reads = [];
  const undoFunctions = listReadMethods(db).map(([target, methodName]) =>
    observeMethod(target, methodName, (read) => reads.push(read)),
  );
  try {
    await task();
  } finally {
    for (const undoObservation of undoFunctions) undoObservation();
  }
  return (await Promise.all(reads)).flat();
}

async function countSnapshotReads({ query, size }) {
  if (!query) return 1;
  if (query instanceof Query) return Math.max(1, size);
  const { count } = (await query.query.count().get()).data();
  return Math.max(1, Math.ceil(count / INDEX_ENTRIES_PER_READ));
}

/**
 * Returns the reads that Firestore bills for `task()`: one for each document, one for each 1,000
 * index entries of an aggregation, and at least one for each query.
 */
export async function countBilledReads(db, task) {
  let readCount = 0;
  for (const snapshot of await collectSnapshots(db, task)) {
    readCount += await countSnapshotReads(snapshot);
  }
  return readCount;
}
