import { buildSquadRow, sortSquadRows } from '../../src/domain/squad';

describe('buildSquadRow', () => {
  const TOKYO_PROFILE = {
    utcOffsetMin: 540,
    loadByDate: { '2026-03-02': 400, '2026-03-08': 50 },
    latestCheckIn: { date: '2026-03-08', flag: 'watch' },
  };

  test.each([
    ['2026-03-08T23:59+09:00', { rollingLoad: 450, flag: 'watch' }],
    ['2026-03-09T00:00+09:00', { rollingLoad: 50, flag: 'none' }],
    ['2026-03-15T00:00+09:00', { rollingLoad: 0, flag: 'none' }],
  ])('ages by the date of the athlete: at %s it has %j', (time, expected) => {
    expect(buildSquadRow(TOKYO_PROFILE, Date.parse(time))).toMatchObject(expected);
  });

  test('accepts an athlete with no records', () => {
    const profile = { utcOffsetMin: 0, loadByDate: {}, latestCheckIn: null };
    expect(buildSquadRow(profile, Date.parse('2026-03-08'))).toMatchObject({
      rollingLoad: 0,
      flag: 'none',
    });
  });
});

describe('sortSquadRows', () => {
  const ROWS = [
    {
      displayName: 'Mia',
      beltPoints: 750,
      rollingLoad: 0,
      flag: 'none',
      activeInjuryCount: 0,
      lastSessionDate: null,
    },
    {
      displayName: 'Émile',
      beltPoints: 100,
      rollingLoad: 900,
      flag: 'watch',
      activeInjuryCount: 1,
      lastSessionDate: '2026-03-02',
    },
    {
      displayName: 'aiko',
      beltPoints: 412,
      rollingLoad: 300,
      flag: 'ok',
      activeInjuryCount: 0,
      lastSessionDate: '2026-03-08',
    },
  ];

  function listSortedNames(column, isReversed) {
    return sortSquadRows(ROWS, { column, isReversed }).map((row) => row.displayName);
  }

  test.each([
    ['name', ['aiko', 'Émile', 'Mia']],
    ['belt', ['Mia', 'aiko', 'Émile']],
    ['load', ['Émile', 'aiko', 'Mia']],
    ['flag', ['Émile', 'aiko', 'Mia']],
    ['injury', ['Émile', 'aiko', 'Mia']],
    ['lastSession', ['aiko', 'Émile', 'Mia']],
  ])('sorts by %s', (column, expected) => {
    expect(listSortedNames(column, false)).toEqual(expected);
  });

  test('keeps ties in name order when reversed', () => {
    expect(listSortedNames('injury', true)).toEqual(['aiko', 'Mia', 'Émile']);
  });
});
