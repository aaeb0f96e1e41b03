import { COMPETITION_LEVELS, PLACINGS } from './constants.js';
import { compareValues } from './math.js';

/** A competition has no result until it has a placing, whatever its date. */
export function hasResult(competition) {
  return competition.placing !== null;
}

export function isUpcoming(competition, today) {
  return !hasResult(competition) && competition.date > today;
}

export function isResultDue(competition, today) {
  return !hasResult(competition) && competition.date <= today;
}

/** Returns the earliest competition with no result on or after `today`, or undefined. */
export function findNextCompetition(competitions, today) {
  return competitions
    .filter((competition) => !hasResult(competition) && competition.date >= today)
    .sort((first, second) => compareValues(first.date, second.date))[0];
}

/** Sort comparator: the best placing first, then the highest level. */
export function compareResults(first, second) {
  return (
    PLACINGS.indexOf(String(first.placing)) - PLACINGS.indexOf(String(second.placing)) ||
    COMPETITION_LEVELS.indexOf(second.level) - COMPETITION_LEVELS.indexOf(first.level) ||
    compareValues(second.date, first.date) ||
    compareValues(first.name, second.name)
  );
}
