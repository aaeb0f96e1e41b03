import { useShallow } from 'zustand/react/shallow';
import { computeBeltStanding } from '../../functions/domain/belts';
import { selectBeltTotals } from './beltTotals';
import { useRecordState } from './useRecords';

/** Returns the domain's belt standing, with the `startingBelt` and `totals` behind it. */
export function useBeltStanding() {
  const startingBelt = useRecordState((state) => state.profile.startingBelt);
  const totals = useRecordState(useShallow(selectBeltTotals));
  return { ...computeBeltStanding({ startingBelt, ...totals }), startingBelt, totals };
}
