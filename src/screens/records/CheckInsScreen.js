import { View } from 'react-native';
import { computeCheckInFlag } from '../../../functions/domain/wellness';
import DateChip from '../../components/form/DateChip';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import CheckInRow from '../../components/records/CheckInRow';
import List from '../../components/screen/List';
import Screen from '../../components/screen/Screen';
import HistoryEmptyState from '../../components/sync/HistoryEmptyState';
import { listCheckInDays } from '../../domain/checkInHistory';
import { useToday } from '../../state/ClockContext';
import { useIsDownloadingHistory, useRecords } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import { formatDay } from '../../utils/dateText';

function MissedDayRow({ date, onOpen }) {
  return (
    <ListRow
      title={formatDay(date, useToday())}
      subtitle="No check-in"
      trailing={<Icon name="add-circle-outline" />}
      onPress={() => onOpen(date)}
    />
  );
}

function CheckInsScreen({ navigation }) {
  const today = useToday();
  const checkIns = useRecords('checkIns');
  const isDownloadingHistory = useIsDownloadingHistory();
  // During the download, a date with no check-in may have one on the server.
  const days = listCheckInDays(checkIns, today)
    .filter(({ checkIn }) => checkIn || !isDownloadingHistory)
    .map((day) => ({ ...day, key: day.date }));
  const openCheckIn = (date) => navigation.navigate('CheckIn', { date });

  function renderDay({ date, checkIn }) {
    if (!checkIn) return <MissedDayRow date={date} onOpen={openCheckIn} />;
    const flag = computeCheckInFlag(checkIn, checkIns);
    return <CheckInRow checkIn={checkIn} flag={flag} onOpen={openCheckIn} />;
  }

  return (
    <Screen title="Check-ins" hasList>
      <List
        items={days}
        renderItem={renderDay}
        getItemType={({ checkIn }) => (checkIn ? 'checkIn' : 'missedDay')}
        header={
          days.length > 0 && (
            <View style={layout.centeredRow}>
              <DateChip
                label="Date"
                placeholder="Fill in a missed day"
                value={null}
                onChange={openCheckIn}
              />
            </View>
          )
        }
        emptyState={
          <HistoryEmptyState
            icon="heart-outline"
            title="No check-ins yet"
            message="Five taps a day show how you’re coping with training."
            actionLabel="Add first check-in"
            onAction={() => openCheckIn(today)}
          />
        }
      />
    </Screen>
  );
}

export default CheckInsScreen;
