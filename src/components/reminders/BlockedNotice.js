import { Linking } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import Button from '../Button';
import Card from '../Card';
import StatusLabel from '../StatusLabel';
import Text from '../Text';

const TITLE = 'Notifications are off for Matside';

function BlockedNotice() {
  const [openSettings] = useAsyncAction(() => Linking.openSettings());
  useAnnouncement(TITLE);

  return (
    <Card>
      <StatusLabel icon="notifications-off" tone="caution">
        {TITLE}
      </StatusLabel>
      <Text>No reminder can reach you until you allow them in the phone’s settings.</Text>
      <Button variant="compact" label="Open phone settings" onPress={openSettings} />
    </Card>
  );
}

export default BlockedNotice;
