import { useNavigation } from '@react-navigation/native';
import { useReminderSettings } from '../../hooks/reminders/useReminderSettings';
import ListRow from '../ListRow';

function describeSettings({ enabledTypes, isBlocked }) {
  if (isBlocked) return 'Blocked in the phone’s settings';
  return enabledTypes.length > 0 ? `${enabledTypes.length} on` : 'Off';
}

function RemindersRow() {
  const navigation = useNavigation();
  const settings = useReminderSettings();
  return (
    <ListRow
      icon="notifications-outline"
      title="Reminders"
      subtitle={describeSettings(settings)}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}

export default RemindersRow;
