import { getFinishedValues } from '../../domain/timer';
import { useTimerValue } from '../../hooks/session/useTimerValue';
import LoadPreview from './LoadPreview';

function LiveLoadPreview({ session }) {
  const { timer, values } = session;
  const durationMin = useTimerValue(timer, (now) => getFinishedValues(session, now).durationMin);
  // Only a pace depends on the seconds.
  const durationSec = useTimerValue(timer, (now) =>
    values.distanceKm ? getFinishedValues(session, now).durationSec : null,
  );
  return <LoadPreview values={{ ...values, durationMin, durationSec }} />;
}

export default LiveLoadPreview;
