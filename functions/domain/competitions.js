import { COMPETITION_LEVELS, PLACINGS } from './constants.js';
import { compareValues } from './math.js';

/** Sort comparator: the best placing first, then the highest level. */
export function compareResults(first, second) {
  return (
    PLACINGS.indexOf(String(first.placing)) - PLACINGS.indexOf(String(second.placing)) ||
    COMPETITION_LEVELS.indexOf(second.level) - COMPETITION_LEVELS.indexOf(first.level) ||
    compareValues(second.date, first.date) ||
    compareValues(first.name, second.name)
  );
}
