import { LEVEL_LABELS } from '../../../functions/domain/labels';
import { formatDate } from '../../utils/dateText';
import { describeResult } from '../../utils/competitionText';
import Caption from '../Caption';
import RecordRow from '../sync/RecordRow';
import Text from '../Text';
import PlacingIcon from './PlacingIcon';

function CompetitionRow({ competition, onOpen }) {
  const { date, level, weightClass, notes } = competition;
  return (
    <RecordRow
      leading={<PlacingIcon placing={competition.placing} />}
      title={competition.name}
      subtitle={[formatDate(date), LEVEL_LABELS[level], weightClass].filter(Boolean).join(' · ')}
      record={competition}
      onPress={onOpen && (() => onOpen(competition.id))}
    >
      {notes !== '' && <Caption numberOfLines={onOpen && 2}>{notes}</Caption>}

      <Text variant="captionStrong">{describeResult(competition)}</Text>
    </RecordRow>
  );
}

export default CompetitionRow;
