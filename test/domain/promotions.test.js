import { computeRank, findPromotion } from '../../src/domain/promotions';
import { describePromotion } from '../../src/utils/beltText';

function createRank(minutes, { startingBelt = 'white', isFromServerTotals = false } = {}) {
  const totals = { minutes, competitionCount: 0, medalCount: 0 };
  return { ...computeRank(startingBelt, totals), startingBelt, isFromServerTotals };
}

/** Returns the promotion that is pending after a phone has seen each of `ranks`. */
function observeRanks(...ranks) {
  return ranks.reduce(
    (promotion, rank, index) =>
      findPromotion({ lastRank: ranks[index - 1] ?? null, rank, promotion }),
    null,
  );
}

describe('findPromotion', () => {
  test('announces a higher belt', () => {
    expect(observeRanks(createRank(950), createRank(1010))).toEqual({
      belt: 'yellow',
      milestoneHours: null,
      isAcknowledged: false,
    });
  });

  test('announces a milestone without a belt', () => {
    const promotion = observeRanks(createRank(5990), createRank(6000));
    expect(promotion).toMatchObject({ belt: null, milestoneHours: 100 });
  });

  test('merges several rises into one announcement of the highest', () => {
    const ranks = [0, 3000, 12_000, 40_000].map((minutes) => createRank(minutes));
    expect(observeRanks(...ranks)).toMatchObject({ belt: 'black', milestoneHours: 500 });
  });

  test('announces nothing for the first rank that a phone sees', () => {
    expect(observeRanks(createRank(40_000))).toBeNull();
  });

  test('announces nothing if the downloaded history exceeds the server totals', () => {
    expect(observeRanks(createRank(0, { isFromServerTotals: true }), createRank(9000))).toBeNull();
  });

  test('keeps a promotion that was earned during the download', () => {
    const ranks = [950, 1010].map((minutes) => createRank(minutes, { isFromServerTotals: true }));
    expect(observeRanks(...ranks, createRank(1010))).toMatchObject({ belt: 'yellow' });
  });

  test('announces nothing for a corrected starting belt', () => {
    expect(observeRanks(createRank(950), createRank(950, { startingBelt: 'brown' }))).toBeNull();
  });

  test('withdraws a pending promotion at a demotion', () => {
    expect(observeRanks(createRank(950), createRank(1010), createRank(950))).toBeNull();
  });

  test('announces a belt that is earned again after a demotion', () => {
    const promotion = observeRanks(createRank(1010), createRank(950), createRank(1010));
    expect(promotion).toMatchObject({ belt: 'yellow' });
  });

  test('does not repeat an acknowledged belt with a later milestone', () => {
    const promotion = { belt: 'blue', milestoneHours: null, isAcknowledged: true };
    const result = findPromotion({ lastRank: createRank(5000), rank: createRank(6000), promotion });
    expect(result.belt).toBeNull();
  });

  test('keeps a promotion that 1.0.0 stored unacknowledged', () => {
    const promotion = { belt: 'yellow', recordId: 'session', isAcknowledged: false };
    expect(findPromotion({ lastRank: null, rank: createRank(1010), promotion }).belt).toBe(
      'yellow',
    );
  });
});

describe('describePromotion', () => {
  test('names the training belt, and the grade beside it', () => {
    expect(describePromotion({ belt: 'black', milestoneHours: null }, '1st kyu')).toEqual({
      title: 'Black training belt earned',
      message: expect.stringContaining('Your grade is still 1st kyu.'),
    });
  });

  test('names a milestone that came with the belt', () => {
    const { message } = describePromotion({ belt: 'black', milestoneHours: 1000 }, '');
    expect(message).toContain('1,000 points and 1,000 hours of training');
  });
});
