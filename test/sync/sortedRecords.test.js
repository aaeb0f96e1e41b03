import * as fc from 'fast-check';
import { mergeSortedRecords } from '../../src/services/sync/sortedRecords';

const RECORDS = [
  { id: 'b', date: '2026-03-02' },
  { id: 'a', date: '2026-03-01' },
];

const mergeChanges = (records, changes) =>
  mergeSortedRecords('checkIns', records, new Map(changes));

test('a sequence of merges equals a full sort', () => {
  const change = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
    date: fc.constantFrom('2026-03-01', '2026-03-02', '2026-04-01', null),
  });
  const property = fc.property(fc.array(fc.array(change)), (batches) => {
    const toEntries = (batch) => batch.map((record) => [record.id, record.date ? record : null]);
    const expected = [...new Map(toEntries(batches.flat())).values()]
      .filter(Boolean)
      .sort((first, second) => (second.date + second.id).localeCompare(first.date + first.id));
    expect(batches.map(toEntries).reduce(mergeChanges, [])).toEqual(expected);
  });
  fc.assert(property, { seed: 1 });
});

test('the array keeps its identity when no content changed', () => {
  const changes = Object.entries({ a: { ...RECORDS[1] }, unknown: null });
  expect(mergeChanges(RECORDS, changes)).toBe(RECORDS);
});

test('a record keeps its identity when another one changes', () => {
  const merged = mergeChanges(RECORDS, [['a', { id: 'a', date: '2026-03-03' }]]);
  expect(merged[1]).toBe(RECORDS[0]);
});
