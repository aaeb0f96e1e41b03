/** @jest-environment ./test/domain/support/timeZoneEnvironment.js */
import * as fc from 'fast-check';
import {
  CARDIO_MODES,
  GYM_FOCUSES,
  LIMITS,
  SESSION_KINDS,
  SPORTS,
} from '../../functions/domain/constants';
import { toDateAtOffset } from '../../functions/domain/dates';
import { roundToMinutes, validateSession } from '../../functions/domain/records/session';
import { getTrainingTypeLabels, toTypeFields } from '../../functions/domain/sports';
import { formatCsvExport } from '../../src/domain/dataExport/csvExport';
import { createUntimedStart } from '../../src/domain/sessionTime';
import { decodeFile } from '../../src/domain/trainingLog/decodeFile';
import { parseTrainingLog } from '../../src/domain/trainingLog/parseTrainingLog';
import { planSessions } from '../../src/domain/trainingLog/planSessions';
import { assertProperty } from './support/properties';
import { sortNewestFirst } from './support/timetables';
import { setTimeZone, TIME_ZONES } from './support/timeZones';

const TODAY = '2026-06-15';
const NOW = Date.parse(`${TODAY}T12:00Z`);
const NOTE_PARTS = [
  "'",
  '=1+1',
  '+',
  '-',
  '@',
  '"',
  ',',
  ';',
  '\t',
  '\n',
  '\r\n',
  '  ',
  '3-1',
  'é',
  '🥋',
  'NA',
  '\\n',
];

const startArbitrary = fc
  .record({
    // From after 31 December 1994, a date that Kiritimati skipped.
    startedAt: fc.integer({ min: Date.parse('1995-01-02'), max: Date.parse('2026-06-14') }),
    utcOffsetMin: fc.integer({ min: -48, max: 56 }).map((quarterHours) => quarterHours * 15),
    hasStartTime: fc.boolean(),
  })
  .map((start) => {
    const localDate = toDateAtOffset(start.startedAt, start.utcOffsetMin);
    return start.hasStartTime
      ? { ...start, localDate }
      : createUntimedStart(localDate, start.utcOffsetMin);
  });

const trainingArbitrary = fc
  .constantFrom(...SPORTS)
  .chain((sport) =>
    fc
      .shuffledSubarray(Object.keys(getTrainingTypeLabels(sport)), { minLength: 1 })
      .map((types) => ({ sport, ...toTypeFields(types) })),
  );

const distanceArbitrary = fc.oneof(
  fc.constant(''),
  fc.integer({ min: 25, max: 999_999 }).map((metres) => `${metres} m`),
  fc.integer({ min: 1, max: 600 }).map((tenths) => `${tenths / 10} mi`),
);

const sessionArbitrary = fc
  .record({
    kind: fc.constantFrom(...SESSION_KINDS),
    start: startArbitrary,
    training: trainingArbitrary,
    rounds: fc.option(fc.integer(LIMITS.rounds).map(String), { nil: '' }),
    gymFocus: fc.subarray(GYM_FOCUSES, { minLength: 1 }),
    cardioMode: fc.constantFrom(...CARDIO_MODES),
    distanceKm: distanceArbitrary,
    seconds: fc.integer({ min: 1, max: LIMITS.durationMin.max * 60 }),
    hasExactTime: fc.boolean(),
    rpe: fc.integer(LIMITS.rpe),
    isRpeEstimated: fc.boolean(),
    notes: fc.string({ unit: fc.constantFrom(...NOTE_PARTS), maxLength: 6 }),
  })
  .map(({ training, seconds, hasExactTime, ...values }) => {
    const duration = {
      durationMin: String(roundToMinutes(seconds)),
      durationSec: hasExactTime ? seconds : null,
    };
    return validateSession({ ...values, ...training, ...duration }, NOW).value;
  });

function exportAndImport(sessions, options) {
  const csvText = formatCsvExport('sessions', sessions, options);
  const { value: text } = decodeFile(new TextEncoder().encode(csvText));
  const { rows, questions, refusals } = parseTrainingLog(text, { today: TODAY });
  const { newSessions } = planSessions({ rows, sessions: [], now: NOW });
  return { questions, refusals, sessions: newSessions.reverse() };
}

function expectRoundTrip(sessions, options) {
  expect(exportAndImport(sessions, options)).toEqual({ questions: [], refusals: [], sessions });
}

test.each(TIME_ZONES)('exported sessions are imported unchanged in %s', (timeZone) => {
  setTimeZone(timeZone);
  assertProperty(
    fc.array(sessionArbitrary, { minLength: 1, maxLength: 5 }),
    fc.boolean(),
    (sessions, hasDecimalComma) => expectRoundTrip(sortNewestFirst(sessions), { hasDecimalComma }),
  );
});

test('two identical sessions are both imported', () => {
  assertProperty(sessionArbitrary, (session) => expectRoundTrip([session, session]));
});

test('a session from a time zone in which it is already tomorrow is imported', () => {
  const start = { startedAt: NOW - 1, localDate: '2026-06-16', utcOffsetMin: 13 * 60 };
  assertProperty(sessionArbitrary, (session) =>
    expectRoundTrip([{ ...session, ...start, hasStartTime: true }]),
  );
});
