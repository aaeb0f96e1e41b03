import { formatDecimal, formatInteger, formatMinutes } from '../../domain/formatting.js';
import { countEstimatedRpes, sumLoad } from '../../domain/load.js';
import { computeMean } from '../../domain/math.js';
import { PRIORITY } from './priorities.js';
import { hasSessions } from './weekContext.js';

const MIN_TRAINED_WEEKS = 4;
const MIN_STREAK_WEEKS = 3;
const MIN_EFFORT_SESSIONS = 3;
const MIN_RPE_CHANGE = 1;

function hasEnoughHistory({ earlierWeeks }) {
  return earlierWeeks.filter(hasSessions).length >= MIN_TRAINED_WEEKS;
}

/** Counts the weeks from the oldest trained week of the window through this one. */
function countComparedWeeks({ earlierWeeks }) {
  return earlierWeeks.map(hasSessions).lastIndexOf(true) + 2;
}

function findMaxDuration(sessions) {
  return Math.max(...sessions.map((session) => session.durationMin));
}

export function describeRecord(context) {
  if (!hasEnoughHistory(context)) return null;
  const { summary, sessions, earlierWeeks } = context;
  const weekCount = countComparedWeeks(context);
  const period = `the last ${weekCount} weeks`;

  const earlierMaxLoad = Math.max(...earlierWeeks.map(sumLoad));
  if (summary.load > earlierMaxLoad) {
    return {
      key: `highest load ${summary.load}`,
      priority: PRIORITY.record,
      texts: [
        `It is your highest load of ${period}, ahead of ${formatInteger(earlierMaxLoad)}.`,
        `Your load tops ${period}, in which the previous high was ${formatInteger(earlierMaxLoad)}.`,
      ],
      headlines: [
        `Your highest load in ${weekCount} weeks`,
        `Your biggest week of the last ${weekCount}`,
      ],
    };
  }

  const maxDuration = findMaxDuration(sessions);
  if (maxDuration <= findMaxDuration(earlierWeeks.flat())) return null;
  const time = formatMinutes(maxDuration);
  return {
    key: `longest session ${time}`,
    priority: PRIORITY.record,
    texts: [
      `One session ran to ${time}, your longest of ${period}.`,
      `You logged your longest session of ${period}: ${time}.`,
    ],
    headlines: [`Your longest session in ${weekCount} weeks`, `A session of ${time}`],
  };
}

export function describeStreak(context) {
  const weeks = [context.sessions, ...context.earlierWeeks];
  if (weeks.every(hasSessions)) {
    return {
      key: 'unbroken streak',
      priority: PRIORITY.routine,
      texts: [`You have trained in every one of the last ${weeks.length} weeks.`],
      headlines: [`Training in ${weeks.length} weeks out of ${weeks.length}`],
    };
  }

  const streakWeekCount = weeks.findIndex((week) => !hasSessions(week));
  if (streakWeekCount < MIN_STREAK_WEEKS) return null;
  const streak = `${streakWeekCount} weeks in a row`;
  return {
    key: streak,
    priority: PRIORITY.streak,
    texts: [`You have now trained ${streak}.`, `Your streak stands at ${streak}.`],
    headlines: [streak],
  };
}

export function describeEffort(context) {
  const { summary, sessions, earlierWeeks } = context;
  if (!hasEnoughHistory(context) || summary.sessionCount < MIN_EFFORT_SESSIONS) return null;

  const earlierSessions = earlierWeeks.flat();
  // An estimated RPE is not a rating, so it cannot show how a session felt.
  if (countEstimatedRpes([...sessions, ...earlierSessions]) > 0) return null;
  const usualRpe = computeMean(earlierSessions.map(({ rpe }) => rpe));
  if (Math.abs(summary.avgRpe - usualRpe) < MIN_RPE_CHANGE) return null;

  const isHarder = summary.avgRpe > usualRpe;
  const direction = isHarder ? 'harder' : 'easier';
  const finding = {
    key: `${direction} at RPE ${Math.round(summary.avgRpe)}`,
    priority: PRIORITY.effortChange,
    texts: [
      `Sessions felt ${direction} than your recent average of RPE ${formatDecimal(usualRpe)}.`,
      `You rated the work ${direction} than in recent weeks, which averaged RPE ${formatDecimal(usualRpe)}.`,
    ],
  };
  if (!isHarder) return { ...finding, headlines: null };
  return {
    ...finding,
    headlines: ['A week of harder sessions', 'The effort went up'],
    suggestions: [
      'Make one session next week deliberately easy and technical.',
      'Follow each hard session next week with an easier one.',
    ],
    isCaution: true,
  };
}
