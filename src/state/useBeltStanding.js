import { useShallow } from 'zustand/react/shallow';
import { computeBeltStanding } from '../../functions/domain/belts';
import { computeMilestoneStanding } from '../domain/milestones';
import { selectBeltTotals } from './beltTotals';
import { useRecordState } from './useRecords';

/**
 * Returns the domain's belt standing, with the `startingBelt` and `totals` behind it and the
 * `milestone` standing. At black, `progress` runs to the next milestone.
 */
export function useBeltStanding() {
  const startingBelt = useRecordState((state) => state.profile.startingBelt);
  const totals = useRecordState(useShallow(selectBeltTotals));
  const standing = computeBeltStanding({ startingBelt, ...totals });
  const milestone = computeMilestoneStanding(totals.minutes);
  const progress = standing.nextBelt ? standing.progress : milestone.progress;
  return { ...standing, progress, milestone, startingBelt, totals };
}
