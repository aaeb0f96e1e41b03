import { getDurationText } from '../../domain/timer';
import { useElapsedMs } from '../../hooks/session/useElapsedMs';
import LoadPreview from './LoadPreview';

function LiveLoadPreview({ timer, values }) {
  const durationMin = useElapsedMs(timer, (elapsedMs) =>
    getDurationText(elapsedMs, values.durationMin),
  );
  return <LoadPreview values={{ ...values, durationMin }} />;
}

export default LiveLoadPreview;
