import { hasResult, isUpcoming } from '../../../functions/domain/competitions';
import { LEVEL_LABELS } from '../../../functions/domain/labels';
import { useToday } from '../../state/ClockContext';
import { formatDate } from '../../utils/dateText';
import { describeResult, formatCountdown } from '../../utils/competitionText';
import Caption from '../Caption';
import Icon from '../Icon';
import RecordRow from '../sync/RecordRow';
import Text from '../Text';
import PlacingIcon from './PlacingIcon';

function CompetitionRow({ competition, onOpen }) {
  const { date, level, weightClass, notes } = competition;
  const today = useToday();
  return (
    <RecordRow
      leading={
        hasResult(competition) ? (
          <PlacingIcon placing={competition.placing} />
        ) : (
          <Icon name="flag-outline" size={26} />
        )
      }
      title={competition.name}
      subtitle={[formatDate(date), LEVEL_LABELS[level], weightClass].filter(Boolean).join(' · ')}
      record={competition}
      onPress={onOpen && (() => onOpen(competition.id))}
    >
      <Text variant="captionStrong">
        {isUpcoming(competition, today)
          ? `Coming up ${formatCountdown(date, today)}`
          : describeResult(competition)}
      </Text>
      {notes !== '' && <Caption numberOfLines={onOpen && 2}>{notes}</Caption>}
    </RecordRow>
  );
}

export default CompetitionRow;
