// The model: every field change that a store has confirmed. Each has a value that no other change
// of its field has, so a value on a screen or on the server identifies its change.
// `values` is { [field]: value } for the tracked fields of a record, or null if there is no record.

export function isSameRecord(first, second) {
  return first.collection === second.collection && first.id === second.id;
}

function findOutboxItem(change) {
  return change.phone.state.outboxItems.find((item) => isSameRecord(item, change));
}

function isPresentIn({ field, value, viewedValues }, values) {
  if (field) return values?.[field] === value;
  // A check-in can be created again, so a delete holds while none of the values that it saw remains.
  return Object.entries(viewedValues).every(([name, viewed]) => values?.[name] !== viewed);
}

function isEdit({ field, viewedValues }) {
  return Boolean(field && viewedValues);
}

export function createHistory() {
  // Each is { phone, collection, id, field, value, viewedValues }. A delete has no `field`.
  const changes = [];
  const listChanges = (record) => changes.filter((change) => isSameRecord(change, record));

  function markReplaced(record, viewedValues, fields) {
    for (const change of listChanges(record)) {
      const wasInView =
        fields.includes(change.field) && viewedValues?.[change.field] === change.value;
      if (wasInView) change.outcome ??= 'replacedInView';
    }
  }

  /** Records that `phone`, showing `viewedValues`, saved `values` of `record`, or null to delete it. */
  function addChange(phone, { collection, id }, { viewedValues, values }) {
    const change = { phone, collection, id, viewedValues };
    const fields = Object.keys(values ?? viewedValues).filter(
      (field) => values?.[field] !== viewedValues?.[field],
    );
    markReplaced(change, viewedValues, fields);
    if (values)
      changes.push(...fields.map((field) => ({ ...change, field, value: values[field] })));
    else changes.push(change);
  }

  /** Records the undo of an imported `record`: a delete that gives way to any edit. */
  function addUndo(phone, record, viewedValues) {
    addChange(phone, record, { viewedValues, values: null });
    changes.at(-1).isUndo = true;
  }

  /** Records that the athlete gave up those of the phone's `localValues` that `keptValues` lacks. */
  function withdrawChanges(phone, record, { localValues, keptValues }) {
    for (const change of listChanges(record).filter((candidate) => candidate.phone === phone)) {
      const isWithdrawn = isPresentIn(change, localValues) && !isPresentIn(change, keptValues);
      if (isWithdrawn) change.outcome ??= 'withdrawn';
    }
  }

  /** Returns `change`, the change whose value it had in view, and so on. */
  function listAncestry(change) {
    const parent = listChanges(change).find((other) => isPresentIn(other, change.viewedValues));
    return parent ? [change, ...listAncestry(parent)] : [change];
  }

  // A setting never asks, so it may lose to one that the other phone changed concurrently.
  function isOutrankedSetting(change, serverValues) {
    const winner = listChanges(change).find((other) => isPresentIn(other, serverValues));
    if (change.collection !== 'users' || !winner || winner.outcome) return false;
    const ancestry = listAncestry(change);
    return listAncestry(winner).some(
      (other) => other.phone !== change.phone && !ancestry.includes(other),
    );
  }

  function getOutcome(change, serverValues) {
    if (isPresentIn(change, serverValues)) return 'onServer';
    if (change.outcome) return change.outcome;
    if (change.isUndo && listChanges(change).some(isEdit)) return 'keptByUndo';
    if (isOutrankedSetting(change, serverValues)) return 'outrankedSetting';
    return findOutboxItem(change)?.failure ? 'shown' : 'lost';
  }

  /** `documents` has a { collection, id, values } for each record on the server. */
  function listOutcomes(documents) {
    return changes.map((change) => {
      const { phone, ...details } = change;
      const serverValues = documents.find((document) => isSameRecord(document, change))?.values;
      return { ...details, serverValues, outcome: getOutcome(change, serverValues) };
    });
  }

  function listUnconfirmedDocuments(documents) {
    const isConfirmed = (document, field) =>
      listChanges(document).some(
        (change) => change.field === field && isPresentIn(change, document.values),
      );
    return documents.filter(
      (document) => !Object.keys(document.values).every((field) => isConfirmed(document, field)),
    );
  }

  return {
    addChange,
    addUndo,
    withdrawChanges,
    listOutcomes,
    listUnconfirmedDocuments,
    hasChangeByOtherPhone: (phone, record) =>
      listChanges(record).some((change) => change.phone !== phone),
  };
}
