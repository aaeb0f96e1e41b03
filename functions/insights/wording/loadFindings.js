import { countDaysBetween } from '../../domain/dates.js';
import { formatDecimal, formatInteger } from '../../domain/formatting.js';
import { isSimilarLoad } from '../../domain/load.js';
import { PRIORITY } from './priorities.js';
import { hasSessions } from './weekContext.js';
import { pickVariant } from './phrases.js';

// summarizeWeek's ratio covers the week itself and this many weeks before it.
const RATIO_EARLIER_WEEKS = 3;
const HIGH_RATIO = 1.25;
const RAISED_RATIO = 1.1;
const LOW_RATIO = 0.85;
const LOAD_TARGET_STEP = 10;

/** Returns null unless every week of the baseline has a session: a gap is not a usual week. */
function getUsualRatio({ summary, earlierWeeks }) {
  return earlierWeeks.slice(0, RATIO_EARLIER_WEEKS).every(hasSessions) ? summary.ratio : null;
}

function formatUsualLoad({ summary }) {
  const usualLoad = summary.load / summary.ratio;
  return formatInteger(Math.ceil(usualLoad / LOAD_TARGET_STEP) * LOAD_TARGET_STEP);
}

function describeLighterWeek(context) {
  const { changePercent, previousLoad, trend } = context.comparison;
  const percent = `${formatInteger(-changePercent)}%`;
  const previous = formatInteger(previousLoad);
  if (trend === 'lighter') {
    const text = pickVariant(context, [
      `It was a lighter week, ${percent} below the ${previous} of the week before.`,
      `After a load of ${previous} the week before, this was a lighter week.`,
    ]);
    return { priority: PRIORITY.lighterWeek, text };
  }

  const ratio = getUsualRatio(context);
  const isBelowUsual = ratio !== null && ratio < LOW_RATIO;
  return {
    priority: PRIORITY.lighterWeek,
    text: pickVariant(context, [
      `It was a lighter week: a taper of ${percent} from the ${previous} of the week before.`,
      `After a load of ${previous} the week before, this lighter week works as a taper.`,
      `Count it as a taper: a lighter week, ${percent} below the previous week’s ${previous}.`,
    ]),
    suggestion: isBelowUsual
      ? pickVariant(context, [
          `When you build again, move towards your usual load of about ${formatUsualLoad(context)} one session at a time.`,
          'If you feel fresh, put your most demanding session early next week.',
        ])
      : pickVariant(context, [
          'Use any extra freshness next week for sharp, high-quality rounds.',
          'Pick next week’s key session now, and keep the day before it easy.',
        ]),
  };
}

function describeReturnFromBreak(context) {
  const [firstDate] = context.sessions.map((session) => session.localDate).sort();
  const days = formatInteger(countDaysBetween(context.previousSessionDate, firstDate) - 1);
  return {
    priority: PRIORITY.returnFromBreak,
    isCaution: true,
    text: pickVariant(context, [
      `You are back after ${days} days without a logged session.`,
      `Your log is running again after a gap of ${days} days.`,
    ]),
    suggestion: pickVariant(context, [
      'Settle back into regular training days next week before you add intensity.',
      'Choose next week’s training days now, and keep the first one comfortable.',
    ]),
  };
}

function describeAgainstUsual(context, ratio) {
  const multiple = `${formatDecimal(ratio)} times`;
  const usual = formatUsualLoad(context);
  if (ratio >= HIGH_RATIO) {
    return {
      priority: PRIORITY.aboveUsualLoad,
      isCaution: true,
      text: pickVariant(context, [
        `It was a big week for you, at ${multiple} your usual load.`,
        `You stepped up to ${multiple} the load of your usual week.`,
        `Against your usual week of about ${usual}, this one was ${multiple} the work.`,
      ]),
      suggestion: pickVariant(context, [
        `Aim nearer your usual ${usual} next week, so that this work can settle.`,
        'Hold here or ease off next week rather than stepping up again.',
        'Start next week with an easy session or a day off.',
      ]),
    };
  }
  if (ratio < LOW_RATIO) {
    return {
      priority: PRIORITY.loadComparison,
      text: pickVariant(context, [
        `The week was on the easier side, at ${multiple} your usual load.`,
        `Against your usual week of about ${usual}, this was a quieter one.`,
      ]),
      suggestion: pickVariant(context, [
        `If you feel ready, add one session next week to move towards your usual ${usual}.`,
        'Put next week’s sessions in your calendar now, starting with the one that matters most.',
      ]),
    };
  }
  const relation = ratio >= RAISED_RATIO ? 'a little above' : 'in line with';
  const text = pickVariant(context, [
    `Your usual week is about ${usual}, and this one was ${relation} it.`,
    `Your load was ${relation} your usual week of about ${usual}.`,
    `You finished ${relation} your usual weekly load, which is about ${usual}.`,
  ]);
  return { priority: PRIORITY.loadComparison, text };
}

function describeAgainstPreviousWeek(context) {
  const { changePercent, previousLoad } = context.comparison;
  const magnitude = Math.abs(changePercent);
  const direction = changePercent > 0 ? 'above' : 'below';
  const relation = isSimilarLoad(changePercent)
    ? 'close to'
    : `${formatInteger(magnitude)}% ${direction}`;
  const text = pickVariant(context, [
    `Your load was ${relation} the ${formatInteger(previousLoad)} of the week before.`,
    `You finished ${relation} the previous week’s load of ${formatInteger(previousLoad)}.`,
  ]);
  return { priority: PRIORITY.loadComparison, text };
}

/** Compares the week's load with the most informative reference that the history supports. */
export function describeLoad(context) {
  const { summary, comparison, earlierWeeks, previousSessionDate } = context;
  if (summary.load === 0) return null;
  if (previousSessionDate === null) {
    const text = 'It is the first week in your log, and the start of your baseline.';
    return { priority: PRIORITY.loadComparison, text };
  }
  if (!hasSessions(earlierWeeks[0])) return describeReturnFromBreak(context);
  if (comparison === null) return null;
  if (comparison.trend) return describeLighterWeek(context);

  const ratio = getUsualRatio(context);
  return ratio === null
    ? describeAgainstPreviousWeek(context)
    : describeAgainstUsual(context, ratio);
}
