// Writes the weekly insight from computed findings. No language model is involved.
import {
  formatCount,
  formatDecimal,
  formatInteger,
  formatMinutes,
} from '../../domain/formatting.js';
import { countEstimatedRpes } from '../../domain/load.js';
import {
  listFindings,
  rankFindings,
  removeRepeatedFindings,
  REPEAT_CHECK_WEEKS,
} from './findings.js';
import { pickVariant } from './phrases.js';
import { buildWeekContext, COMPARED_WEEKS } from './weekContext.js';

/** The number of weeks before `weekStart` whose records affect an insight. */
export const INSIGHT_HISTORY_WEEKS = COMPARED_WEEKS + REPEAT_CHECK_WEEKS;

const MAX_FINDINGS = 3;

const GENERAL_SUGGESTIONS = [
  'Pick one technique to sharpen next week, and note how it goes after each session.',
  'Set one goal for next week’s first session before you warm up.',
  'Ask your coach or a partner for one thing to work on next week.',
  'Give one practice next week a theme, such as timing or defence.',
  'After each session next week, note one thing that worked.',
];

/** 'an RPE of 7.0' or 'an estimated average RPE of 6.5' */
function describeRpe({ sessions, summary }) {
  const qualifier = countEstimatedRpes(sessions) > 0 ? 'estimated ' : '';
  const noun = summary.sessionCount === 1 ? 'RPE' : 'average RPE';
  return `an ${qualifier}${noun} of ${formatDecimal(summary.avgRpe)}`;
}

function describeFigures(context) {
  const { summary } = context;
  const sessions = formatCount(summary.sessionCount, 'session');
  if (summary.sessionCount === 0) return `${sessions} this week.`;

  const time = formatMinutes(summary.minutes);
  const load = formatInteger(summary.load);
  const rpe = describeRpe(context);
  return pickVariant(context, [
    `${sessions}, ${time} and a load of ${load} this week, at ${rpe}.`,
    `${sessions} and ${time} of training gave you a load of ${load}, with ${rpe}.`,
    `This week: ${sessions}, ${time}, a load of ${load} and ${rpe}.`,
    `You logged ${sessions} for a load of ${load}: ${time} at ${rpe}.`,
  ]);
}

function listHeadlines({ summary }, topFindings) {
  const sessions = formatCount(summary.sessionCount, 'session');
  const source = topFindings.find(({ headlines }) => headlines);
  return source?.headlines ?? [`${sessions} logged`, `${sessions} in the log`];
}

function listSuggestions(topFindings, needsCaution) {
  const source =
    topFindings.find(({ isCaution }) => isCaution) ??
    topFindings.find(
      ({ suggestions, addsTraining }) => suggestions && !(addsTraining && needsCaution),
    );
  return source?.suggestions ?? GENERAL_SUGGESTIONS;
}

/**
 * `records` is { weekStart, sessions, checkIns, injuries, competitions }. Returns
 * { headline, body, metrics } for the week that starts on the Monday `weekStart`, ignoring later
 * records. The paragraphs of `body` are the figures, the top findings if any, and one suggestion.
 */
export function composeInsight(records) {
  const context = buildWeekContext(records);
  const { summary, activeInjuries, weekNumber } = context;
  const findings = listFindings(context);
  const newFindings = removeRepeatedFindings(findings, records, weekNumber);
  const topFindings = rankFindings(newFindings, weekNumber).slice(0, MAX_FINDINGS);
  const needsCaution = activeInjuries.length > 0 || findings.some(({ isCaution }) => isCaution);

  const paragraphs = [
    describeFigures(context),
    findings
      .filter((finding) => topFindings.includes(finding))
      .map(({ texts }) => pickVariant(context, texts))
      .join(' '),
    pickVariant(context, listSuggestions(topFindings, needsCaution)),
  ];
  const { minutes, load, sessionCount, avgRpe } = summary;
  return {
    headline: pickVariant(context, listHeadlines(context, topFindings)),
    body: paragraphs.filter(Boolean).join('\n\n'),
    metrics: { minutes, load, sessions: sessionCount, avgRpe },
  };
}
