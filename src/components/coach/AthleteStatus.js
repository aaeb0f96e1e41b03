import { buildSquadRow } from '../../domain/squad';
import { useNow } from '../../state/ClockContext';
import { layout } from '../../theme/layout';
import Card from '../Card';
import AlertList from './AlertList';
import LatestCheckInCard from './LatestCheckInCard';

/** The top of the athlete view: why the athlete needs attention, then the latest check-in. */
function AthleteStatus({ profile }) {
  const row = buildSquadRow(profile, useNow());
  return (
    <>
      {row.needsAttention ? (
        <Card isCompact isInvalid title="Needs attention" style={layout.tightStack}>
          <AlertList row={row} />
        </Card>
      ) : (
        <AlertList row={row} />
      )}
      <LatestCheckInCard
        checkIn={row.latestCheckIn}
        today={row.today}
        needsAttention={row.needsAttention}
      />
    </>
  );
}

export default AthleteStatus;
