import { hasMedal } from '../../domain/belts.js';
import { BODY_PARTS } from '../../domain/constants.js';
import { formatCount, formatInjurySite } from '../../domain/formatting.js';
import { isInjuryActive, wasInjuredBetween } from '../../domain/injuries.js';
import { MEDAL_LABELS, PLACING_LABELS } from '../../domain/labels.js';
import { compareValues, sumBy } from '../../domain/math.js';
import { PRIORITY } from './priorities.js';
import { formatList, pickVariant } from './phrases.js';

const NAMED_BODY_PARTS = BODY_PARTS.filter((bodyPart) => bodyPart !== 'other');

function formatResult(competition) {
  const { name, placing } = competition;
  if (hasMedal(competition)) return `took ${MEDAL_LABELS[placing].toLowerCase()} at ${name}`;
  return placing === 'dnp' ? `competed at ${name}` : `placed ${PLACING_LABELS[placing]} at ${name}`;
}

export function describeCompetitions(context) {
  const { competitions } = context;
  if (competitions.length === 0) return null;

  const results = competitions
    .map((competition) => ({ date: competition.date, text: formatResult(competition) }))
    .sort(
      (first, second) =>
        compareValues(first.date, second.date) || compareValues(first.text, second.text),
    );
  const winCount = sumBy(competitions, (competition) => competition.wins);
  const boutCount = winCount + sumBy(competitions, (competition) => competition.losses);
  const bouts = winCount > 0 ? `, winning ${winCount} of ${formatCount(boutCount, 'bout')}` : '';
  return {
    priority: PRIORITY.competition,
    text: `You ${formatList(results.map((result) => result.text))}${bouts}.`,
    suggestion: pickVariant(context, [
      'While the competition is fresh, note one thing that worked and one to drill.',
      'Pick one exchange from the competition to work through at your next practice.',
    ]),
  };
}

/** Returns, for example, 'left knee injury' or '2 injuries'. */
function formatInjuries(injuries) {
  if (injuries.length > 1) return `${injuries.length} injuries`;
  const [injury] = injuries;
  if (!NAMED_BODY_PARTS.includes(injury.bodyPart)) return 'injury';
  return `${formatInjurySite(injury).toLowerCase()} injury`;
}

function describeActiveInjuries(context, injuries) {
  const subject = formatInjuries(injuries);
  return {
    priority: PRIORITY.injury,
    isCaution: true,
    text: pickVariant(context, [
      `You ended the week with your ${subject} not yet marked healed.`,
      `Your log shows your ${subject} as ongoing.`,
      `You were also managing your ${subject}.`,
    ]),
    suggestion: pickVariant(context, [
      'Talk next week’s plan through with your coach before the first session.',
      'Use your session notes next week to record what you adapted or left out.',
      'Tell your training partners what you are working around before you start.',
      'Check that your injury log and its expected return date are up to date.',
    ]),
  };
}

function describeHealedInjuries(context, injuries) {
  const subject = formatInjuries(injuries);
  return {
    priority: PRIORITY.injury,
    isCaution: true,
    text: pickVariant(context, [
      `You marked your ${subject} healed: welcome back.`,
      `The good news is that you marked your ${subject} healed.`,
    ]),
    suggestion: pickVariant(context, [
      'Agree with your coach how next week builds back towards full training.',
      'Check in each day next week, so that you can see how the return is going.',
    ]),
  };
}

/** Returns whether `injury` had begun and not yet healed at the end of `date`. */
function isActiveAfter(injury, date) {
  return injury.onsetDate <= date && (isInjuryActive(injury) || injury.healedDate > date);
}

export function describeInjuries(context) {
  const { injuries, monday, sunday } = context;
  const activeInjuries = injuries.filter((injury) => isActiveAfter(injury, sunday));
  if (activeInjuries.length > 0) return describeActiveInjuries(context, activeInjuries);

  const healedInjuries = injuries.filter((injury) => wasInjuredBetween([injury], monday, sunday));
  return healedInjuries.length > 0 ? describeHealedInjuries(context, healedInjuries) : null;
}
