// Writes the weekly insight from computed findings. No language model is involved.
import {
  formatCount,
  formatDecimal,
  formatInteger,
  formatMinutes,
} from '../../domain/formatting.js';
import { describeCompetitions, describeInjuries } from './eventFindings.js';
import { describeEffort, describeRecord, describeStreak } from './historyFindings.js';
import { describeLoad } from './loadFindings.js';
import { describeGymMix, describeJudoMix } from './mixFindings.js';
import { PRIORITY } from './priorities.js';
import { describePeakDay, describeRestDays } from './scheduleFindings.js';
import { buildWeekContext } from './weekContext.js';
import { describeWellness } from './wellnessFindings.js';
import { pickVariant } from './phrases.js';

/** Weeks read before `weekStart`. With the week itself, they match the 8-week trend in Stats. */
export const INSIGHT_HISTORY_WEEKS = 7;

const MAX_FINDINGS = 3;

// Each takes the week context and returns one finding or null. The text keeps this order.
const FINDING_RULES = [
  describeCompetitions,
  describeInjuries,
  describeLoad,
  describeRecord,
  describeEffort,
  describeJudoMix,
  describeRestDays,
  describeWellness,
  describeGymMix,
  describePeakDay,
  describeStreak,
];

const GENERAL_SUGGESTIONS = [
  'Pick one technique to sharpen next week, and note how it goes after each session.',
  'Set one goal for next week’s first session before you step on the mat.',
  'Ask your coach or a partner for one thing to work on next week.',
  'Give one practice next week a theme, such as grips or transitions.',
  'After each session next week, note one thing that worked.',
];

function describeFigures(context) {
  const { summary } = context;
  const sessions = formatCount(summary.sessionCount, 'session');
  if (summary.sessionCount === 0) return `${sessions} this week.`;

  const time = formatMinutes(summary.minutes);
  const load = formatInteger(summary.load);
  const rpe = `${summary.sessionCount === 1 ? 'an' : 'an average'} RPE of ${formatDecimal(summary.avgRpe)}`;
  return pickVariant(context, [
    `${sessions}, ${time} and a load of ${load} this week, at ${rpe}.`,
    `${sessions} and ${time} of training gave you a load of ${load}, with ${rpe}.`,
    `This week: ${sessions}, ${time}, a load of ${load} and ${rpe}.`,
    `You logged ${sessions} for a load of ${load}: ${time} at ${rpe}.`,
  ]);
}

function rotateItems(items, offset) {
  return items.map((_, index) => items[(index + offset) % items.length]);
}

/** Returns the findings to write up, highest priority first. */
function selectTopFindings(context, findings) {
  const notableFindings = findings
    .filter((finding) => finding.priority > PRIORITY.routine)
    .sort((first, second) => second.priority - first.priority);
  const routineFindings = findings.filter((finding) => finding.priority === PRIORITY.routine);
  const rankedFindings = [...notableFindings, ...rotateItems(routineFindings, context.weekNumber)];
  return rankedFindings.slice(0, MAX_FINDINGS);
}

function selectSuggestion(context, findings) {
  const source =
    findings.find((finding) => finding.isCaution) ?? findings.find((finding) => finding.suggestion);
  return source?.suggestion ?? pickVariant(context, GENERAL_SUGGESTIONS);
}

/**
 * Returns { body, metrics } for the week that starts on the Monday `weekStart`, ignoring later
 * records. `body` has three paragraphs: the figures, the top findings and one suggestion.
 */
export function composeInsight({ weekStart, sessions, checkIns, injuries, competitions }) {
  const context = buildWeekContext(
    { weekStart, sessions, checkIns, injuries, competitions },
    INSIGHT_HISTORY_WEEKS,
  );
  const findings = FINDING_RULES.map((applyRule) => applyRule(context)).filter(Boolean);
  const topFindings = selectTopFindings(context, findings);
  const paragraphs = [
    describeFigures(context),
    findings
      .filter((finding) => topFindings.includes(finding))
      .map((finding) => finding.text)
      .join(' '),
    selectSuggestion(context, topFindings),
  ];
  const { minutes, load, sessionCount, avgRpe } = context.summary;
  return {
    body: paragraphs.join('\n\n'),
    metrics: { minutes, load, sessions: sessionCount, avgRpe },
  };
}
