import { toDateAtOffset } from '../../functions/domain/dates.js';
import { sumRollingLoad } from '../../functions/domain/load.js';
import { compareValues } from '../../functions/domain/math.js';

const FLAG_PRIORITY = { watch: 0, ok: 1, none: 2 };

// Each comparator puts first what a coach looks for first.
const COMPARATORS = {
  name: (first, second) => first.displayName.localeCompare(second.displayName),
  belt: (first, second) => second.beltPoints - first.beltPoints,
  load: (first, second) => second.rollingLoad - first.rollingLoad,
  flag: (first, second) => FLAG_PRIORITY[first.flag] - FLAG_PRIORITY[second.flag],
  injury: (first, second) => second.activeInjuryCount - first.activeInjuryCount,
  lastSession: (first, second) =>
    compareValues(second.lastSessionDate ?? '', first.lastSessionDate ?? ''),
};

/** Adds the figures that depend on the athlete's own current date to an athlete profile. */
export function buildSquadRow(profile, now) {
  const today = toDateAtOffset(now, profile.utcOffsetMin);
  return {
    ...profile,
    today,
    rollingLoad: sumRollingLoad(profile.loadByDate, today),
    flag: profile.latestCheckIn?.date === today ? profile.latestCheckIn.flag : 'none',
  };
}

export function sortSquadRows(rows, { column, isReversed }) {
  const direction = isReversed ? -1 : 1;
  return [...rows].sort(
    (first, second) =>
      direction * COMPARATORS[column](first, second) || COMPARATORS.name(first, second),
  );
}
