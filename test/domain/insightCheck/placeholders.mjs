// Each placeholder of a template is { pattern, isTrue(text, log, texts) }. `log` comes from
// recountLog, and `texts` has the text of every placeholder of the sentence.
import { averageField, sumNumbers } from './recountLog.mjs';

const INTEGER = '\\d{1,3}(?:,\\d{3})*';
const TIME = '(?:\\d+ h \\d+ min|\\d+ h|\\d+ min)';
const DAY = '[A-Z][a-z]+day';
const PART_NAME = '(?:pads and bag|max strength|[a-z-]+)';
const PART = `${TIME} of ${PART_NAME}`;
const FLOAT_TOLERANCE = 1e-9;

const RESULT_VERBS = {
  1: 'took gold',
  2: 'took silver',
  3: 'took bronze',
  5: 'placed 5th',
  7: 'placed 7th',
  dnp: 'competed',
};
const RESULT_NAMES = { 1: 'Gold', 2: 'Silver', 3: 'Bronze', 5: '5th', 7: '7th', dnp: 'Competed' };

function parseMinutes(text) {
  const [, hours = 0, minutes = 0] = text.match(/^(?:(\d+) h)? ?(?:(\d+) min)?/);
  return hours * 60 + Number(minutes);
}

function isRounded(text, expected, step) {
  return Math.abs(parseFloat(text.replaceAll(',', '')) - expected) <= step / 2 + FLOAT_TOLERANCE;
}

/** Returns whether `text` lists exactly `items`, in any order. */
function isListOf(text, items) {
  const longestFirst = items.toSorted((first, second) => second.length - first.length);
  const maskedText = longestFirst.reduce((rest, item) => rest.replace(item, '#'), text);
  return maskedText.replace(' and ', ', ') === items.map(() => '#').join(', ');
}

function definePlaceholder(pattern, isTrue) {
  return { pattern, isTrue };
}

function defineInteger(getExpected) {
  return definePlaceholder(INTEGER, (text, log, texts) =>
    isRounded(text, getExpected(log, texts), 1),
  );
}

function defineDecimal(getExpected) {
  return definePlaceholder('\\d+\\.\\d', (text, log, texts) =>
    isRounded(text, getExpected(log, texts), 0.1),
  );
}

function definePercent(getExpected) {
  return definePlaceholder(`over 99%|${INTEGER}%`, (text, log) =>
    text === 'over 99%' ? getExpected(log) > 99 : isRounded(text, getExpected(log), 1),
  );
}

function defineTime(getExpected) {
  return definePlaceholder(TIME, (text, log) => parseMinutes(text) === getExpected(log));
}

function defineText(pattern, getExpected) {
  return definePlaceholder(pattern, (text, log, texts) => text === getExpected(log, texts));
}

function defineCount(noun, listItems) {
  return defineText(`\\d+ ${noun}s?`, (log) => {
    const { length } = listItems(log);
    return length === 1 ? `1 ${noun}` : `${length} ${noun}s`;
  });
}

function defineDays(listDays) {
  return definePlaceholder(`${DAY}(?:(?:, | and )${DAY})*`, (text, log) =>
    isListOf(text, listDays(log)),
  );
}

function findLongestDuration(sessions) {
  return Math.max(...sessions.map(({ durationMin }) => durationMin));
}

function isRecord([value, ...earlierValues], weekCountText) {
  const weekCount = Number(weekCountText);
  return weekCount <= 8 && earlierValues.slice(0, weekCount - 1).every((other) => other < value);
}

function findPeakLoad({ loadByDay }) {
  return Math.max(...Object.values(loadByDay));
}

function listBestCompetitions({ competitions }) {
  const [bestPlacing] = competitions.map(({ placing }) => placing).sort();
  return competitions.filter(({ placing }) => placing === bestPlacing);
}

/** Returns NaN if any count is unknown. */
function countBouts({ competitions }, field) {
  return sumNumbers(competitions.map((competition) => competition[field] ?? NaN));
}

function listInjuryEvents({ injuries }) {
  return injuries
    .flatMap(({ name, onsetDay, healedDay }) => [
      onsetDay && `picked up your ${name} on ${onsetDay}`,
      healedDay && `marked your ${name} healed as of ${healedDay}`,
    ])
    .filter(Boolean);
}

/** Shares are rounded up or down, so that they add up. */
function arePartsTrue(text, log, { venue }) {
  const [parts] = log.weeklyParts;
  const minutesByName = venue ? parts[venue] : { ...parts.class, ...parts.gym };
  return text.match(new RegExp(PART, 'g')).every((part) => {
    const [time, name] = part.split(' of ');
    return Math.abs(parseMinutes(time) - minutesByName[name]) < 1;
  });
}

