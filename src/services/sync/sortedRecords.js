import isDeepEqual from 'fast-deep-equal';
import { compareNewestFirst } from './collections';

/**
 * Merges `changes`, a Map of id to record (null to remove it), into the sorted `records` without
 * sorting them again. The array and each record keep their identity unless they changed.
 */
export function mergeSortedRecords(collection, records, changes) {
  if (changes.size === 0) return records;
  const compareRecords = (record, otherRecord) =>
    compareNewestFirst(collection, record, otherRecord);
  const insertions = [...changes.values()].filter(Boolean).sort(compareRecords);
  const merged = [];
  let insertionIndex = 0;

  for (const record of records) {
    while (
      insertionIndex < insertions.length &&
      compareRecords(insertions[insertionIndex], record) <= 0
    ) {
      const insertion = insertions[insertionIndex];
      merged.push(isDeepEqual(insertion, record) ? record : insertion);
      insertionIndex += 1;
    }
    if (!changes.has(record.id)) merged.push(record);
  }

  const result = merged.concat(insertions.slice(insertionIndex));
  const isUnchanged =
    result.length === records.length && result.every((record, index) => record === records[index]);
  return isUnchanged ? records : result;
}
