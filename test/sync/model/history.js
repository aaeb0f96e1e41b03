import { isDeepStrictEqual } from 'node:util';

const toJsonValue = (value) => JSON.parse(JSON.stringify(value));
const hasSameContent = (first, second) =>
  isDeepStrictEqual(toJsonValue(first), toJsonValue(second));

export function isSameRecord(first, second) {
  return first.collection === second.collection && first.id === second.id;
}

/**
 * The model: every change that a store confirmed, and what became of it. A change is
 * { phone, collection, id, content, isValid }, where `content` is null for a delete. It takes effect
 * between its `startTime` and `endTime`, which are logical times.
 */
export function createHistory() {
  const changes = [];

  const listOwnChanges = (phone, record) =>
    changes.filter((change) => change.phone === phone && isSameRecord(change, record));
  const isInOutbox = (change) => ['pending', 'failed'].includes(change.outcome);

  function closeChanges(phone, record, outcome) {
    for (const change of listOwnChanges(phone, record).filter(isInOutbox)) change.outcome = outcome;
  }

  function addChange(change) {
    closeChanges(change.phone, change, 'superseded');
    changes.push({ ...change, outcome: 'pending', startTime: changes.length, endTime: Infinity });
  }

  /** Asserts that the phone's outbox holds exactly its unsynced changes, and notes the outcomes. */
  function observeOutbox(phone) {
    const { outboxItems } = phone.state;
    const listOpenChanges = () =>
      changes.filter((each) => each.phone === phone && isInOutbox(each));
    for (const change of listOpenChanges()) {
      const item = outboxItems.find((candidate) => isSameRecord(candidate, change));
      if (change.outcome === 'failed') expect(item?.syncState).toBe('failed');
      if (item) expect(item.operation === 'save' ? item.record : null).toEqual(change.content);
      change.outcome = item?.syncState ?? 'synced';
      change.failure = item?.failure;
      if (change.outcome === 'pending') continue;
      for (const ownChange of listOwnChanges(phone, change)) {
        ownChange.endTime = Math.min(ownChange.endTime, changes.length);
      }
    }
    expect(outboxItems).toHaveLength(listOpenChanges().length);
  }

  function canFollow(change, earlierChange) {
    if (change.phone === earlierChange.phone) return change.startTime >= earlierChange.startTime;
    return change.endTime > earlierChange.startTime;
  }

  function findViolation(change, serverContent) {
    const recordChanges = changes.filter((other) => isSameRecord(other, change));
    if (change.failure && change.isValid) {
      const hasCause = recordChanges.some(
        (other) => other.phone !== change.phone || !other.content,
      );
      return hasCause ? null : 'failed without a cause';
    }
    if (change.outcome !== 'synced') return null;
    if (!change.isValid) return 'invalid, but left the outbox';
    const isExplained = recordChanges.some(
      (other) => hasSameContent(other.content, serverContent) && canFollow(other, change),
    );
    return isExplained ? null : 'lost';
  }

  /** `documents` holds a { collection, id, content } for each record on the server. */
  function listViolations(documents) {
    const changeViolations = changes.map((change) => {
      const { phone, ...details } = change;
      const serverContent = documents.find((each) => isSameRecord(each, change))?.content ?? null;
      return { violation: findViolation(change, serverContent), serverContent, ...details };
    });
    const unconfirmedDocuments = documents
      .filter(({ content }) => !changes.some((change) => hasSameContent(change.content, content)))
      .map((document) => ({ violation: 'never confirmed', ...document }));
    return [...changeViolations.filter(({ violation }) => violation), ...unconfirmedDocuments];
  }

  return {
    addChange,
    observeOutbox,
    listViolations,
    discardChange: (phone, record) => closeChanges(phone, record, 'discarded'),
    listOutcomes: () => changes.map(({ outcome, failure }) => failure ?? outcome),
  };
}
