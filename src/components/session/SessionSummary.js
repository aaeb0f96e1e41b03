import { CARDIO_MODE_LABELS, JUDO_TYPE_LABELS } from '../../../functions/domain/labels';
import { formatDate } from '../../utils/dateText';
import { formatPace, formatRpe, formatStartTime } from '../../utils/sessionText';
import Card from '../Card';
import DetailRow from '../DetailRow';
import FocusSplitCard from '../focus/FocusSplitCard';
import Text from '../Text';
import SessionLoad from './SessionLoad';

/** Every field of a session, as both the athlete and the coach see it. */
function SessionSummary({ session, onOpenFocusBalance }) {
  const typeLabel = JUDO_TYPE_LABELS[session.judoType] ?? CARDIO_MODE_LABELS[session.cardioMode];
  return (
    <>
      <SessionLoad session={session} />
      <Card>
        {typeLabel && <DetailRow label="Type" value={typeLabel} />}
        <DetailRow label="Date" value={formatDate(session.localDate, 'EEEE d MMMM yyyy')} />
        <DetailRow label="Started" value={formatStartTime(session)} />
        <DetailRow label="Duration" value={`${session.durationMin} min`} />
        <DetailRow label="RPE" value={formatRpe(session.rpe)} />
        {session.distanceKm !== null && (
          <>
            <DetailRow label="Distance" value={`${session.distanceKm} km`} />
            <DetailRow label="Pace" value={formatPace(session)} />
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
