import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import Card from '../Card';
import PhoneSettingsButton from '../PhoneSettingsButton';
import StatusLabel from '../StatusLabel';
import Text from '../Text';

const TITLE = 'Notifications are off for Matside';

function BlockedNotice() {
  useAnnouncement(TITLE);

  return (
    <Card>
      <StatusLabel icon="notifications-off" tone="caution">
        {TITLE}
      </StatusLabel>
      <Text>No reminder can reach you until you allow them in the phone’s settings.</Text>
      <PhoneSettingsButton />
    </Card>
  );
}

export default BlockedNotice;
