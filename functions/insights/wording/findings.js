import { shiftWeek } from '../../domain/dates.js';
import { describeCompetitions, describeInjuries } from './eventFindings.js';
import { describeEffort, describeRecord, describeStreak } from './historyFindings.js';
import { describeLoad } from './loadFindings.js';
import { describeGymMix, describeTrainingMix } from './mixFindings.js';
import { PRIORITY } from './priorities.js';
import { describePeakDay, describeRestDays } from './scheduleFindings.js';
import { buildWeekContext, hasSessions } from './weekContext.js';
import { describeWellness } from './wellnessFindings.js';

/** removeRepeatedFindings recomputes the findings of this many earlier weeks. */
export const REPEAT_CHECK_WEEKS = 2;

// Each takes the week context and returns one finding or null. The text keeps this order.
const FINDING_RULES = [
  describeCompetitions,
  describeInjuries,
  describeLoad,
  describeRecord,
  describeEffort,
  describeTrainingMix,
  describeGymMix,
  describeRestDays,
  describePeakDay,
  describeWellness,
  describeStreak,
];

/** Returns every finding that is true of the week, each with the `ruleIndex` of its rule. */
export function listFindings(context) {
  return FINDING_RULES.flatMap((applyRule, ruleIndex) => {
    const finding = applyRule(context);
    return finding ? [{ ...finding, ruleIndex }] : [];
  });
}

/** A week without sessions has no insight, and so no findings. */
function listEarlierKeys(records, weeksBefore) {
  const weekStart = shiftWeek(records.weekStart, -weeksBefore);
  const context = buildWeekContext({ ...records, weekStart });
  return hasSessions(context.sessions) ? listFindings(context).map(({ key }) => key) : [];
}

/**
 * Removes every finding that last week's insight can have stated. A finding is kept in the week
 * that it becomes true. From its third week on, it is kept in alternate weeks.
 */
export function removeRepeatedFindings(findings, records, weekNumber) {
  const lastWeekKeys = listEarlierKeys(records, 1);
  const olderKeys = listEarlierKeys(records, REPEAT_CHECK_WEEKS);
  return findings.filter(({ key, ruleIndex }) => {
    const isAlternateWeek = (weekNumber + ruleIndex) % 2 === 0;
    return !lastWeekKeys.includes(key) || (olderKeys.includes(key) && isAlternateWeek);
  });
}

function rotateItems(items, offset) {
  return items.map((_, index) => items[(index + offset) % items.length]);
}

/** Returns `findings` with the highest priority first. */
export function rankFindings(findings, weekNumber) {
  const notableFindings = findings
    .filter((finding) => finding.priority > PRIORITY.routine)
    .sort((first, second) => second.priority - first.priority);
  const routineFindings = findings.filter((finding) => finding.priority === PRIORITY.routine);
  return [...notableFindings, ...rotateItems(routineFindings, weekNumber)];
}
