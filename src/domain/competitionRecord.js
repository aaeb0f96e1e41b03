import { hasMedal } from '../../functions/domain/belts.js';
import { hasResult } from '../../functions/domain/competitions.js';
import { sumValues } from '../../functions/domain/math.js';

/** Returns { wins, losses }, with null for an unknown count. */
export function getBoutCounts({ wins, losses }) {
  // Release 1.0.0 stored two blank counts as 0 and 0.
  return wins === 0 && losses === 0 ? { wins: null, losses: null } : { wins, losses };
}

function sumKnownCounts(counts) {
  const knownCounts = counts.filter((count) => count !== null);
  return knownCounts.length > 0 ? sumValues(knownCounts) : null;
}

/** Totals the competitions that have a result. A bout total is null if no result has that count. */
export function summarizeResults(competitions) {
  const results = competitions.filter(hasResult);
  const boutCounts = results.map(getBoutCounts);
  return {
    eventCount: results.length,
    medalCount: results.filter(hasMedal).length,
    winCount: sumKnownCounts(boutCounts.map(({ wins }) => wins)),
    lossCount: sumKnownCounts(boutCounts.map(({ losses }) => losses)),
    hasUnknownBouts: boutCounts.some(({ wins, losses }) => wins === null || losses === null),
  };
}
