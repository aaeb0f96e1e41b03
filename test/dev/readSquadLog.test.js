import { readSquadLog } from '../../dev/seed/readSquadLog.mjs';

const HEADER = 'athlete,date,durationMin,rpe';

function readText(text) {
  return readSquadLog(new TextEncoder().encode(text), {
    today: '2026-03-08',
    defaultAthlete: 'Kim',
  });
}

describe('readSquadLog', () => {
  test('reads every athlete of the documented file', () => {
    expect(readText(`${HEADER}\nAnna Berg,2026-03-02,60,7\nBen,2026-03-03,45,4\n`)).toEqual({
      rows: [
        { athlete: 'Anna Berg', date: '2026-03-02', durationMin: 60, rpe: 7 },
        { athlete: 'Ben', date: '2026-03-03', durationMin: 45, rpe: 4 },
      ],
      refusals: [],
    });
  });

  test('ignores the columns that it does not load', () => {
    const { rows } = readText(
      `Type,Distance,${HEADER}\nRun,far,Anna,2026-03-02,60,7\nX,,Anna,2026-03-03,60,7`,
    );
    expect(rows).toHaveLength(2);
  });

  test('gives a log with no athlete column to the default athlete', () => {
    expect(readText('Date,Mins,RPE\n2 March 2026,60.0,7').rows[0].athlete).toBe('Kim');
  });

  test("loads more sessions than one athlete's import may have", () => {
    const { rows } = readText(HEADER + '\nAnna,2026-03-02,60,7'.repeat(10_001));
    expect(rows).toHaveLength(10_001);
  });

  test.each([
    [',2026-03-02,60,7', 'it has no athlete'],
    ['Anna,2026-03-02,60,', 'it has no RPE'],
    ['Anna,2026-03-09,60,7', 'the date is "2026-03-09", which is in the future'],
  ])('refuses %s and names the cause', (line, cause) => {
    const { refusals } = readText(`${HEADER}\n${line}\nBen,2026-03-02,60,7`);
    expect(refusals).toEqual([{ rowNumber: 2, cause }]);
  });

  test('stops with the question that an ambiguous file raises', () => {
    expect(() => readText(`${HEADER}\nAnna,02/03/2026,60,7`)).toThrow('day first or month first?');
  });

  test('names the required columns when there is no header', () => {
    expect(() => readText('Anna,2026-03-02,60,7')).toThrow('athlete, date, durationMin, rpe');
  });
});
