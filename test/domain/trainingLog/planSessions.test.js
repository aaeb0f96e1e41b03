/** @jest-environment ./test/domain/support/timeZoneEnvironment.js */
import * as fc from 'fast-check';
import { createUntimedStart } from '../../../src/domain/sessionTime';
import { planSessions } from '../../../src/domain/trainingLog/planSessions';
import { assertProperty } from '../support/properties';
import { setTimeZone, TIME_ZONES } from '../support/timeZones';
import { NOW, parseLines, TODAY } from './support';

function planLines(lines, { sessions = [], answers, now = NOW } = {}) {
  const { rows } = parseLines(['Date,Session,Mins,RPE,Notes', ...lines], answers);
  return planSessions({ rows, sessions, now });
}

function logByHand(lines) {
  return planLines(lines).newSessions;
}

function importLines(lines) {
  return planLines(lines).newSessions.map((session) => ({ ...session, importId: 'first' }));
}

function listSkippedRowNumbers(lines, sessions) {
  return planLines(lines, { sessions }).duplicates.map(({ row }) => row.rowNumber);
}

describe('new sessions', () => {
  test('have their load, and are listed oldest first', () => {
    expect(planLines(['2025-05-15,Gym,45,6', '2025-05-14,Judo,90,7']).newSessions).toMatchObject([
      { kind: 'training', load: 630, hasStartTime: false },
      { kind: 'gym', load: 270, hasStartTime: false },
    ]);
  });

  test('are not made from a row with no RPE', () => {
    expect(planLines(['2025-05-14,Judo,90,']).newSessions).toEqual([]);
  });

  test.each(TIME_ZONES)("include today's row just after midnight in %s", (timeZone) => {
    setTimeZone(timeZone);
    const now = new Date(`${TODAY}T00:00:01`).getTime();
    expect(planLines([`${TODAY},Judo,90,7`], { now }).newSessions).toHaveLength(1);
  });

  test('exclude a row that starts later today', () => {
    const now = new Date(`${TODAY}T12:00`).getTime();
    expect(planLines([`${TODAY} 18:00,Judo,90,7`], { now }).refusals).toEqual([
      { rowNumber: 2, cause: 'it starts in the future' },
    ]);
  });
});

describe('a session logged by hand', () => {
  const LOGGED_LINES = ['2025-05-14 18:00,Judo,90,7'];

  test.each([
    ['overlaps it', '2025-05-14 18:20,BJJ,60,5'],
    ['has its minutes and no clock time', '2025-05-14,Judo,90,5'],
  ])('skips a row that %s', (_, line) => {
    expect(listSkippedRowNumbers([line], logByHand(LOGGED_LINES))).toEqual([2]);
  });

  test.each([
    ['starts at its end', '2025-05-14 19:30,Judo,90,7'],
    ['overlaps it with another kind', '2025-05-14 18:20,Gym,60,7'],
    ['has its minutes and another kind', '2025-05-14,Gym,90,7'],
    ['has other minutes and no clock time', '2025-05-14,Judo,60,7'],
    ['is on another day', '2025-05-15,Judo,90,7'],
  ])('keeps a row that %s', (_, line) => {
    expect(listSkippedRowNumbers([line], logByHand(LOGGED_LINES))).toEqual([]);
  });

  test('skips only the row that overlaps it most', () => {
    const lines = ['2025-05-14 17:30,Judo,40,4', '2025-05-14 18:15,Judo,80,7'];
    expect(listSkippedRowNumbers(lines, logByHand(LOGGED_LINES))).toEqual([3]);
  });

  test('skips only the one of two rows with its minutes that has its RPE', () => {
    const lines = ['2025-05-14,Judo,90,4', '2025-05-14,Judo,90,7'];
    expect(listSkippedRowNumbers(lines, logByHand(LOGGED_LINES))).toEqual([3]);
  });
});

