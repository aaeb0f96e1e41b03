import * as fc from 'fast-check';
import { toDateAtOffset } from '../../../functions/domain/dates';
import { SESSION } from '../../../functions/domain/records/session';
import { SESSION_HEADERS } from '../../../src/domain/dataExport/sessionColumns';
import { planSessions } from '../../../src/domain/trainingLog/planSessions';
import { NOW, parseLines } from './support';

const FUZZ_OPTIONS = { seed: 1882, numRuns: 200 };
const MAX_ANSWER_ROUND_COUNT = 8;
const FILES = [
  'Day;Start;Session;Mins;Effort;Rounds;Notes\n04/03/2025;18:00;Judo;90;7;5;"a; b"\n14/03/2025;;Run;45,0;;;',
  'Name,Date,Hours,Minutes,Type,Distance\nAnna,4 Mar,1,30,Swim,1500\nBen,5 Mar,0,45,Blue,5',
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE\n2025-03-05 17:30:10,Legs,1h 5m,Squat,1,90,5,0,0,,,8\n2025-03-05 17:30:10,Legs,1h 5m,Squat,2,90,5,0,0,,,9',
  'title,start_time,end_time,exercise_title,set_index,reps\nCore,"9 Mar 2025, 23:40","10 Mar 2025, 00:25",Plank,0,5',
  'Activity Type,Date,Favorite,Title,Distance,Calories,Time\nRunning,2025-03-10 09:15:00,false,Park,5.02,390,26:31',
  'end_date_time,activity_names,perceived_exertion,duration_min\n2025-03-14T23:20:00+05:30,strength,7,40',
  `${Object.values(SESSION_HEADERS).join()}\n2025-03-04,07:05:09,Cardio,,Run,27,5,Yes,135,,5.02,1591,Easy,UTC+05:30,12`,
];
const FRAGMENTS = [
  '',
  '"',
  ',',
  ';',
  '\n',
  '\r',
  '\ufeff',
  ':',
  '-',
  '.',
  '0',
  '99',
  '1e99',
  ' pm',
  'Z',
  '__proto__',
  'constructor',
];

const mutationArbitrary = fc.record({
  position: fc.noBias(fc.nat()),
  deleteCount: fc.nat(4),
  fragment: fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'binary', maxLength: 2 })),
});

function applyMutation(text, { position, deleteCount, fragment }) {
  const index = position % (text.length + 1);
  return text.slice(0, index) + fragment + text.slice(index + deleteCount);
}

const textArbitrary = fc
  .tuple(fc.constantFrom(...FILES), fc.array(mutationArbitrary, { maxLength: 4 }))
  .map(([text, mutations]) => mutations.reduce(applyMutation, text));

/** Answers every question with the option at `optionIndex`, modulo the number of options. */
function parseWithAnswers(text, optionIndex) {
  const answers = {};
  let log = parseLines([text]);
  for (let round = 0; round < MAX_ANSWER_ROUND_COUNT && log.questions.length > 0; round += 1) {
    for (const { id, options } of log.questions)
      answers[id] = options[optionIndex % options.length].value;
    log = parseLines([text], answers);
  }
  return log;
}

function assertForDamagedFiles(checkLog) {
  const property = fc.property(textArbitrary, fc.nat(11), (text, optionIndex) => {
    checkLog(parseWithAnswers(text, optionIndex));
  });
  fc.assert(property, FUZZ_OPTIONS);
}

describe('a damaged file', () => {
  test('has no open question once each is answered from its options', () => {
    assertForDamagedFiles(({ questions }) => expect(questions).toEqual([]));
  });

  test('yields only valid sessions', () => {
    assertForDamagedFiles(({ rows }) => {
      for (const session of planSessions({ rows, sessions: [], now: NOW }).newSessions) {
        expect(SESSION.validateRecord(session, { now: NOW })).toEqual({ value: session });
        expect(session.localDate).toBe(toDateAtOffset(session.startedAt, session.utcOffsetMin));
        expect(Number.isInteger(session.startedAt)).toBe(true);
      }
    });
  });

  test('adds nothing when it is imported again', () => {
    assertForDamagedFiles(({ rows }) => {
      const { newSessions } = planSessions({ rows, sessions: [], now: NOW });
      expect(planSessions({ rows, sessions: newSessions, now: NOW }).newSessions).toEqual([]);
    });
  });
});
