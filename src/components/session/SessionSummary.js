import { CARDIO_MODE_LABELS } from '../../../functions/domain/labels';
import { getSportLabel, listTrainingTypes } from '../../../functions/domain/sports';
import { useUnits } from '../../state/useRecords';
import { formatDate, formatSeconds } from '../../utils/dateText';
import { formatDistance, formatPace } from '../../utils/distanceText';
import { formatRpe, formatStartTime, formatTrainingTypes } from '../../utils/sessionText';
import Card from '../Card';
import DetailRow from '../DetailRow';
import FocusSplitCard from '../focus/FocusSplitCard';
import Text from '../Text';
import SessionLoad from './SessionLoad';

/** Every field of a session, as both the athlete and the coach see it. */
function SessionSummary({ session, onOpenFocusBalance }) {
  const units = useUnits();
  const { kind, sport, rounds, durationSec } = session;
  return (
    <>
      <SessionLoad session={session} />
      <Card>
        {kind === 'training' && (
          <>
            <DetailRow label="Sport" value={getSportLabel(sport)} />
            <DetailRow
              label="Type"
              value={formatTrainingTypes(sport, listTrainingTypes(session))}
            />
          </>
        )}
        {rounds !== null && <DetailRow label="Rounds" value={rounds} />}
        {kind === 'cardio' && (
          <DetailRow label="Type" value={CARDIO_MODE_LABELS[session.cardioMode]} />
        )}
        <DetailRow label="Date" value={formatDate(session.localDate, 'EEEE d MMMM yyyy')} />
        {session.hasStartTime && <DetailRow label="Started" value={formatStartTime(session)} />}
        <DetailRow label="Duration" value={`${session.durationMin} min`} />
        {durationSec !== null && (
          <DetailRow label="Exact time" value={formatSeconds(durationSec)} />
        )}
        <DetailRow label="RPE" value={formatRpe(session)} />
        {session.distanceKm !== null && (
          <>
            <DetailRow label="Distance" value={formatDistance(session, units)} />
            <DetailRow label="Pace" value={formatPace(session, units)} />
          </>
        )}
      </Card>
      {session.kind === 'gym' && (
        <FocusSplitCard session={session} onOpenBalance={onOpenFocusBalance} />
      )}
      {session.notes !== '' && (
        <Card title="Notes">
          <Text selectable>{session.notes}</Text>
        </Card>
      )}
    </>
  );
}

export default SessionSummary;
