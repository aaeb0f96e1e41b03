import { formatInteger } from '../../../functions/domain/formatting';
import { computeLoad } from '../../../functions/domain/load';
import { parseDistanceKm, parseDurationMin } from '../../../functions/domain/parsing';
import { formatLoadFactors, formatPace } from '../../utils/sessionText';
import Caption from '../Caption';
import Text from '../Text';

/** The load, and for cardio the pace, that the session form `values` would save. */
function LoadPreview({ values }) {
  const { kind, cardioMode, rpe } = values;
  const durationMin = parseDurationMin(values.durationMin).value;
  if (!durationMin) return <Caption isCentered>Enter the duration to see your load</Caption>;

  const distanceKm = kind === 'cardio' && cardioMode && parseDistanceKm(values.distanceKm).value;
  const pacePrefix = distanceKm ? `${formatPace({ cardioMode, distanceKm, durationMin })} · ` : '';
  if (rpe === null)
    return <Caption isCentered>{pacePrefix}Rate how hard it was to see your load</Caption>;

  return (
    <Caption isCentered>
      {`${pacePrefix}${formatLoadFactors({ durationMin, rpe })} = `}
      <Text variant="captionStrong">{formatInteger(computeLoad({ durationMin, rpe }))} load</Text>
    </Caption>
  );
}

export default LoadPreview;
