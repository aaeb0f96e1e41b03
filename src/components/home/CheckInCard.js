import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../state/ClockContext';
import { useRecordState } from '../../state/useRecords';
import ListRow from '../ListRow';
import RecordRow from '../sync/RecordRow';
import SyncBadge from '../sync/SyncBadge';

/** Asks for today's check-in. Once there is one, it shows its sync state and opens it for editing. */
function CheckInCard() {
  const navigation = useNavigation();
  const today = useToday();
  const checkIn = useRecordState((state) => state.checkIns.find(({ date }) => date === today));
  const openCheckIn = () => navigation.navigate('CheckIn', { date: today });

  if (!checkIn)
    return (
      <ListRow
        icon="heart-outline"
        title="How are you today?"
        subtitle="Check in with five taps"
        onPress={openCheckIn}
      />
    );
  return (
    <RecordRow
      record={checkIn}
      icon="heart"
      title="Checked in today"
      badge={<SyncBadge syncState={checkIn.syncState} />}
      onPress={openCheckIn}
    />
  );
}

export default CheckInCard;
