import { planImport } from '../../dev/seed/planImport.mjs';
import { buildStart } from '../../dev/seed/records.mjs';

const WEDNESDAY_NOON = new Date(2026, 2, 4, 12, 0).getTime();

function planRows(partialRows, { now = WEDNESDAY_NOON, logName = 'club' } = {}) {
  const defaults = { athlete: 'Anna', date: '2021-06-02', durationMin: 60, rpe: 5 };
  return planImport({ logName, rows: partialRows.map((row) => ({ ...defaults, ...row })), now });
}

function listDates({ athletes }) {
  return athletes.flatMap(({ sessions }) => sessions.map((session) => session.localDate));
}

describe('planImport', () => {
  test.each([
    ['Monday', '2021-05-31', '2026-03-02'],
    ['Wednesday', '2021-06-02', '2026-03-04'],
    ['Thursday', '2021-06-03', '2026-02-26'],
  ])('on a Wednesday, moves a log that ends on a %s to the latest one', (_, date, expectedDate) => {
    expect(listDates(planRows([{ date }]))).toEqual([expectedDate]);
  });

  test('moves every athlete by the same number of weeks', () => {
    const plan = planRows([{ date: '2021-06-02' }, { athlete: 'Ben', date: '2021-05-19' }]);
    expect(listDates(plan)).toEqual(['2026-03-04', '2026-02-18']);
  });

  test('starts no session in the future just after midnight', () => {
    const now = new Date(2026, 2, 4, 0, 5).getTime();
    const [{ sessions }] = planRows([{}, {}, {}], { now }).athletes;
    const startInstants = sessions.map((session) => buildStart(session).startedAt);
    expect(Math.max(...startInstants)).toBeLessThanOrEqual(now);
  });

  test('schedules the identical rows of a day back to back', () => {
    const [{ sessions }] = planRows([{ date: '2021-05-31' }, { date: '2021-05-31' }]).athletes;
    expect(sessions.map((session) => session.time)).toEqual(['18:00', '19:00']);
  });

  test('gives distinct ASCII uids to names that differ only in other characters', () => {
    const names = ['山田', '田中', 'Zoë', 'Zoé'];
    const uids = planRows(names.map((athlete) => ({ athlete }))).athletes.map(({ uid }) => uid);
    expect(uids).toEqual(names.map(() => expect.stringMatching(/^[a-z0-9.-]+$/)));
  });

  test('gives the same name a different uid in another log', () => {
    expect(planRows([{}], { logName: 'spring' }).athletes[0].uid).toBe('anna.spring');
    expect(planRows([{}], { logName: 'autumn' }).athletes[0].uid).toBe('anna.autumn');
  });
});
