// Predicts the duration of a session from the athlete's similar and recent ones.
import { groupBy, sumBy } from '../../functions/domain/math.js';
import {
  countDaysApart,
  getWeeklyDistanceMin,
  isSameWeekday,
  toChoiceKey,
} from './sessionSimilarity.js';

export const DURATION_STEP_MIN = 5;

const SUGGESTION_COUNT = 5;
const MAX_SESSION_COUNT = 200;
// A session of this age has half the weight of today's, and one of twice this age a third.
const HALF_WEIGHT_DAY_COUNT = 7;
const SAME_SLOT_DISTANCE_MIN = 30;
const FIXED_LENGTH_OCCURRENCE_COUNT = 4;
const TYPING_TAP_COUNT = 4;
// Likeliest first. They complete the suggestions of an athlete with few durations of their own.
const COMMON_DURATIONS = {
  training: [60, 90, 75, 120, 45],
  gym: [60, 45, 75, 30, 90],
  cardio: [60, 30, 45, 20, 90],
};

function filterSameSlot(sessions, draft) {
  return sessions.filter(
    (session) => getWeeklyDistanceMin(session, draft) < SAME_SLOT_DISTANCE_MIN,
  );
}

/** A class has a fixed length if two thirds of its latest occurrences, and at least two, share one. */
function filterFixedLength(sessions, draft) {
  const occurrences = filterSameSlot(sessions, draft).slice(0, FIXED_LENGTH_OCCURRENCE_COUNT);
  const minCount = Math.max(2, (occurrences.length * 2) / 3);
  return occurrences.filter(
    ({ durationMin }) =>
      occurrences.filter((other) => other.durationMin === durationMin).length >= minCount,
  );
}

function filterSameWeekday(sessions, draft) {
  return sessions.filter((session) => isSameWeekday(session, draft));
}

function filterSameChoices(sessions, draft) {
  const choiceKey = toChoiceKey(draft);
  return sessions.filter((session) => toChoiceKey(session) === choiceKey);
}

// The sessions of a context divide its share of the likelihood among them, by recency.
const CONTEXTS = [
  { share: 1, filterSessions: filterFixedLength },
  { share: 0.3, filterSessions: filterSameSlot },
  { share: 0.15, filterSessions: filterSameWeekday },
  { share: 0.3, filterSessions: filterSameChoices },
  { share: 0.25, filterSessions: (sessions) => sessions },
];

/** Returns a Map from each duration in `sessions` to its relative likelihood for `draft`. */
function estimateLikelihoods(sessions, draft) {
  const getWeight = ({ localDate }) =>
    1 / (HALF_WEIGHT_DAY_COUNT + countDaysApart(localDate, draft.localDate));
  const likelihoods = new Map();
  for (const { share, filterSessions } of CONTEXTS) {
    const matches = filterSessions(sessions, draft);
    const totalWeight = sumBy(matches, getWeight);
    for (const session of matches) {
      const likelihood = likelihoods.get(session.durationMin) ?? 0;
      likelihoods.set(session.durationMin, likelihood + (share * getWeight(session)) / totalWeight);
    }
  }
  return likelihoods;
}

function roundToStep(durationMin) {
  return Math.max(1, Math.round(durationMin / DURATION_STEP_MIN)) * DURATION_STEP_MIN;
}

/** Timed sessions of 88, 91 and 92 minutes all count as 90. A duration that is always 42 stays. */
function roundDurations(sessions) {
  const durationsByStep = groupBy(
    sessions.map(({ durationMin }) => durationMin),
    roundToStep,
  );
  return sessions.map((session) => {
    const roundedMin = roundToStep(session.durationMin);
    const durations = durationsByStep.get(roundedMin);
    const isHabit = durations.length > 1 && durations.every((other) => other === durations[0]);
    return isHabit ? session : { ...session, durationMin: roundedMin };
  });
}

/** The first suggestion is preselected. Another takes one tap, and each step from it one more. */
function countTaps(suggestions, durationMin) {
  const tapCounts = suggestions.map(
    (suggestion, index) =>
      Math.min(index, 1) + Math.abs(suggestion - durationMin) / DURATION_STEP_MIN,
  );
  return Math.min(TYPING_TAP_COUNT, ...tapCounts.filter(Number.isInteger));
}

/**
 * Picks the likeliest duration, and then each one that saves the most taps. A duration one step from
 * a suggestion can therefore lose to a rarer one that would have to be typed.
 */
function selectDurations(likelihoods) {
  const durations = [...likelihoods.keys()].sort(
    (first, second) => likelihoods.get(second) - likelihoods.get(first),
  );
  if (durations.length <= SUGGESTION_COUNT) return durations;

  const selected = [durations[0]];
  while (selected.length < SUGGESTION_COUNT) {
    const candidates = durations.filter((duration) => !selected.includes(duration));
    const expectedTapCounts = candidates.map((candidate) =>
      sumBy(
        durations,
        (duration) => likelihoods.get(duration) * countTaps([...selected, candidate], duration),
      ),
    );
    selected.push(candidates[expectedTapCounts.indexOf(Math.min(...expectedTapCounts))]);
  }
  return durations.filter((duration) => selected.includes(duration));
}

/**
 * Returns five durations in minutes, likeliest first. `sessions` are newest first, and `draft` has a
 * kind, its choices and a session start.
 */
export function suggestDurations(sessions, draft) {
  const sessionsOfKind = sessions
    .slice(0, MAX_SESSION_COUNT)
    .filter((session) => session.kind === draft.kind);
  const ownDurations = selectDurations(estimateLikelihoods(roundDurations(sessionsOfKind), draft));
  const durations = new Set([...ownDurations, ...COMMON_DURATIONS[draft.kind]]);
  return [...durations].slice(0, SUGGESTION_COUNT);
}
