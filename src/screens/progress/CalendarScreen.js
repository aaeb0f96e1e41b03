import { useState } from 'react';
import Button from '../../components/Button';
import TrainingCalendar from '../../components/calendar/TrainingCalendar';
import Skeleton from '../../components/feedback/Skeleton';
import ListRow from '../../components/ListRow';
import Screen from '../../components/screen/Screen';
import TabHeader from '../../components/screen/TabHeader';
import SyncNotice from '../../components/sync/SyncNotice';
import Text from '../../components/Text';
import { useToday } from '../../state/ClockContext';
import { useIsHistoryComplete, useRecords, useSessions } from '../../state/useRecords';

function EmptyDay({ isFuture, onLogSession }) {
  if (!useIsHistoryComplete()) return <Skeleton rowCount={1} />;
  if (isFuture) return <Text tone="subtle">This day is still ahead.</Text>;
  return (
    <ListRow
      icon="add-circle-outline"
      title="Nothing logged"
      subtitle="Add a session on this day"
      onPress={onLogSession}
    />
  );
}

function CalendarScreen({ navigation }) {
  const today = useToday();
  // Null follows today, also past midnight.
  const [pickedDate, setPickedDate] = useState(null);
  const selectedDate = pickedDate ?? today;
  const records = {
    sessions: useSessions(),
    competitions: useRecords('competitions'),
    injuries: useRecords('injuries'),
  };

  const header = (
    <TabHeader title="Calendar">
      {selectedDate !== today && (
        <Button variant="link" label="Today" onPress={() => setPickedDate(null)} />
      )}
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <SyncNotice />
      <TrainingCalendar
        records={records}
        selectedDate={selectedDate}
        emptyDay={
          <EmptyDay
            isFuture={selectedDate > today}
            onLogSession={() => navigation.navigate('SessionForm', { date: selectedDate })}
          />
        }
        onSelectDate={setPickedDate}
        onOpenSession={(sessionId) => navigation.navigate('SessionDetail', { sessionId })}
        onOpenCompetition={(recordId) => navigation.navigate('CompetitionForm', { recordId })}
        onOpenInjury={(recordId) => navigation.navigate('InjuryForm', { recordId })}
      />
    </Screen>
  );
}

export default CalendarScreen;
