import { LEAVE_OUT } from '../../../src/domain/trainingLog/answers';
import { decodeFile } from '../../../src/domain/trainingLog/decodeFile';
import { MAX_FILE_BYTES } from '../../../src/domain/trainingLog/limits';
import { parseTrainingLog } from '../../../src/domain/trainingLog/parseTrainingLog';
import { listQuestionIds, listValues, parseLines, TODAY } from './support';

const HEADER = 'Date,Session,Mins,RPE,Notes';
const LINE = '2025-05-14,Judo,90,7,Grips';

describe('layout', () => {
  test.each([
    ['semicolons', [HEADER, LINE].map((line) => line.replaceAll(',', ';'))],
    ['tabs', [HEADER, LINE].map((line) => line.replaceAll(',', '\t'))],
    ['a separator line', ['sep=;', ...[HEADER, LINE].map((line) => line.replaceAll(',', ';'))]],
    ['a byte order mark and mixed line ends', [`\ufeff${HEADER}\r`, LINE, '']],
    ['old Mac line ends', [`${HEADER}\r${LINE}\r`]],
    ['a title and export details', ['My log, season 3', 'Date,2025-06-01', '', HEADER, LINE]],
    [
      'spaces before quoted cells',
      ['Date, Session, Mins, RPE, Notes', '"May 14, 2025", "Judo", 90, 7, Grips'],
    ],
    [
      'other columns, in another order and case',
      ['NOTES,coach,rpe,DURATIONMIN,date', 'Grips,Elena,7,90,2025-05-14'],
    ],
    [
      'a dated start and end',
      ['Beginn,Ende,RPE,Notiz', '14.05.2025 18:00,14.05.2025 19:30,7,Grips'],
    ],
    ['a weekday column', ['Day,When,Mins,RPE,Notes', 'Wed,2025-05-14,90,7,Grips']],
    ['a row of units', ['Date,Duration,RPE,Notes', ',hours,1-10,', '2025-05-14,1.5,7,Grips']],
    ['a repeated header', [HEADER, LINE, HEADER]],
    ['empty rows', [HEADER, '', ',,,,', '  ', LINE]],
    [
      'rest days',
      [HEADER, '2025-05-11,,,,', '2025-05-12,Rest day,0,0,Sore', '2025-05-13,,off,,', LINE],
    ],
    ['totals', [HEADER, LINE, 'Total,,90,,', ',Week 2 total,90,,', 'Average,,90,7,']],
  ])('reads a file with %s', (_, lines) => {
    expect(parseLines(lines)).toMatchObject({
      rows: [{ localDate: '2025-05-14', durationMin: 90, rpe: 7, notes: 'Grips' }],
      refusals: [],
      questions: [],
    });
  });

  test('numbers a refused row as a spreadsheet does', () => {
    const { refusals } = parseLines([
      'Title',
      '',
      HEADER,
      '2025-05-13,Judo,90,7,"Two',
      'lines"',
      '2025-05-14,Run,DNF,5,',
    ]);
    expect(refusals).toEqual([{ rowNumber: 5, cause: 'the duration is "DNF"' }]);
  });

  test('keeps a note of several lines in the first column', () => {
    const log = parseLines(['Notes,Mins,Date', '"Two\r', 'lines",90,2025-05-13']);
    expect(listValues(log, 'notes')).toEqual(['Two\nlines']);
  });

  test('refuses a row that an unquoted decimal comma has widened', () => {
    expect(parseLines([HEADER, '2025-05-14,Judo,45,5,7,Grips']).refusals[0].cause).toBe(
      'it has 6 cells, and the header has 5',
    );
  });

  test.each([
    ['is never closed', 'Fine'],
    ['meets a quoted cell', '"Fine, really"'],
    ['is closed by a later row', 'Box of 24"'],
  ])('names a row whose quote %s, and reads the rows after it', (_, lastNote) => {
    const log = parseLines([
      HEADER,
      LINE,
      '2025-05-15,Judo,60,7,"Tired',
      LINE,
      `2025-05-17,Gym,45,6,${lastNote}`,
    ]);
    expect(log).toMatchObject({
      rows: [{ rowNumber: 2 }, { rowNumber: 4 }, { rowNumber: 5 }],
      refusals: [{ rowNumber: 3, cause: 'a quotation mark (") is out of place' }],
    });
  });
});

