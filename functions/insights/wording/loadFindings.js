import { countDaysBetween } from '../../domain/dates.js';
import { formatDecimal, formatInteger } from '../../domain/formatting.js';
import { isSimilarLoad } from '../../domain/weekComparison.js';
import { formatShare } from './phrases.js';
import { PRIORITY } from './priorities.js';
import { hasSessions } from './weekContext.js';

const HIGH_RATIO = 1.25;
const RAISED_RATIO = 1.1;
const LOW_RATIO = 0.9;

const FIRST_WEEK_FINDING = {
  key: 'first week',
  priority: PRIORITY.loadComparison,
  texts: ['It is the first week of sessions in your log, and the start of your baseline.'],
  headlines: ['Your first week of sessions'],
};

const WEEK_OFF_FINDING = {
  key: 'week off',
  priority: PRIORITY.lighterWeek,
  texts: ['It was a lighter week, with no session in your log.'],
  headlines: null,
};

function describeLighterWeek({ comparison, monday }) {
  const { changePercent, previousLoad, usualLoad, trend } = comparison;
  const finding = { key: `lighter week ${monday}`, priority: PRIORITY.lighterWeek };
  const drop = formatShare(-changePercent);
  const previous = formatInteger(previousLoad);
  if (trend === 'lighter') {
    return {
      ...finding,
      texts: [
        `It was a lighter week, ${drop} below the ${previous} of the week before.`,
        `After a load of ${previous} the week before, this was a lighter week.`,
      ],
      headlines: null,
    };
  }
  if (trend === 'taper') {
    return {
      ...finding,
      texts: [
        `It was a lighter week: a taper of ${drop} from the ${previous} of the week before.`,
        `After a load of ${previous} the week before, this lighter week works as a taper.`,
        `Count it as a taper: a lighter week, ${drop} below the previous week’s ${previous}.`,
      ],
      headlines: ['A week to recharge', 'Room to freshen up'],
      suggestions: [
        'Use any extra freshness next week for sharp, high-quality rounds.',
        'Pick next week’s key session now, and keep the day before it easy.',
        'When you build again, add one session at a time.',
      ],
      addsTraining: true,
    };
  }

  const relation = trend === 'aboveUsual' ? 'above' : 'in line with';
  const usual = formatInteger(usualLoad);
  return {
    ...finding,
    texts: [
      `It was a lighter week than the ${previous} before it, and still ${relation} your usual ${usual}.`,
    ],
    headlines: [`Still ${relation} your usual week`, `Holding ${relation} your usual week`],
  };
}

function describeReturnFromBreak({ sessions, previousSessionDate }) {
  const [firstDate] = sessions.map((session) => session.localDate).sort();
  const days = formatInteger(countDaysBetween(previousSessionDate, firstDate) - 1);
  return {
    key: 'return from break',
    priority: PRIORITY.returnFromBreak,
    texts: [
      `You are back after ${days} days without a logged session.`,
      `You are logging sessions again after a gap of ${days} days.`,
    ],
    headlines: ['Back in training'],
    suggestions: [
      'Settle back into regular training days next week before you add intensity.',
      'Choose next week’s training days now, and keep the first one comfortable.',
    ],
    isCaution: true,
  };
}

function describeAgainstUsual({ ratio, usualLoad }) {
  const usual = formatInteger(usualLoad);
  if (ratio >= HIGH_RATIO) {
    const multiple = `${formatDecimal(ratio)} times`;
    return {
      key: `${multiple} usual`,
      priority: PRIORITY.aboveUsualLoad,
      texts: [
        `It was a big week for you, at ${multiple} your usual ${usual}.`,
        `Your load came to ${multiple} your usual ${usual}.`,
      ],
      headlines: [`${multiple} your usual week`, `A big week: ${multiple} your usual`],
      suggestions: [
        `Aim nearer your usual ${usual} next week, so that this work can settle.`,
        'Hold here or ease off next week rather than stepping up.',
        'Start next week with an easy session or a day off.',
      ],
      isCaution: true,
    };
  }
  if (ratio < LOW_RATIO) {
    return {
      key: 'below usual',
      priority: PRIORITY.loadComparison,
      texts: [
        `The week was on the easier side of your usual ${usual}.`,
        `Against your usual week of ${usual}, this was a quieter one.`,
      ],
      headlines: null,
      suggestions: [
        `If you feel ready, build towards your usual ${usual} next week.`,
        'Put next week’s sessions in your calendar now, starting with the one that matters most.',
      ],
      addsTraining: true,
    };
  }

  const isRaised = ratio >= RAISED_RATIO;
  const relation = isRaised ? 'a little above' : 'in line with';
  return {
    key: `${relation} usual`,
    priority: isRaised ? PRIORITY.loadComparison : PRIORITY.steadyLoad,
    texts: [
      `Your usual week is ${usual}, and this one was ${relation} it.`,
      `Your load was ${relation} your usual week of ${usual}.`,
      `You finished ${relation} your usual ${usual}.`,
    ],
    headlines: [isRaised ? 'A little above your usual week' : 'In line with your usual week'],
  };
}

function describeAgainstPreviousWeek({ load, previousLoad, changePercent }) {
  const percent = `${formatInteger(Math.abs(changePercent))}%`;
  const createFinding = (relation, headlines) => ({
    key: `${relation} previous week`,
    priority: PRIORITY.loadComparison,
    texts: [
      `Your load was ${relation} the ${formatInteger(previousLoad)} of the week before.`,
      `You finished ${relation} the previous week’s load of ${formatInteger(previousLoad)}.`,
    ],
    headlines,
  });

  if (isSimilarLoad(load, previousLoad)) return createFinding('close to', ['A steady week']);
  return load > previousLoad
    ? createFinding(`${percent} above`, [`Up ${percent} on the week before`])
    : createFinding(`${percent} below`, null);
}

/** Compares the week's load with the most informative reference that the history supports. */
export function describeLoad(context) {
  const { summary, comparison, earlierWeeks, previousSessionDate } = context;
  if (summary.load === 0) return hasSessions(earlierWeeks[0]) ? WEEK_OFF_FINDING : null;
  if (previousSessionDate === null) return FIRST_WEEK_FINDING;
  if (!hasSessions(earlierWeeks[0])) return describeReturnFromBreak(context);
  if (comparison.trend) return describeLighterWeek(context);
  return summary.ratio === null
    ? describeAgainstPreviousWeek(comparison)
    : describeAgainstUsual(summary);
}
