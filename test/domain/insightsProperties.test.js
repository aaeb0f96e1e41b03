import * as fc from 'fast-check';
import { BODY_PARTS, INJURY_STATUSES, PLACINGS } from '../../functions/domain/constants';
import { listMondays, shiftDate } from '../../functions/domain/dates';
import {
  composeInsight,
  INSIGHT_HISTORY_WEEKS,
} from '../../functions/insights/wording/composeInsight';
import { filterSessionsBetween, summarizeWeek } from '../../functions/domain/load';
import { compareValues } from '../../functions/domain/math';
import { assertProperty, createDateArbitrary, createSessionsArbitrary } from './support/properties';
import { createCheckIn, createCompetition, createInjury } from './support/records';

const FIRST_DATE = '2025-12-15';
const LAST_DATE = '2026-03-15';

function createRecordsArbitrary(createRecord, fields, maxLength) {
  const record = fc
    .tuple(createDateArbitrary(FIRST_DATE, LAST_DATE), fc.record(fields))
    .map((values) => createRecord(...values));
  return fc.array(record, { maxLength, size: 'max' });
}

const score = fc.integer({ min: 1, max: 5 });
const historyArbitrary = fc.record({
  weekStart: fc.constantFrom(...listMondays('2026-03-02', 6)),
  sessions: createSessionsArbitrary(FIRST_DATE, LAST_DATE),
  checkIns: createRecordsArbitrary(
    createCheckIn,
    { sleep: score, energy: score, soreness: score, mood: score, stress: score },
    80,
  ),
  injuries: createRecordsArbitrary(
    createInjury,
    { bodyPart: fc.constantFrom(...BODY_PARTS), status: fc.constantFrom(...INJURY_STATUSES) },
    2,
  ),
  competitions: createRecordsArbitrary(
    createCompetition,
    { placing: fc.constantFrom(...PLACINGS) },
    8,
  ),
});

test('the text opens with figures and no comparison', () => {
  assertProperty(historyArbitrary, (history) => {
    const [opening] = composeInsight(history).body.split('\n\n');
    expect(opening).toMatch(/^(This week: |You logged )?\d+ session/);
    expect(opening).not.toMatch(/lighter|taper|below|lower|less|fewer|down|drop|%/);
  });
});

test('the figures are followed by at most three findings and one suggestion', () => {
  assertProperty(historyArbitrary, (history) => {
    const sentenceCounts = composeInsight(history)
      .body.split('\n\n')
      .map((paragraph) => paragraph.match(/\.( |$)/g).length);
    expect(sentenceCounts).toEqual([1, expect.any(Number), 1]);
    expect(sentenceCounts[1]).toBeLessThanOrEqual(3);
  });
});

test('every drop over 30% is called a lighter week', () => {
  assertProperty(historyArbitrary, (history) => {
    const { body, metrics } = composeInsight(history);
    const previousLoad = summarizeWeek(history.sessions, shiftDate(history.weekStart, -7)).load;
    fc.pre(metrics.load * 10 < previousLoad * 7);
    expect(body).toContain('lighter week');
  });
});

test.each([
  ['uncomputed value', /NaN|undefined|null|Infinity/],
  ['medical advice or risk claim', /risk|overtrain|doctor|physio|treatment|rehab|diagnos/i],
])('the text has no %s', (_, pattern) => {
  assertProperty(historyArbitrary, (history) => {
    expect(composeInsight(history).body).not.toMatch(pattern);
  });
});

test('the window of records gives the same insight as the whole history', () => {
  assertProperty(historyArbitrary, (history) => {
    const { weekStart, sessions, checkIns, injuries, competitions } = history;
    const firstDate = shiftDate(weekStart, -7 * INSIGHT_HISTORY_WEEKS);
    const sunday = shiftDate(weekStart, 6);
    const olderSessions = sessions
      .filter(({ localDate }) => localDate < firstDate)
      .sort((first, second) => compareValues(first.localDate, second.localDate));
    const windowRecords = {
      weekStart,
      sessions: [...olderSessions.slice(-1), ...filterSessionsBetween(sessions, firstDate, sunday)],
      checkIns: checkIns.filter(({ date }) => date >= firstDate && date <= sunday),
      injuries: injuries.filter(({ onsetDate }) => onsetDate <= sunday),
      competitions: competitions.filter(({ date }) => date >= weekStart && date <= sunday),
    };
    expect(composeInsight(windowRecords)).toEqual(composeInsight(history));
  });
});

test('the insight does not depend on the order of the records', () => {
  assertProperty(historyArbitrary, (history) => {
    const reversedHistory = {
      weekStart: history.weekStart,
      sessions: history.sessions.toReversed(),
      checkIns: history.checkIns.toReversed(),
      injuries: history.injuries.toReversed(),
      competitions: history.competitions.toReversed(),
    };
    expect(composeInsight(reversedHistory)).toEqual(composeInsight(history));
  });
});