describe('columns', () => {
  const HUNGARIAN_LINES = ['Nap;Edzés;Perc;Nehézség', '2025.05.14.;Judo;90;7'];

  test('asks for a required column whose header it does not know', () => {
    expect(listQuestionIds(parseLines(HUNGARIAN_LINES))).toEqual(['column:duration']);
  });

  test("reads the athlete's choice of columns", () => {
    const { rows } = parseLines(HUNGARIAN_LINES, { 'column:duration': 2, 'column:rpe': 3 });
    expect(rows).toMatchObject([{ localDate: '2025-05-14', durationMin: 90, rpe: 7 }]);
  });

  test('ignores a column that the athlete has cleared', () => {
    expect(parseLines([HEADER, LINE], { 'column:notes': null }).rows[0].notes).toBe('');
  });

  test('reads each row as a session when only gym days have repetitions', () => {
    const log = parseLines([
      'Date,Exercise,Reps,Mins,RPE',
      '2025-05-14,Judo,,90,7',
      '2025-05-14,Squat,5,90,8',
    ]);
    expect(listValues(log, 'rpe')).toEqual([7, 8]);
  });

  test('gives rows with no date that of the row above, if the athlete says so', () => {
    const log = parseLines([HEADER, LINE, ...Array(3).fill(',Gym,45,6,')], {
      missingDates: 'previous',
    });
    expect(listValues(log, 'localDate')).toEqual(Array(4).fill('2025-05-14'));
  });

  test('asks which of two dated columns with unknown names to read', () => {
    const log = parseLines(['Booked,Attended,Mins,RPE', '2025-05-10,2025-05-14,90,7']);
    expect(listQuestionIds(log)).toEqual(['column:date']);
  });

  test('asks which duration to read when a row has two sessions', () => {
    const log = parseLines(['Date,Session 1,Mins 1,Session 2,Mins 2', '2025-05-14,Gym,45,Judo,90']);
    expect(listQuestionIds(log)).toEqual(['column:duration']);
  });

  test('reads the first row of a file with no header', () => {
    expect(parseLines([LINE, LINE], { 'column:duration': 2 }).rows).toHaveLength(2);
  });
});

describe('a gym sheet', () => {
  const GYM_HEADER = 'Date,Exercise,Sets,Reps,Mins,Session RPE';

  test.each([
    ['exercise', [55]],
    ['session', [20, 15]],
  ])("reads a day's several durations as those of each %s", (durationScope, expectedMinutes) => {
    const lines = [20, 20, 15].map((minutes) => `2025-05-14,Squat,3,5,${minutes},7`);
    const log = parseLines([GYM_HEADER, ...lines], { durationScope });
    expect(listValues(log, 'durationMin')).toEqual(expectedMinutes);
  });

  test('adds exercises with no date to the session above', () => {
    const log = parseLines([GYM_HEADER, '2025-05-14,Squat,3,5,60,7', ',Dip,2,8,,']);
    expect(listValues(log, 'notes')).toEqual(['Squat 3×5\nDip 2×8']);
  });

  test("reads an RPE that is labelled as the session's", () => {
    expect(listValues(parseLines([GYM_HEADER, '2025-05-14,Squat,3,5,60,7']), 'rpe')).toEqual([7]);
  });

  test('joins sets under unknown headers, if the athlete says so', () => {
    const lines = ['Datum,Dauer,Übung,RPE', ...Array(3).fill('2025-05-14 18:00,60,Squat,9')];
    expect(parseLines(lines, { rowScope: 'set' }).rows).toMatchObject([
      { durationMin: 60, rpe: null },
    ]);
  });
});

describe('athletes', () => {
  const LINES = [
    'Name,Date,Mins,RPE',
    'Anna,2025-05-14,90,7',
    'Ben,2025-05-14,60,5',
    'ANNA,2025-05-15,45,4',
  ];

  test('asks which of several athletes to import', () => {
    expect(listQuestionIds(parseLines(LINES))).toEqual(['athlete']);
  });

  test("keeps only the chosen athlete's rows", () => {
    expect(listValues(parseLines(LINES, { athlete: 'anna' }), 'durationMin')).toEqual([90, 45]);
  });
});

