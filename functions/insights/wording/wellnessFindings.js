import { LIMITS, WELLNESS_ITEMS } from '../../domain/constants.js';
import { formatDecimal } from '../../domain/formatting.js';
import { WELLNESS_LABELS } from '../../domain/labels.js';
import { computeMean } from '../../domain/math.js';
import { normalizeScores } from '../../domain/wellness.js';
import { PRIORITY } from './priorities.js';

const MIN_WEEK_CHECK_INS = 3;
const MIN_EARLIER_CHECK_INS = 7;
const MIN_SCORE_CHANGE = 0.5;

const DECLINE_SUGGESTIONS = {
  sleep: [
    'Plan an early night before your hardest session next week.',
    'Next week, move a hard session if it falls after a poor night.',
  ],
  energy: [
    'Save next week’s hardest session for a day when your energy is good.',
    'On a low-energy day next week, swap hard rounds for technique.',
  ],
  soreness: [
    'Leave an easy day between your hard sessions next week.',
    'Open next week with light technique rather than hard rounds.',
  ],
  mood: [
    'Make room next week for the kind of session you enjoy most.',
    'Arrange one session next week with a partner you like working with.',
  ],
  stress: [
    'Keep next week’s plan simple, and count a short session as a win.',
    'Fit next week’s hard sessions around your busiest days, not on top of them.',
  ],
};

/** Returns { item, improvement } for the largest notable decline, else for the largest improvement. */
function findMainChange({ checkIns, earlierCheckIns }) {
  const changes = WELLNESS_ITEMS.map((item, index) => {
    const getScore = (checkIn) => normalizeScores(checkIn)[index];
    const improvement =
      computeMean(checkIns.map(getScore)) - computeMean(earlierCheckIns.map(getScore));
    return { item, improvement };
  }).sort((first, second) => first.improvement - second.improvement);
  return changes[0].improvement <= -MIN_SCORE_CHANGE ? changes[0] : changes[changes.length - 1];
}

export function describeWellness(context) {
  const { checkIns, earlierCheckIns } = context;
  if (checkIns.length < MIN_WEEK_CHECK_INS) return null;
  if (earlierCheckIns.length < MIN_EARLIER_CHECK_INS) return null;

  const { item, improvement } = findMainChange(context);
  if (Math.abs(improvement) < MIN_SCORE_CHANGE) {
    return {
      key: 'steady check-ins',
      priority: PRIORITY.routine,
      texts: [
        `Your ${checkIns.length} check-ins were in line with recent weeks.`,
        `Across ${checkIns.length} check-ins, you felt much as you have lately.`,
      ],
      headlines: ['Steady check-ins'],
    };
  }

  const name = WELLNESS_LABELS[item].toLowerCase();
  const mean = computeMean(checkIns.map((checkIn) => checkIn[item]));
  const earlierMean = computeMean(earlierCheckIns.map((checkIn) => checkIn[item]));
  const direction = mean > earlierMean ? 'higher' : 'lower';
  const score = `${formatDecimal(mean)} out of ${LIMITS.wellnessScore.max}`;
  const finding = {
    key: `${name} ${direction} at ${Math.round(mean)}`,
    texts: [
      `Your check-ins put ${name} at ${score}, ${direction} than your recent ${formatDecimal(earlierMean)}.`,
      `You rated ${name} ${direction} than in recent weeks: ${score}, against ${formatDecimal(earlierMean)}.`,
    ],
  };
  if (improvement > 0) {
    return {
      ...finding,
      priority: PRIORITY.wellnessImprovement,
      headlines: [`Your ${name} scores improved`, `A better week for ${name}`],
    };
  }
  return {
    ...finding,
    priority: PRIORITY.wellnessDecline,
    headlines: null,
    suggestions: DECLINE_SUGGESTIONS[item],
    isCaution: true,
  };
}
