import { useNavigation } from '@react-navigation/native';
import { useUsualSession } from '../../hooks/session/useUsualSession';
import { formatDate } from '../../utils/dateText';
import { describeSessionSlot } from '../../utils/sessionText';
import ActionRow from '../ActionRow';
import Button from '../Button';
import Icon from '../Icon';
import IconButton from '../IconButton';

function UsualSessionCard() {
  const navigation = useNavigation();
  const { slot, dismissSlot } = useUsualSession();
  if (!slot) return null;

  return (
    <ActionRow
      leading={<Icon name="repeat" />}
      title={`Your usual ${formatDate(slot.localDate, 'EEEE')}`}
      subtitle={describeSessionSlot(slot)}
    >
      <Button
        variant="compact"
        label="Log it"
        onPress={() => navigation.navigate('SessionForm', { template: slot })}
      />
      <IconButton icon="close" tone="subtle" label="Dismiss usual session" onPress={dismissSlot} />
    </ActionRow>
  );
}

export default UsualSessionCard;
