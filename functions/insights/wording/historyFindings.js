import { formatDecimal, formatInteger, formatMinutes } from '../../domain/formatting.js';
import { sumLoad } from '../../domain/load.js';
import { sumBy } from '../../domain/math.js';
import { PRIORITY } from './priorities.js';
import { hasSessions } from './weekContext.js';
import { pickVariant } from './phrases.js';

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
  const period = `the last ${countComparedWeeks(context)} weeks`;

  const earlierMaxLoad = Math.max(...earlierWeeks.map(sumLoad));
  if (summary.load > earlierMaxLoad) {
    const text = pickVariant(context, [
      `It is your highest load of ${period}, ahead of ${formatInteger(earlierMaxLoad)}.`,
      `Your load tops ${period}, in which the previous high was ${formatInteger(earlierMaxLoad)}.`,
    ]);
    return { priority: PRIORITY.record, text };
  }

  const maxDuration = findMaxDuration(sessions);
  if (maxDuration <= findMaxDuration(earlierWeeks.flat())) return null;
  const text = pickVariant(context, [
    `One session ran to ${formatMinutes(maxDuration)}, your longest of ${period}.`,
    `You logged your longest session of ${period}: ${formatMinutes(maxDuration)}.`,
  ]);
  return { priority: PRIORITY.record, text };
}

export function describeStreak(context) {
  const weeks = [context.sessions, ...context.earlierWeeks];
  if (weeks.every(hasSessions)) {
    const text = pickVariant(context, [
      `You have trained in every one of the last ${weeks.length} weeks.`,
      `You have kept training going through all of the last ${weeks.length} weeks.`,
    ]);
    return { priority: PRIORITY.routine, text };
  }

  const streakWeekCount = weeks.findIndex((week) => !hasSessions(week));
  if (streakWeekCount < MIN_STREAK_WEEKS) return null;
  const text = pickVariant(context, [
    `You have now trained ${streakWeekCount} weeks in a row.`,
    `Your streak stands at ${streakWeekCount} weeks in a row.`,
  ]);
  return { priority: PRIORITY.streak, text };
}

export function describeEffort(context) {
  const { summary, earlierWeeks } = context;
  if (!hasEnoughHistory(context) || summary.sessionCount < MIN_EFFORT_SESSIONS) return null;

  const earlierSessions = earlierWeeks.flat();
  const usualRpe = sumBy(earlierSessions, (session) => session.rpe) / earlierSessions.length;
  if (Math.abs(summary.avgRpe - usualRpe) < MIN_RPE_CHANGE) return null;

  const isHarder = summary.avgRpe > usualRpe;
  const direction = isHarder ? 'harder' : 'easier';
  const text = pickVariant(context, [
    `Sessions felt ${direction} than your recent average of RPE ${formatDecimal(usualRpe)}.`,
    `You rated the work ${direction} than in recent weeks, which averaged RPE ${formatDecimal(usualRpe)}.`,
  ]);
  if (!isHarder) return { priority: PRIORITY.effortChange, text };

  const suggestion = pickVariant(context, [
    'Make one session next week deliberately easy and technical.',
    'Follow each hard session next week with an easier one.',
  ]);
  return { priority: PRIORITY.effortChange, text, suggestion, isCaution: true };
}
