import { isInjuryActive } from '../../../functions/domain/injuries';
import { compareValues } from '../../../functions/domain/math';
import List from '../screen/List';
import InjuryRow from './InjuryRow';

/** Active injuries first, then newest first. */
function compareInjuries(first, second) {
  return (
    compareValues(isInjuryActive(second), isInjuryActive(first)) ||
    compareValues(second.onsetDate, first.onsetDate)
  );
}

function InjuryList({ injuries, onOpen, ...listProps }) {
  return (
    <List
      items={[...injuries].sort(compareInjuries)}
      renderItem={(injury) => <InjuryRow injury={injury} onOpen={onOpen} />}
      {...listProps}
    />
  );
}

export default InjuryList;
