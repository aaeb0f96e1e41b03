import { GYM_FOCUSES } from '../../domain/constants.js';
import { computeFocusShares } from '../../domain/focus.js';
import { formatMinutes } from '../../domain/formatting.js';
import { FOCUS_LABELS } from '../../domain/labels.js';
import { apportionTotal, sumValues } from '../../domain/math.js';
import { getTrainingTypeLabel, sumTrainingTypeTotals } from '../../domain/sports.js';
import { formatList } from './phrases.js';
import { PRIORITY } from './priorities.js';

// A training type or gym focus is a habit if it was trained in 3 of the 4 previous weeks.
const HABIT_WINDOW_WEEKS = 4;
const MIN_HABIT_WEEKS = 3;
const MAX_LISTED_PARTS = 3;

/** Returns [{ name, minutes }] for the training types in `sessions`. Sports can share a name. */
function listTrainingParts(sessions) {
  const minutesByName = {};
  for (const { sport, type, minutes } of sumTrainingTypeTotals(sessions)) {
    const name = getTrainingTypeLabel(sport, type).toLowerCase();
    minutesByName[name] = (minutesByName[name] ?? 0) + minutes;
  }
  const exactMinutes = Object.values(minutesByName);
  const roundedMinutes = apportionTotal(Math.round(sumValues(exactMinutes)), exactMinutes);
  return Object.keys(minutesByName)
    .map((name, index) => ({ name, minutes: roundedMinutes[index] }))
    .filter(({ name }) => name !== 'other');
}

/** Returns [{ name, minutes }] for the gym focuses in `sessions`. */
function listGymParts(sessions) {
  const { byFocus } = computeFocusShares(sessions);
  return GYM_FOCUSES.filter((focus) => byFocus[focus].sessionCount > 0).map((focus) => ({
    name: FOCUS_LABELS[focus].toLowerCase(),
    minutes: byFocus[focus].minutes,
  }));
}

/** Returns { name, weekCount } for a habit that this week lacks, or undefined. */
function findMissedHabit({ sessions, earlierWeeks }, listParts) {
  const listNames = (weekSessions) => listParts(weekSessions).map((part) => part.name);
  const currentNames = listNames(sessions);
  const earlierNames = earlierWeeks.slice(0, HABIT_WINDOW_WEEKS).flatMap(listNames);
  return earlierNames
    .filter((name) => !currentNames.includes(name))
    .map((name) => ({ name, weekCount: earlierNames.filter((other) => other === name).length }))
    .find(({ weekCount }) => weekCount >= MIN_HABIT_WEEKS);
}

function describeMissedHabit({ name, weekCount }, venue) {
  const frequency = `${weekCount} of the previous ${HABIT_WINDOW_WEEKS} weeks`;
  return {
    key: `no ${name}`,
    priority: PRIORITY.missedHabit,
    texts: [
      `Your ${venue} time had no ${name}, which it included in ${frequency}.`,
      `After featuring in ${frequency}, ${name} was not part of your ${venue} time.`,
    ],
    headlines: null,
    suggestions: [`Make room for ${name} once next week.`, `Bring ${name} back early next week.`],
    addsTraining: true,
  };
}

function describeMix(context, listParts, venue) {
  const parts = listParts(context.sessions)
    .filter(({ minutes }) => minutes > 0)
    .sort((first, second) => second.minutes - first.minutes);
  if (parts.length === 0) return null;

  const missedHabit = findMissedHabit(context, listParts);
  if (missedHabit) return describeMissedHabit(missedHabit, venue);

  const partTexts = parts
    .slice(0, MAX_LISTED_PARTS)
    .map(({ name, minutes }) => `${formatMinutes(minutes)} of ${name}`);
  const list = formatList(partTexts);
  return {
    key: list,
    priority: PRIORITY.routine,
    texts: [`Your ${venue} time included ${list}.`, `Your ${venue} work covered ${list}.`],
    headlines: [`A week with ${partTexts[0]}`, `You put in ${partTexts[0]}`],
  };
}

export function describeTrainingMix(context) {
  return describeMix(context, listTrainingParts, 'class');
}

export function describeGymMix(context) {
  return describeMix(context, listGymParts, 'gym');
}
