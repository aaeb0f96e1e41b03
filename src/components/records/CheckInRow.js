import { useToday } from '../../state/ClockContext';
import { useUnits } from '../../state/useRecords';
import { describeWatchCause } from '../../utils/checkInText';
import { formatDay } from '../../utils/dateText';
import { formatScores } from '../../utils/recordText';
import { formatWeight } from '../../utils/weightText';
import StatusLabel from '../StatusLabel';
import RecordRow from '../sync/RecordRow';

function CheckInRow({ checkIn, flag, onOpen }) {
  const today = useToday();
  const units = useUnits();
  const { date, weightKg } = checkIn;
  const day = formatDay(date, today);
  return (
    <RecordRow
      record={checkIn}
      title={weightKg ? `${day} · ${formatWeight(weightKg, units)}` : day}
      subtitle={formatScores(checkIn)}
      onPress={() => onOpen(date)}
    >
      {flag === 'watch' && (
        <StatusLabel icon="warning" tone="caution">
          Watch: {describeWatchCause(checkIn)}
        </StatusLabel>
      )}
    </RecordRow>
  );
}

export default CheckInRow;
