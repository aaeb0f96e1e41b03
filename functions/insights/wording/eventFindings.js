import { hasMedal } from '../../domain/belts.js';
import { compareResults } from '../../domain/competitions.js';
import { BODY_PARTS } from '../../domain/constants.js';
import { formatCount, formatInjurySite } from '../../domain/formatting.js';
import { isInjuryActive } from '../../domain/injuries.js';
import { MEDAL_LABELS, PLACING_LABELS } from '../../domain/labels.js';
import { compareValues, sumValues } from '../../domain/math.js';
import { formatList, getWeekdayName } from './phrases.js';
import { PRIORITY } from './priorities.js';
import { hasSessions } from './weekContext.js';

const NAMED_BODY_PARTS = BODY_PARTS.filter((bodyPart) => bodyPart !== 'other');
const MAX_HEADLINE_NAME_LENGTH = 28;

const INJURED_SUGGESTIONS = [
  'Talk next week’s plan through with your coach before the first session.',
  'Use your session notes next week to record what you adapted or left out.',
  'Tell your training partners what you are working around before you start.',
  'Check that your injury log and its expected return date are up to date.',
];

/** Joins the texts of [{ date, text }] in date order. On one date, an onset precedes a healing. */
function formatEvents(events) {
  const sortedEvents = [...events].sort(
    (first, second) =>
      compareValues(first.date, second.date) || compareValues(second.text, first.text),
  );
  return formatList(sortedEvents.map(({ text }) => text));
}

function formatResult(competition) {
  const { name, placing } = competition;
  if (hasMedal(competition)) return `took ${MEDAL_LABELS[placing].toLowerCase()} at ${name}`;
  return placing === 'dnp' ? `competed at ${name}` : `placed ${PLACING_LABELS[placing]} at ${name}`;
}

function formatResultHeadline(context, { name, date, placing }) {
  const result =
    placing === 'dnp' ? 'Competed' : (MEDAL_LABELS[placing] ?? PLACING_LABELS[placing]);
  return name.length <= MAX_HEADLINE_NAME_LENGTH
    ? `${result} at ${name}`
    : `${result} on ${getWeekdayName(context, date)}`;
}

/** Returns null if `field` is unknown for any competition. */
function sumBouts(competitions, field) {
  const counts = competitions.map((competition) => competition[field]);
  return counts.every(Number.isInteger) ? sumValues(counts) : null;
}

function formatBouts(competitions) {
  const winCount = sumBouts(competitions, 'wins');
  const lossCount = sumBouts(competitions, 'losses');
  if (!winCount) return '';
  if (lossCount === null) return `, winning ${formatCount(winCount, 'bout')}`;
  return `, winning ${winCount} of ${formatCount(winCount + lossCount, 'bout')}`;
}

export function describeCompetitions(context) {
  const { competitions, monday } = context;
  if (competitions.length === 0) return null;

  const results = competitions.map((competition) => ({
    date: competition.date,
    text: formatResult(competition),
  }));
  const [bestResult] = [...competitions].sort(compareResults);
  return {
    key: `competitions ${monday}`,
    priority: PRIORITY.competition,
    texts: [`You ${formatEvents(results)}${formatBouts(competitions)}.`],
    headlines: [formatResultHeadline(context, bestResult)],
    suggestions: [
      'While the competition is fresh, note one thing that worked and one to drill.',
      'Pick one exchange from the competition to work through at your next practice.',
    ],
  };
}

/** Returns, for example, 'left knee injury' or '2 injuries'. */
function formatInjuries(injuries) {
  if (injuries.length > 1) return `${injuries.length} injuries`;
  const [injury] = injuries;
  if (!NAMED_BODY_PARTS.includes(injury.bodyPart)) return 'injury';
  return `${formatInjurySite(injury).toLowerCase()} injury`;
}

/** Returns [{ date, text }] for the onset and the healing of `injury`, if they are in the week. */
function listInjuryEvents(context, injury) {
  const { onsetDate, healedDate } = injury;
  const isInWeek = (date) => date >= context.monday && date <= context.sunday;
  const subject = `your ${formatInjuries([injury])}`;
  const events = [];
  if (isInWeek(onsetDate)) {
    const text = `picked up ${subject} on ${getWeekdayName(context, onsetDate)}`;
    events.push({ date: onsetDate, text });
  }
  if (!isInjuryActive(injury) && isInWeek(healedDate)) {
    const text = `marked ${subject} healed as of ${getWeekdayName(context, healedDate)}`;
    events.push({ date: healedDate, text });
  }
  return events;
}

/** An unchanged injury is a finding only after a week that had no insight. */
export function describeInjuries(context) {
  const { injuries, activeInjuries, earlierWeeks, monday } = context;
  const finding = { key: `injuries ${monday}`, priority: PRIORITY.injury, isCaution: true };
  const events = injuries.flatMap((injury) => listInjuryEvents(context, injury));

  if (events.length === 0) {
    if (activeInjuries.length === 0 || hasSessions(earlierWeeks[0])) return null;
    return {
      ...finding,
      texts: [`You ended the week with your ${formatInjuries(activeInjuries)} not yet healed.`],
      headlines: null,
      suggestions: INJURED_SUGGESTIONS,
    };
  }
  if (activeInjuries.length > 0) {
    return {
      ...finding,
      texts: [`You ${formatEvents(events)}.`],
      headlines: ['Recovery comes first', 'Time to look after yourself'],
      suggestions: INJURED_SUGGESTIONS,
    };
  }
  return {
    ...finding,
    texts: [`You ${formatEvents(events)}: welcome back.`],
    headlines: ['Back from injury', 'Healed and back'],
    suggestions: [
      'Agree with your coach how next week builds back towards full training.',
      'Check in each day next week, so that you can see how the return is going.',
    ],
  };
}