describe('activities', () => {
  const parseActivities = (names, answers) =>
    parseLines([HEADER, ...names.map((name) => `2025-05-14,${name},60,7,`)], answers);

  test.each([
    ['Uchi-komi and randori', { sport: 'judo', judoType: 'randori', extraTypes: ['uchikomi'] }],
    ['No-gi open mat', { sport: 'bjj', judoType: 'randori' }],
    ['Kick boxing groundwork', { sport: 'kickboxing', judoType: 'other' }],
    ['Kata course', { sport: 'judo', judoType: 'technique' }],
    ['Boxtraining', { sport: 'boxing' }],
    ['Club night', { sport: 'judo', judoType: 'other' }],
    ['Entrenamiento en cinta', { cardioMode: 'run' }],
    ['Judo S&C', { kind: 'gym' }],
    ['Total body', { kind: 'gym' }],
    ['WeightTraining', { kind: 'gym', gymFocus: ['maxStrength'] }],
    ['Foam rolling', { kind: 'gym', gymFocus: ['mobility'] }],
    ['Laufbandtraining', { kind: 'cardio', cardioMode: 'run' }],
    ['lap_swimming', { kind: 'cardio', cardioMode: 'swim' }],
  ])('proposes what %s is', (name, expectedChoices) => {
    expect(parseActivities([name]).activities[0].choices).toMatchObject(expectedChoices);
  });

  test("proposes the athlete's first sport for a class that names none", () => {
    const { rows } = parseTrainingLog(`${HEADER}\n2025-05-14,Sparring,60,7,`, {
      today: TODAY,
      sports: ['boxing'],
    });
    expect(rows[0].choices.sport).toBe('boxing');
  });

  test('counts the spellings of a name as one activity', () => {
    expect(parseActivities(['Run', 'Club night', 'CLUB-NIGHT ']).activities).toMatchObject([
      { name: 'Club night', rowCount: 2 },
      { name: 'Run', rowCount: 1 },
    ]);
  });

  test('asks once about all the activities that it does not know', () => {
    expect(parseActivities(['Blue', 'Green']).questions).toMatchObject([
      { text: '"Blue", "Green": training, gym or cardio?' },
    ]);
  });

  test("prefers an activity's own answer to the one for all unknown activities", () => {
    const answers = {
      unknownActivities: 'gym',
      'activity:blue': { kind: 'cardio', cardioMode: 'row' },
    };
    const { rows } = parseActivities(['Blue', 'Green'], answers);
    expect(rows.map(({ choices }) => choices.kind)).toEqual(['cardio', 'gym']);
  });

  test('leaves out an activity', () => {
    expect(parseActivities(['Walk', 'Judo'], { 'activity:walk': LEAVE_OUT })).toMatchObject({
      rows: [{ activityName: 'Judo' }],
      leftOutCount: 1,
    });
  });
});

describe('a missing RPE', () => {
  const LINES = [HEADER, '2025-05-13,Run,30,8,', '2025-05-14,Run,30,,', '2025-05-15,Gym,45,,'];

  test('is asked for once for each activity', () => {
    expect(listQuestionIds(parseLines(LINES))).toEqual(['rpe:run', 'rpe:gym']);
  });

  test('becomes the typical one, marked as estimated', () => {
    expect(parseLines(LINES, { 'rpe:run': 4, 'rpe:gym': 6 }).rows).toMatchObject([
      { rpe: 8, isRpeEstimated: false },
      { rpe: 4, isRpeEstimated: true },
      { rpe: 6, isRpeEstimated: true },
    ]);
  });

  test('can leave out only the rows that have none', () => {
    expect(listValues(parseLines(LINES, { 'rpe:run': LEAVE_OUT }), 'rowNumber')).toEqual([2, 4]);
  });
});

describe('a whole file', () => {
  const parseCopies = (count) => parseLines([HEADER, ...Array(count).fill(LINE)]);

  test('may have 10,000 sessions', () => {
    expect(parseCopies(10_000).rows.at(-1).rowNumber).toBe(10_001);
  });

  test.each([10_001, 100_000])('is refused with %i sessions', (count) => {
    expect(parseCopies(count)).toMatchObject({
      rows: [],
      error: expect.stringContaining('10,000 sessions'),
    });
  });

  test('is refused over 10 MB', () => {
    expect(decodeFile(new Uint8Array(MAX_FILE_BYTES + 1)).error).toContain('over 10 MB');
  });

  test('is refused unless it is UTF-8', () => {
    expect(decodeFile(Uint8Array.of(0x44, 0x75, 0x72, 0xe9, 0x65)).error).toContain(
      'save it as CSV UTF-8',
    );
  });

  test('is refused when every row has a stray quote', () => {
    const { error } = parseLines([HEADER, ...Array(100).fill('2025-05-14,Judo,90,7,"Tired')]);
    expect(error).toContain('from row 2 on');
  });

  test.each(['', HEADER])('is refused with no rows: "%s"', (line) => {
    expect(parseLines([line]).error).toBe('This file has no sessions in it.');
  });
});
