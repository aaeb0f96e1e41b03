import { GYM_FOCUSES, JUDO_TYPES } from '../../domain/constants.js';
import { computeFocusShares } from '../../domain/focus.js';
import { formatMinutes } from '../../domain/formatting.js';
import { FOCUS_LABELS, JUDO_TYPE_LABELS } from '../../domain/labels.js';
import { sumMinutes } from '../../domain/load.js';
import { PRIORITY } from './priorities.js';
import { formatList, pickVariant } from './phrases.js';

// A judo type or gym focus is a habit if it was trained in 3 of the 4 previous weeks.
const HABIT_WINDOW_WEEKS = 4;
const MIN_HABIT_WEEKS = 3;
const NAMED_JUDO_TYPES = JUDO_TYPES.filter((judoType) => judoType !== 'other');

/** Returns [{ name, minutes }] for the judo types in `sessions`. */
function listJudoParts(sessions) {
  return NAMED_JUDO_TYPES.map((judoType) => ({
    name: JUDO_TYPE_LABELS[judoType].toLowerCase(),
    minutes: sumMinutes(sessions.filter((session) => session.judoType === judoType)),
  })).filter((part) => part.minutes > 0);
}

/** Returns [{ name, minutes }] for the gym focuses in `sessions`. */
function listGymParts(sessions) {
  const { byFocus } = computeFocusShares(sessions);
  return GYM_FOCUSES.map((focus) => ({
    name: FOCUS_LABELS[focus].toLowerCase(),
    minutes: byFocus[focus].minutes,
  })).filter((part) => part.minutes > 0);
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

function describeMissedHabit(context, { name, weekCount }, venue) {
  const frequency = `${weekCount} of the previous ${HABIT_WINDOW_WEEKS} weeks`;
  return {
    priority: PRIORITY.missedHabit,
    text: pickVariant(context, [
      `Your ${venue} time had no ${name}, which you trained in ${frequency}.`,
      `After featuring in ${frequency}, ${name} was not part of your ${venue} time.`,
    ]),
    suggestion: pickVariant(context, [
      `Make room for ${name} in one ${venue} session next week.`,
      `Bring ${name} back in your first ${venue} session next week.`,
    ]),
  };
}

function describeMix(context, listParts, venue) {
  const parts = listParts(context.sessions).sort((first, second) => second.minutes - first.minutes);
  if (parts.length === 0) return null;

  const missedHabit = findMissedHabit(context, listParts);
  if (missedHabit) return describeMissedHabit(context, missedHabit, venue);

  const list = formatList(parts.map(({ name, minutes }) => `${formatMinutes(minutes)} of ${name}`));
  const text = pickVariant(context, [
    `Your ${venue} time included ${list}.`,
    `Your ${venue} work covered ${list}.`,
  ]);
  return { priority: PRIORITY.routine, text };
}

export function describeJudoMix(context) {
  return describeMix(context, listJudoParts, 'mat');
}

export function describeGymMix(context) {
  return describeMix(context, listGymParts, 'gym');
}
