import * as fc from 'fast-check';
import Papa from 'papaparse';
import { applyRecordDefaults } from '../../functions/domain/records/recordTypes';
import { formatCsvExport } from '../../src/domain/dataExport/csvExport';
import { escapeFormula, unescapeFormula } from '../../src/domain/dataExport/formulaEscaping';
import { createUntimedStart } from '../../src/domain/sessionTime';
import { assertProperty } from './support/properties';
import { createCheckIn, createCompetition, createInjury, createSession } from './support/records';

const DATE = '2026-03-04';

function exportRecords(collection, records, options) {
  const completeRecords = records.map((record) => applyRecordDefaults(collection, record));
  return formatCsvExport(collection, completeRecords, options);
}

function parseRows(text) {
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

function exportRows(collection, records) {
  return parseRows(exportRecords(collection, records));
}

describe('a CSV export', () => {
  test('has a byte order mark, CRLF line ends and the oldest record first', () => {
    const checkIns = [createCheckIn(DATE, { weightKg: 63.4 }), createCheckIn('2026-03-03')];
    expect(exportRecords('checkIns', checkIns).split('\r\n')).toEqual([
      '\uFEFFDate,Sleep (1-5),Energy (1-5),Soreness (1-5),Mood (1-5),Stress (1-5),Body weight (kg)',
      '2026-03-03,3,3,3,3,3,',
      '2026-03-04,3,3,3,3,3,63.4',
      '',
    ]);
  });

  test('uses semicolons in a region with a decimal comma', () => {
    const checkIns = [createCheckIn(DATE, { weightKg: 63.4 })];
    expect(exportRecords('checkIns', checkIns, { hasDecimalComma: true })).toContain(
      '2026-03-04;3;3;3;3;3;"63,4"',
    );
  });

  test('has a session in the words of its sport, at its own clock time', () => {
    const fields = { sport: 'bjj', extraTypes: ['uchikomi'], utcOffsetMin: -210, load: 300 };
    expect(exportRows('sessions', [createSession(DATE, fields)])).toMatchObject([
      {
        Date: DATE,
        'Start time': '14:30:00',
        Sport: 'BJJ',
        Type: 'Rolling, Drilling',
        'Load (AU)': '300',
        'UTC offset': 'UTC-03:30',
      },
    ]);
  });

  test('marks an estimated RPE, and leaves an unknown clock time empty', () => {
    const session = createSession(DATE, { ...createUntimedStart(DATE), isRpeEstimated: true });
    expect(exportRows('sessions', [session])).toMatchObject([
      { 'Start time': '', 'RPE estimated': 'Yes' },
    ]);
  });

  test('has the labels of an injury', () => {
    const injury = createInjury(DATE, { bodyPart: 'lowerLeg', side: 'left', availability: 'off' });
    expect(exportRows('injuries', [injury])).toMatchObject([
      { 'Body part': 'Lower leg', Side: 'Left', 'Can train': 'Off the mat', 'Healed on': '' },
    ]);
  });

  test('tells no bouts from unknown bouts', () => {
    const competition = createCompetition(DATE, { wins: 0, losses: null, placing: 'dnp' });
    expect(exportRows('competitions', [competition])).toMatchObject([
      { 'Bouts won': '0', 'Bouts lost': '', Placing: 'Did not place' },
    ]);
  });
});

describe('text in a CSV export', () => {
  function exportText(text) {
    const competition = createCompetition(DATE, { name: text, weightClass: text, notes: text });
    const [row] = parseRows(formatCsvExport('competitions', [competition]));
    return [row.Event, row['Weight class'], row.Notes];
  }

  test.each([
    '=1+1',
    '-73',
    '+100',
    '@SUM(A1)',
    '\t=1',
    ' =1',
    '=1\n+1',
    '＝1',
    "'=1",
    '3-1',
    '007',
  ])('gets an apostrophe before %j', (text) => {
    expect(exportText(text)).toEqual(Array(3).fill(`'${text}`));
  });

  test.each(['73', "'twas close", 'a, "b"; c', 'one\n=two', '背負投 🥋'])('keeps %j', (text) => {
    expect(exportText(text)).toEqual(Array(3).fill(text));
  });

  test('is restored by unescapeFormula', () => {
    assertProperty(fc.string({ unit: fc.constantFrom(..."'=-01 \ta"), maxLength: 5 }), (text) => {
      expect(unescapeFormula(escapeFormula(text))).toBe(text);
    });
  });
});
