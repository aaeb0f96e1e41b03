import { formatInjurySite } from '../../../functions/domain/formatting';
import { isInjuryActive } from '../../../functions/domain/injuries';
import { INJURY_STATUS_LABELS, SEVERITY_LABELS } from '../../../functions/domain/labels';
import { useToday } from '../../state/ClockContext';
import { formatDate } from '../../utils/dateText';
import Caption from '../Caption';
import Icon from '../Icon';
import RecordRow from '../sync/RecordRow';
import Text from '../Text';

const STATUS_TONES = { active: 'bad', recovering: 'caution', healed: 'good' };
const AVAILABILITY_TEXTS = {
  full: 'Training fully',
  modified: 'Modified training',
  off: 'Off the mat',
};

function describeStatus(injury) {
  const availability = isInjuryActive(injury) && AVAILABILITY_TEXTS[injury.availability];
  return [INJURY_STATUS_LABELS[injury.status], availability].filter(Boolean).join(' · ');
}

function describeDates({ onsetDate, expectedReturn, healedDate }, today) {
  if (healedDate) return `${formatDate(onsetDate)} to ${formatDate(healedDate)}`;
  const onsetText = `Since ${formatDate(onsetDate)}`;
  if (!expectedReturn) return onsetText;
  const returnLabel = expectedReturn < today ? 'was due back' : 'back by';
  return `${onsetText} · ${returnLabel} ${formatDate(expectedReturn)}`;
}

function InjuryRow({ injury, onOpen }) {
  const today = useToday();
  const tone = STATUS_TONES[injury.status];
  return (
    <RecordRow
      leading={<Icon name="bandage" size={26} tone={tone} />}
      title={`${formatInjurySite(injury)} · ${SEVERITY_LABELS[injury.severity]}`}
      subtitle={describeDates(injury, today)}
      record={injury}
      onPress={onOpen && (() => onOpen(injury.id))}
    >
      <Text variant="captionStrong" tone={tone}>
        {describeStatus(injury)}
      </Text>
      {injury.notes !== '' && <Caption numberOfLines={onOpen && 2}>{injury.notes}</Caption>}
    </RecordRow>
  );
}

export default InjuryRow;