describe('any two files', () => {
  const lineArbitrary = fc
    .tuple(
      fc.constantFrom('2025-05-13', '2025-05-14', '2025-05-14 18:00', '2025-05-14 18:30'),
      fc.constantFrom('Judo', 'BJJ', 'Gym', 'Run', 'Swim'),
      fc.constantFrom(45, 90),
      fc.constantFrom(5, 7),
      fc.constantFrom('', 'Tired'),
    )
    .map((cells) => cells.join());
  const linesArbitrary = fc.array(lineArbitrary, { minLength: 1 });

  test('joined after an import of one add only as many sessions as the other has', () => {
    assertProperty(linesArbitrary, linesArbitrary, (oldLines, newLines) => {
      const sessions = importLines(oldLines);
      const { newSessions } = planLines([...newLines, ...oldLines], { sessions });
      expect(newSessions).toHaveLength(newLines.length);
    });
  });

  test('match each session of one with one row of the other at most', () => {
    assertProperty(linesArbitrary, linesArbitrary, (loggedLines, lines) => {
      const { duplicates } = planLines(lines, { sessions: logByHand(loggedLines) });
      expect(new Set(duplicates.map(({ session }) => session)).size).toBe(duplicates.length);
    });
  });
});

describe('an edited session from another file', () => {
  const answers = { 'rpe:run': 5, 'rpe:bike': 5 };
  const planAfterEdit = (lines) => {
    const sessions = planLines(['2025-05-14 07:00,Run,30,,Morning run'], { answers }).newSessions;
    return planLines(lines, { sessions, answers });
  };

  test('does not skip another session of its day and kind', () => {
    expect(planAfterEdit(['2025-05-14 18:00,Bike,50,,Commute']).duplicates).toEqual([]);
  });

  test('does not skip a session of another day with its minutes and a common note', () => {
    const lines = ['2026-01-05 07:00,Run,30,,Morning run', '2026-01-06 07:00,Run,40,,Morning run'];
    expect(planAfterEdit(lines).duplicates).toEqual([]);
  });
});

describe('a second import', () => {
  const UNTIMED_LINES = [
    '2025-05-13,Gym,45,6,Squats',
    '2025-05-14,Judo,90,7',
    '2025-05-14,Judo,90,7',
  ];
  const FILES = [
    ['no clock times', UNTIMED_LINES],
    ['clock times', ['2025-05-13 07:00,Gym,45,6', '2025-05-14 23:00,Judo,90,7']],
    ['UTC instants', ['2025-05-13T07:00Z,Gym,45,6', '2025-05-14T23:00Z,Judo,90,7']],
  ];

  test('adds only the new rows of a longer file', () => {
    const lines = [...UNTIMED_LINES, '2025-05-14,Judo,90,7'];
    expect(planLines(lines, { sessions: importLines(UNTIMED_LINES) }).newSessions).toHaveLength(1);
  });

  test('adds the new one of two rows that differ only in their sport', () => {
    const lines = ['2025-05-14,BJJ,90,7', '2025-05-14,Judo,90,7'];
    const { newSessions } = planLines(lines, { sessions: importLines(lines.slice(1)) });
    expect(newSessions).toMatchObject([{ sport: 'bjj' }]);
  });

  test('skips a timed row whose minutes an untimed session has', () => {
    expect(
      listSkippedRowNumbers(['2025-05-13 07:00,Gym,45,8'], importLines(UNTIMED_LINES)),
    ).toEqual([2]);
  });

  test("adds another file's row with the same day and minutes and another kind", () => {
    expect(listSkippedRowNumbers(['2025-05-13,Run,45,6'], importLines(UNTIMED_LINES))).toEqual([]);
  });

  test.each(FILES)('of %s adds nothing after travel', (_, lines) => {
    setTimeZone('America/Los_Angeles');
    const sessions = importLines(lines);
    setTimeZone('Asia/Tokyo');
    expect(planLines(lines, { sessions }).newSessions).toEqual([]);
  });

  test.each(FILES)('of %s adds nothing with other answers', (_, lines) => {
    const answers = { 'activity:judo': { kind: 'cardio', cardioMode: 'other' } };
    expect(planLines(lines, { sessions: importLines(lines), answers }).newSessions).toEqual([]);
  });

  test.each(FILES)('of %s adds nothing after an edit of the kind', (_, lines) => {
    const [session, ...otherSessions] = importLines(lines);
    const sessions = [{ ...session, kind: 'cardio', importId: null }, ...otherSessions];
    expect(planLines(lines, { sessions }).newSessions).toEqual([]);
  });

  test.each([
    ['duration', () => ({ durationMin: 50 })],
    ['date', () => createUntimedStart('2025-05-12')],
  ])('skips the row of a session that an undo kept for its edited %s', (_, getChanges) => {
    const session = { ...importLines(UNTIMED_LINES)[0], ...getChanges(), importId: null };
    expect(listSkippedRowNumbers(UNTIMED_LINES, [session])).toEqual([2]);
  });
});
