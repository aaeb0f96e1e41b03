import { formatInteger } from '../../../functions/domain/formatting';
import { computeLoad } from '../../../functions/domain/load';
import { parseDistanceKm, parseDurationMin } from '../../../functions/domain/parsing';
import { getValidDurationSec } from '../../../functions/domain/records/session';
import { useUnits } from '../../state/useRecords';
import { formatPace } from '../../utils/distanceText';
import { formatLoadFactors } from '../../utils/sessionText';
import Caption from '../Caption';
import Text from '../Text';

/** The load, and for cardio the pace, that the session form `values` would save. */
function LoadPreview({ values }) {
  const units = useUnits();
  const { kind, cardioMode, rpe, isRpeEstimated } = values;
  const durationMin = parseDurationMin(values.durationMin).value;
  if (!durationMin) return <Caption isCentered>Enter the duration to see your load</Caption>;

  const distanceKm =
    kind === 'cardio' &&
    cardioMode &&
    parseDistanceKm(values.distanceKm, values.distanceUnit).value;
  const cardio = { cardioMode, distanceKm, durationMin, durationSec: getValidDurationSec(values) };
  const pacePrefix = distanceKm ? `${formatPace(cardio, units)} · ` : '';
  if (rpe === null)
    return <Caption isCentered>{pacePrefix}Rate how hard it was to see your load</Caption>;

  return (
    <Caption isCentered>
      {`${pacePrefix}${formatLoadFactors({ durationMin, rpe, isRpeEstimated })} = `}
      <Text variant="captionStrong">{formatInteger(computeLoad({ durationMin, rpe }))} load</Text>
    </Caption>
  );
}

export default LoadPreview;
