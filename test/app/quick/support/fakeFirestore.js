// An in-memory double of the part of firebase/firestore that the app calls. It has no rules and no
// triggers; test/sync runs the same code against the emulator.
class Timestamp {
  constructor(seconds, nanoseconds) {
    Object.assign(this, { seconds, nanoseconds });
  }

  static fromMillis(instant) {
    return new Timestamp(Math.floor(instant / 1000), (instant % 1000) * 1e6);
  }

  toMillis() {
    return this.seconds * 1000 + this.nanoseconds / 1e6;
  }

  valueOf() {
    return this.toMillis();
  }
}

const DOCUMENT_ID = '__name__';
const OPERATORS = {
  '==': (first, second) => first === second,
  '<': (first, second) => first < second,
  '<=': (first, second) => first <= second,
  '>=': (first, second) => first >= second,
  in: (value, options) => options.includes(value),
};
const metadata = { fromCache: false };

const documentsByPath = new Map();
const listeners = new Set();
let generatedIdCount = 0;
let connectionState = 'open';
let areWritesRefused = false;

function createSnapshot(path) {
  const [collection, id] = path.split('/');
  const fields = documentsByPath.get(path);
  return {
    id,
    metadata,
    ref: { parent: { id: collection } },
    exists: () => fields !== undefined,
    data: () => fields,
    get: (field) => (field === DOCUMENT_ID ? id : fields?.[field]),
  };
}

/** Returns a positive number if `snapshot` comes after the cursor `values`, in the order `orders`. */
function compareToCursor(snapshot, values, orders) {
  const signs = values.map((value, index) => {
    const { field, sign } = orders[index];
    return sign * ((snapshot.get(field) > value) - (snapshot.get(field) < value));
  });
  return signs.find((sign) => sign !== 0) ?? 0;
}

function runQuery({ collection, constraints }) {
  const listConstraints = (type) => constraints.filter((constraint) => constraint.type === type);
  const orders = listConstraints('orderBy');
  const toCursor = (snapshot) => orders.map(({ field }) => snapshot.get(field));
  const isSelected = (snapshot) =>
    snapshot.ref.parent.id === collection &&
    listConstraints('where').every(({ isMatch }) => isMatch(snapshot)) &&
    listConstraints('startAfter').every(
      ({ values }) => compareToCursor(snapshot, values, orders) > 0,
    );
  const docs = [...documentsByPath.keys()]
    .map(createSnapshot)
    .filter(isSelected)
    .sort((first, second) => compareToCursor(first, toCursor(second), orders))
    .slice(0, listConstraints('limit')[0]?.count);
  return { docs, metadata, docChanges: () => docs.map((doc) => ({ doc })) };
}

function readTarget(target) {
  return target.path ? createSnapshot(target.path) : runQuery(target);
}

async function requestTarget(target) {
  if (connectionState === 'dead') return new Promise(() => {});
  if (connectionState === 'refused') {
    throw Object.assign(new Error('The connection was refused.'), { code: 'unavailable' });
  }
  return readTarget(target);
}

function notifyListeners() {
  listeners.forEach((listener) => listener());
}

/** Merges `fields` into the document at `path`. Null deletes it. */
function writeDocument(path, fields) {
  if (fields === null) {
    documentsByPath.delete(path);
    return;
  }
  const entries = Object.entries({ ...documentsByPath.get(path), ...fields }).map(
    ([field, value]) => [
      field,
      value instanceof Date ? Timestamp.fromMillis(value.getTime()) : value,
    ],
  );
  documentsByPath.set(path, Object.fromEntries(entries));
}

export const library = {
  Timestamp,
  serverTimestamp: () => new Date(),
  documentId: () => DOCUMENT_ID,
  collection: (_db, collection) => ({ collection, constraints: [] }),
  doc: (parent, collection = parent.collection, id = `generated${generatedIdCount++}`) => ({
    id,
    path: `${collection}/${id}`,
  }),
  query: (base, ...constraints) => ({
    ...base,
    constraints: [...base.constraints, ...constraints],
  }),
  where: (field, operator, value) => ({
    type: 'where',
    isMatch: (snapshot) => OPERATORS[operator](snapshot.get(field), value),
  }),
  orderBy: (field, direction) => ({ type: 'orderBy', field, sign: direction === 'desc' ? -1 : 1 }),
  limit: (count) => ({ type: 'limit', count }),
  startAfter: (...values) => ({ type: 'startAfter', values }),
  getDocsFromServer: requestTarget,
  async getCountFromServer(query) {
    const { docs } = await requestTarget(query);
    return { data: () => ({ count: docs.length }) };
  },
  onSnapshot(target, _options, onNext) {
    async function emitSnapshot() {
      await Promise.resolve();
      if (listeners.has(emitSnapshot) && connectionState === 'open') onNext(readTarget(target));
    }
    listeners.add(emitSnapshot);
    emitSnapshot();
    return () => listeners.delete(emitSnapshot);
  },
  async runTransaction(_db, updateDocuments) {
    const writes = [];
    function addWrite({ path }, fields = null) {
      writes.push({ path, fields });
      return transaction;
    }
    const transaction = { get: requestTarget, set: addWrite, update: addWrite, delete: addWrite };
    const result = await updateDocuments(transaction);
    if (areWritesRefused && writes.length > 0) {
      throw Object.assign(new Error('The write was refused.'), { code: 'permission-denied' });
    }
    writes.forEach(({ path, fields }) => writeDocument(path, fields));
    notifyListeners();
    return result;
  },
  disableNetwork: jest.fn(async () => {}),
  enableNetwork: jest.fn(async () => notifyListeners()),
};

/** The server's side of the double. */
export const server = {
  reset: () => documentsByPath.clear(),
  /** `state` is 'open', 'refused', or 'dead', in which a request never gets a response. */
  setConnectionState(state) {
    connectionState = state;
  },
  setWritesRefused(isRefused) {
    areWritesRefused = isRefused;
  },
  /** `fieldsByPath` holds the fields to merge into each document, or null to delete it. */
  writeDocuments(fieldsByPath) {
    for (const [path, fields] of Object.entries(fieldsByPath)) {
      writeDocument(path, fields && { ...fields, updatedAt: new Date() });
    }
    notifyListeners();
  },
  getDocument: (path) => documentsByPath.get(path),
  listDocuments: (collection) =>
    runQuery({ collection, constraints: [] }).docs.map((snapshot) => snapshot.data()),
};
