import * as fc from 'fast-check';
import {
  BODY_PARTS,
  COMPETITION_LEVELS,
  GYM_FOCUSES,
  JUDO_TYPES,
  PLACINGS,
} from '../../../functions/domain/constants';
import { listMondays, shiftDate } from '../../../functions/domain/dates';
import { hasBodySide } from '../../../functions/domain/injuries';
import { isTypeOffered, toTypeFields } from '../../../functions/domain/sports';
import { NO_RESULT } from '../../functions/support/documents.mjs';
import { createCheckIn, createCompetition, createInjury, createSession } from './records';

const WEEK_COUNT = 14;
const EVENT_NAMES = ['City Open', 'Cup 2026, day 2', 'Northern Counties Senior and Veteran Open'];

export const LOG_MONDAYS = listMondays('2026-04-06', WEEK_COUNT);

const dayIndex = fc.nat(6);
const date = fc.nat(WEEK_COUNT * 7 - 1).map((dayCount) => shiftDate(LOG_MONDAYS[0], dayCount));
const score = fc.integer({ min: 1, max: 5 });
const boutCount = fc.option(fc.nat(5), { freq: 3 });

function createClassArbitrary(sport) {
  const types = JUDO_TYPES.filter((type) => isTypeOffered(sport, type));
  return fc
    .shuffledSubarray(types, { minLength: 1, maxLength: 3 })
    .map((selectedTypes) => ({ sport, ...toTypeFields(selectedTypes) }));
}

const activity = fc.oneof(
  // A class as 1.0.0 stored it.
  fc.record({ judoType: fc.constantFrom(...JUDO_TYPES) }),
  fc.constantFrom('judo', 'bjj', 'mma', 'boxing').chain(createClassArbitrary),
  fc
    .subarray(GYM_FOCUSES, { minLength: 1 })
    .map((gymFocus) => ({ kind: 'gym', judoType: null, gymFocus })),
  fc.constant({ kind: 'cardio', judoType: null, cardioMode: 'run' }),
);
const effort = fc.record({
  durationMin: fc.oneof(
    { arbitrary: fc.constantFrom(45, 60, 90), weight: 9 },
    { arbitrary: fc.integer({ min: 1, max: 600 }), weight: 1 },
  ),
  rpe: fc.integer({ min: 1, max: 10 }),
});
const slot = fc.record({ dayIndex, activity, effort });
const timetable = fc.oneof(
  { arbitrary: fc.array(slot, { minLength: 1, maxLength: 7 }), weight: 4 },
  { arbitrary: fc.array(slot, { minLength: 14, maxLength: 18 }), weight: 1 },
);
const scores = fc.record({
  sleep: score,
  energy: score,
  soreness: score,
  mood: score,
  stress: score,
});

/** A week follows `usualSlots`, adds a session to them, replaces them, or is a gap. */
function createWeekArbitrary({ usualSlots, usualScores }) {
  return fc.record({
    slots: fc.oneof(
      { arbitrary: fc.constant(usualSlots), weight: 4 },
      { arbitrary: slot.map((extraSlot) => [...usualSlots, extraSlot]), weight: 2 },
      { arbitrary: timetable, weight: 2 },
      { arbitrary: fc.constant([]), weight: 1 },
    ),
    checkInDayIndexes: fc.uniqueArray(dayIndex, { maxLength: 7 }),
    scores: fc.oneof(
      { arbitrary: fc.constant(usualScores), weight: 5 },
      { arbitrary: scores, weight: 1 },
    ),
  });
}

const weeks = fc
  .record({ usualSlots: timetable, usualScores: scores })
  .chain((habits) =>
    fc.tuple(
      ...LOG_MONDAYS.map((monday) =>
        createWeekArbitrary(habits).map((week) => ({ ...week, monday })),
      ),
    ),
  );

const injury = fc
  .record({
    onsetDate: date,
    bodyPart: fc.constantFrom(...BODY_PARTS),
    dayCount: fc.option(fc.nat(30), { freq: 3 }),
  })
  .map(({ onsetDate, bodyPart, dayCount }) =>
    createInjury(onsetDate, {
      bodyPart,
      side: hasBodySide(bodyPart) ? 'left' : null,
      ...(dayCount !== null && { status: 'healed', healedDate: shiftDate(onsetDate, dayCount) }),
    }),
  );

const competition = fc
  .record({
    date,
    name: fc.constantFrom(...EVENT_NAMES),
    level: fc.constantFrom(...COMPETITION_LEVELS),
    result: fc.option(
      fc.record({ placing: fc.constantFrom(...PLACINGS), wins: boutCount, losses: boutCount }),
      { freq: 4, nil: NO_RESULT },
    ),
  })
  .map(({ result, ...fields }) => createCompetition(fields.date, { ...fields, ...result }));

function listSessions({ monday, slots }) {
  return slots.map((fields) =>
    createSession(shiftDate(monday, fields.dayIndex), { ...fields.activity, ...fields.effort }),
  );
}

function listCheckIns(week) {
  return week.checkInDayIndexes.map((index) =>
    createCheckIn(shiftDate(week.monday, index), week.scores),
  );
}

/** Generates { sessions, checkIns, injuries, competitions } for the weeks of LOG_MONDAYS. */
export const logArbitrary = fc
  .record({
    weeks,
    injuries: fc.array(injury, { maxLength: 3 }),
    competitions: fc.array(competition, { maxLength: 6 }),
  })
  .map((log) => ({
    sessions: log.weeks.flatMap(listSessions),
    checkIns: log.weeks.flatMap(listCheckIns),
    injuries: log.injuries,
    competitions: log.competitions,
  }));
