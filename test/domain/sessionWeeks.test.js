import { groupLatestWeeks } from '../../src/domain/sessionWeeks';

const DATES = ['2026-03-04', '2026-03-02', '2026-03-01', '2026-02-23', '2026-02-10', '2026-02-03'];
const SESSIONS = DATES.map((localDate) => ({ localDate }));

describe('groupLatestWeeks', () => {
  test('completes the week in which it reaches the session count', () => {
    expect(groupLatestWeeks(SESSIONS, { minSessionCount: 3 })).toEqual({
      weeks: [
        { monday: '2026-03-02', sessions: SESSIONS.slice(0, 2) },
        { monday: '2026-02-23', sessions: SESSIONS.slice(2, 4) },
      ],
      hasMore: true,
    });
  });

  test('has no more when no later session matches', () => {
    const isMatch = ({ localDate }) => localDate === '2026-03-01';
    expect(groupLatestWeeks(SESSIONS, { minSessionCount: 1, isMatch })).toEqual({
      weeks: [{ monday: '2026-02-23', sessions: [SESSIONS[2]] }],
      hasMore: false,
    });
  });

  test('tests no session after the first match of the next page', () => {
    const isMatch = jest.fn(() => true);
    groupLatestWeeks(SESSIONS, { minSessionCount: 2, isMatch });
    expect(isMatch).toHaveBeenCalledTimes(3);
  });
});