export const PLACEHOLDERS = {
  sessions: defineCount('session', (log) => log.sessions),
  time: defineTime((log) => sumNumbers(log.sessions.map(({ durationMin }) => durationMin))),
  load: defineInteger((log) => log.load),
  rpe: defineDecimal((log) => log.rpe),

  previousLoad: defineInteger((log) => log.previousLoad),
  usualLoad: defineInteger((log) => log.usualLoad),
  ratio: defineDecimal((log) => log.load / log.usualLoad),
  drop: definePercent((log) => 100 - (100 * log.load) / log.previousLoad),
  rise: definePercent((log) => (100 * log.load) / log.previousLoad - 100),
  gapDays: defineInteger((log) => log.gapDayCount),

  loadRecordWeeks: definePlaceholder('\\d+', (text, log) => isRecord(log.weeklyLoads, text)),
  previousHigh: defineInteger((log, texts) =>
    Math.max(...log.weeklyLoads.slice(1, Number(texts.loadRecordWeeks))),
  ),
  durationRecordWeeks: definePlaceholder('\\d+', (text, log) =>
    isRecord(log.weeklySessions.map(findLongestDuration), text),
  ),
  longestTime: defineTime((log) => findLongestDuration(log.sessions)),
  streakWeeks: defineInteger((log) => log.weeklyLoads.indexOf(0)),
  effort: defineText('harder|easier', (log) => (log.rpe > log.earlierRpe ? 'harder' : 'easier')),
  earlierRpe: defineDecimal((log) => log.earlierRpe),

  venue: definePlaceholder(
    'class|gym',
    (text, log) => Object.keys(log.weeklyParts[0][text]).length > 0,
  ),
  parts: definePlaceholder(`${PART}(?:(?:, | and )${PART})*`, arePartsTrue),
  missedPart: definePlaceholder(PART_NAME, (text, { weeklyParts }) => {
    const wasTrained = weeklyParts.map((parts) => text in parts.class || text in parts.gym);
    return !wasTrained[0] && wasTrained.includes(true);
  }),
  habitWeeks: defineInteger(
    (log, { venue, missedPart }) =>
      log.weeklyParts.slice(1, 5).filter((parts) => missedPart in parts[venue]).length,
  ),

  trainingDays: defineDays((log) => log.trainingDays),
  trainingDayCount: defineCount('day', (log) => log.trainingDays),
  competitionDays: defineDays((log) => log.competitionDays),
  restDays: defineDays((log) => log.restDays),
  restDayCount: defineCount('rest day', (log) => log.restDays),
  peakDay: defineDays((log) =>
    log.trainingDays.filter((day) => log.loadByDay[day] === findPeakLoad(log)),
  ),
  peakLoad: defineInteger(findPeakLoad),
  peakShare: definePercent((log) => (100 * findPeakLoad(log)) / log.load),

  checkIns: defineCount('check-in', (log) => log.checkIns),
  item: definePlaceholder('[a-z]+', (text, log) => log.checkIns.some((checkIn) => text in checkIn)),
  score: defineDecimal((log, { item }) => averageField(log.checkIns, item)),
  earlierScore: defineDecimal((log, { item }) => averageField(log.earlierCheckIns, item)),
  direction: defineText('higher|lower', (_, { score, earlierScore }) =>
    Number(score) > Number(earlierScore) ? 'higher' : 'lower',
  ),

  results: definePlaceholder('(?:took|placed|competed) (?:(?!, winning).)+', (text, log) =>
    isListOf(
      text,
      log.competitions.map(({ placing, name }) => `${RESULT_VERBS[placing]} at ${name}`),
    ),
  ),
  wins: defineInteger((log) => countBouts(log, 'wins')),
  bouts: defineInteger((log) => countBouts(log, 'wins') + countBouts(log, 'losses')),
  bestResult: defineText(
    Object.values(RESULT_NAMES).join('|'),
    (log) => RESULT_NAMES[listBestCompetitions(log)[0]?.placing],
  ),
  bestEvent: definePlaceholder('(?:at|on) .+', (text, log) =>
    listBestCompetitions(log).some(({ name, day }) => [`at ${name}`, `on ${day}`].includes(text)),
  ),

  injuryEvents: definePlaceholder('(?:picked up|marked) [^:]+', (text, log) =>
    isListOf(text, listInjuryEvents(log)),
  ),
  unhealedInjuries: defineText('.+', ({ unhealedInjuryNames: names }) =>
    names.length > 1 ? `${names.length} injuries` : names[0],
  ),
};
