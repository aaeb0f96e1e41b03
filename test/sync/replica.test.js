import { createReplica } from '../../src/services/sync/storage/replica';

describe.each(['record', 'tombstone'])('when the %s arrives first', (firstArrival) => {
  test.each([
    { collection: 'checkIns', tombstoneTime: 3, expectedCount: 0 },
    { collection: 'checkIns', tombstoneTime: 2, expectedCount: 0 },
    { collection: 'checkIns', tombstoneTime: 1, expectedCount: 1 },
    { collection: 'insights', tombstoneTime: 1, expectedCount: 1 },
    { collection: 'sessions', tombstoneTime: 1, expectedCount: 0 },
  ])(
    'a tombstone at time $tombstoneTime leaves $expectedCount $collection written at time 2',
    ({ collection, tombstoneTime, expectedCount }) => {
      const replica = createReplica({ uid: 'u', onChange: jest.fn() });
      const tombstone = { id: `u_${collection}_a`, collection, recordId: 'a' };
      const arrivals = [
        [collection, { id: 'a', updatedAt: 2 }],
        ['deletions', { ...tombstone, updatedAt: tombstoneTime }],
      ];
      if (firstArrival === 'tombstone') arrivals.reverse();
      for (const arrival of arrivals) replica.putRecord(...arrival);

      expect(replica.listRecords(collection)).toHaveLength(expectedCount);
    },
  );
});
