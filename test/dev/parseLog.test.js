import { parseLog } from '../../dev/seed/parseLog.mjs';

const TODAY = '2026-03-08';
const HEADER = 'athlete,date,durationMin,rpe';
const EXPECTED_ROW = { athlete: 'Anna', date: '2026-03-02', durationMin: 60, rpe: 7 };

describe('parseLog', () => {
  test.each([
    ['commas', `${HEADER}\nAnna,2026-03-02,60,7\n`],
    ['semicolons', 'athlete;date;durationMin;rpe\nAnna;2026-03-02;60;7'],
    ['a byte order mark and CRLF', `\ufeff${HEADER}\r\nAnna,2026-03-02,60,7\r\n`],
    ['a title and empty rows', `Spring log\n\n${HEADER}\n,,,\nAnna,2026-03-02,60,7\n\n`],
    ['spaces around cells', `${HEADER}\n Anna , 2026-03-02 , 60 , 7 `],
    ['reordered and extra columns', 'RPE,Club,Date,Duration (min),Athlete\n7,x,2026-03-02,60,Anna'],
  ])('reads a file with %s', (_, content) => {
    expect(parseLog(content, TODAY)).toEqual({ rows: [EXPECTED_ROW], refusals: [] });
  });

  test.each([
    [',2026-03-02,60,7', 'athlete ""'],
    ['Anna,02/03/2026,60,7', 'date "02/03/2026"'],
    ['Anna,2026-02-30,60,7', 'date "2026-02-30"'],
    ['Anna,2026-03-09,60,7', 'in the future'],
    ['Anna,2026-03-02,601,7', 'durationMin "601"'],
    ['Anna,2026-03-02,60,0', 'rpe "0"'],
    ['Anna,2026-03-02,60,6.5', 'rpe "6.5"'],
    ['Anna;2026-03-02;60,5;7', 'Expected 4 cells, found 5'],
  ])('refuses %s and names the cause', (line, expectedCause) => {
    expect(parseLog(`${HEADER}\n${line}`, TODAY)).toEqual({
      rows: [],
      refusals: [{ lineNumber: 2, cause: expect.stringContaining(expectedCause) }],
    });
  });

  test('counts empty lines in the line number of a refusal', () => {
    const { refusals } = parseLog(`${HEADER}\r\n\r\n\r\nAnna,2026-03-02,60,0\r\n`, TODAY);
    expect(refusals[0].lineNumber).toBe(4);
  });

  test('keeps the rows after a refused one', () => {
    const { rows } = parseLog(`${HEADER}\nAnna\nAnna,2026-03-02,60,7`, TODAY);
    expect(rows).toEqual([EXPECTED_ROW]);
  });

  test('names the required columns when there is no header', () => {
    expect(() => parseLog('Anna,2026-03-02,60,7', TODAY)).toThrow(
      'athlete, date, durationMin, rpe',
    );
  });
});
