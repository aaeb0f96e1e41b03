import { useElapsedMs } from '../../state/useElapsedMs';
import { getLiveDurationText } from '../../utils/sessionValues';
import LoadPreview from './LoadPreview';

function LiveLoadPreview({ timer, values }) {
  const durationMin = useElapsedMs(timer, (elapsedMs) => getLiveDurationText(values, elapsedMs));
  return <LoadPreview values={{ ...values, durationMin }} />;
}

export default LiveLoadPreview;
