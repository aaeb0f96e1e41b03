import { mapCollections, SYNCED_COLLECTIONS } from '../collections';
import { listEntryRecords, MONTH_FORMAT } from './cacheFormat';
import { getCacheMonthName } from './storageKeys';

// Android cannot read a row over 2 MB, and the largest record is about 13 kB of JSON.
const MAX_RECORDS_PER_PART = 150;

function listPartNames(month, partCount) {
  return Array.from({ length: partCount }, (_, partIndex) => getCacheMonthName(month, partIndex));
}

function splitEntry(entry) {
  const items = SYNCED_COLLECTIONS.flatMap((collection) =>
    entry[collection].map((record) => ({ collection, record })),
  );
  const partCount = Math.ceil(items.length / MAX_RECORDS_PER_PART);
  if (partCount <= 1) return [entry];

  const header = { isPartial: entry.isPartial, partCount, writeId: Math.random() };
  const parts = Array.from({ length: partCount }, () => ({
    ...header,
    ...mapCollections(SYNCED_COLLECTIONS, () => []),
  }));
  items.forEach(({ collection, record }, index) =>
    parts[index % partCount][collection].push(record),
  );
  return parts;
}

/** Parts of different writes can lack a record, so they make a partial month. */
function joinParts(parts) {
  const [{ isPartial, writeId }] = parts;
  const listRecords = (collection) =>
    parts.filter(Boolean).flatMap((part) => listEntryRecords(part, collection));
  return {
    ...mapCollections(SYNCED_COLLECTIONS, listRecords),
    isPartial: isPartial || parts.some((part) => part?.writeId !== writeId),
  };
}

/** Stores each cache month in as many rows as its size needs. Call the methods in `runExclusive`. */
export function createMonthStorage(accountStorage) {
  const partCountsByMonth = new Map();

  /** Resolves to the entry of `month`, or to null if its first part cannot be read. */
  async function readMonth(month) {
    const [firstPart] = await accountStorage.readValues(MONTH_FORMAT, [getCacheMonthName(month)]);
    if (!firstPart) return null;
    const { partCount = 1 } = firstPart;
    partCountsByMonth.set(month, partCount);
    const otherNames = listPartNames(month, partCount).slice(1);
    return joinParts([firstPart, ...(await accountStorage.readValues(MONTH_FORMAT, otherNames))]);
  }

  /** `entries` holds [month, entry] pairs. */
  async function writeMonths(entries) {
    const months = entries.map(([month, entry]) => ({ month, parts: splitEntry(entry) }));
    const rows = months.flatMap(({ month, parts }) =>
      parts.map((part, partIndex) => [getCacheMonthName(month, partIndex), part]),
    );
    const obsoleteNames = months.flatMap(({ month, parts }) =>
      listPartNames(month, partCountsByMonth.get(month) ?? 0).slice(parts.length),
    );
    await accountStorage.writeValues(MONTH_FORMAT, rows);
    await accountStorage.removeValues(obsoleteNames);
    for (const { month, parts } of months) partCountsByMonth.set(month, parts.length);
  }

  return { readMonths: (months) => Promise.all(months.map(readMonth)), writeMonths };
}
