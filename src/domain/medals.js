import { hasMedal } from '../../functions/domain/belts.js';
import { compareResults } from '../../functions/domain/competitions.js';
import { compareValues } from '../../functions/domain/math.js';

/** Returns the competition with the best medal of the latest date that has one, or undefined. */
export function findLatestMedal(competitions) {
  return competitions
    .filter(hasMedal)
    .sort(
      (first, second) => compareValues(second.date, first.date) || compareResults(first, second),
    )[0];
}
