import { LEVEL_LABELS } from '../../../functions/domain/labels';
import { formatDate } from '../../utils/dateText';
import { describeResult } from '../../utils/recordText';
import Caption from '../Caption';
import ListRow from '../ListRow';
import SyncBadge from '../sync/SyncBadge';
import Text from '../Text';
import PlacingIcon from './PlacingIcon';

function CompetitionRow({ competition, onOpen }) {
  const { date, level, weightClass, notes } = competition;
  return (
    <ListRow
      leading={<PlacingIcon placing={competition.placing} />}
      title={competition.name}
      subtitle={[formatDate(date), LEVEL_LABELS[level], weightClass].filter(Boolean).join(' · ')}
      badge={<SyncBadge syncState={competition.syncState} />}
      onPress={onOpen && (() => onOpen(competition.id))}
    >
      {notes !== '' && <Caption numberOfLines={onOpen && 2}>{notes}</Caption>}

      <Text variant="captionStrong">{describeResult(competition)}</Text>
    </ListRow>
  );
}

export default CompetitionRow;
