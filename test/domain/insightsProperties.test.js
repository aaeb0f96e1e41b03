import * as fc from 'fast-check';
import { shiftDate } from '../../functions/domain/dates';
import { filterSessionsBetween } from '../../functions/domain/load';
import { compareValues } from '../../functions/domain/math';
import {
  composeInsight,
  INSIGHT_HISTORY_WEEKS,
} from '../../functions/insights/wording/composeInsight';
import { checkInsight } from './insightCheck/checkInsight.mjs';
import { recountLog } from './insightCheck/recountLog.mjs';
import { FINDING_TEMPLATES_BY_TOPIC } from './insightCheck/templates.mjs';
import { LOG_MONDAYS, logArbitrary } from './support/logArbitrary';

const MAX_HEADLINE_LENGTH = 45;

// The tests share one seeded sample, so that each insight is composed once.
const weeksByLog = fc.sample(logArbitrary, { seed: 1882, numRuns: 100 }).map((log) =>
  LOG_MONDAYS.map((weekStart) => {
    const records = { weekStart, ...log };
    const insight = composeInsight(records);
    return { records, insight, ...checkInsight(insight, records) };
  }),
);
const weeks = weeksByLog.flat();
const lastWeeks = weeksByLog.map((logWeeks) => logWeeks.at(-1));
const bodies = weeks.map(({ insight }) => insight.body);
const headlines = weeks.map(({ insight }) => insight.headline);

test('every sentence agrees with a separate count of the log', () => {
  expect(weeks.flatMap(({ errors }) => errors)).toEqual([]);
});

test('the sample produces every sentence of a finding', () => {
  const producedTemplates = new Set(weeks.flatMap(({ templates }) => templates));
  const templates = Object.values(FINDING_TEMPLATES_BY_TOPIC)
    .flat(2)
    .filter((item) => typeof item === 'string');
  expect(templates.filter((template) => !producedTemplates.has(template))).toEqual([]);
});

test('no finding of last week is repeated unchanged', () => {
  const repeatedClaims = weeksByLog.flatMap((logWeeks) => {
    // The server writes no insight for a week without sessions.
    const weeklyClaims = logWeeks.map(({ insight, claims }) =>
      insight.metrics.sessions > 0 ? claims : [],
    );
    return weeklyClaims
      .slice(1)
      .flatMap((claims, index) => claims.filter((claim) => weeklyClaims[index].includes(claim)));
  });
  expect(repeatedClaims).toEqual([]);
});

test('no headline states a decline', () => {
  const declinePattern = /lighter|taper|below|lower|less|fewer|down|drop|quieter|easier|\bno\b/i;
  expect(headlines.filter((headline) => declinePattern.test(headline))).toEqual([]);
});

test('every headline is short', () => {
  expect(headlines.filter((headline) => headline.length > MAX_HEADLINE_LENGTH)).toEqual([]);
});

test('an insight has at most three findings', () => {
  expect(Math.max(...weeks.map(({ claims }) => claims.length))).toBe(3);
});

test('every drop over 30% is called a lighter week', () => {
  for (const { records, insight } of weeks) {
    const { load, previousLoad } = recountLog(records);
    expect(insight.body.includes('lighter week')).toBe(load * 10 < previousLoad * 7);
  }
});

test('the text has no medical advice or risk claim', () => {
  const advicePattern = /risk|overtrain|doctor|physio|treatment|rehab|diagnos/i;
  expect(bodies.filter((body) => advicePattern.test(body))).toEqual([]);
});

test('the text has no word of one sport, apart from the names of logged types', () => {
  const sportPattern = /\b(mat|grips?|throws?|judo|dojo|ring|punch|kick)\b/i;
  expect([...headlines, ...bodies].filter((text) => sportPattern.test(text))).toEqual([]);
});

test('the window of records gives the same insight as the whole history', () => {
  for (const { records, insight } of lastWeeks) {
    const { weekStart, sessions, checkIns, competitions } = records;
    const firstDate = shiftDate(weekStart, -7 * INSIGHT_HISTORY_WEEKS);
    const olderSessions = sessions
      .filter(({ localDate }) => localDate < firstDate)
      .sort((first, second) => compareValues(first.localDate, second.localDate));
    const windowRecords = {
      ...records,
      sessions: [
        ...olderSessions.slice(-1),
        ...filterSessionsBetween(sessions, firstDate, shiftDate(weekStart, 6)),
      ],
      checkIns: checkIns.filter(({ date }) => date >= firstDate),
      competitions: competitions.filter(({ date }) => date >= firstDate),
    };
    expect(composeInsight(windowRecords)).toEqual(insight);
  }
});

test('the insight does not depend on the order of the records', () => {
  for (const { records, insight } of lastWeeks) {
    const reversedRecords = {
      weekStart: records.weekStart,
      sessions: records.sessions.toReversed(),
      checkIns: records.checkIns.toReversed(),
      injuries: records.injuries.toReversed(),
      competitions: records.competitions.toReversed(),
    };
    expect(composeInsight(reversedRecords)).toEqual(insight);
  }
});
