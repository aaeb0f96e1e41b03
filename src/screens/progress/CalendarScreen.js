import { useState } from 'react';
import Button from '../../components/Button';
import TrainingCalendar from '../../components/calendar/TrainingCalendar';
import Skeleton from '../../components/feedback/Skeleton';
import ListRow from '../../components/ListRow';
import Screen from '../../components/screen/Screen';
import TabHeader from '../../components/screen/TabHeader';
import SyncNotice from '../../components/sync/SyncNotice';
import { useToday } from '../../state/ClockContext';
import { useIsHistoryComplete, useRecords, useSessions } from '../../state/useRecords';

function EmptyDay({ isFuture, onLogSession, onAddCompetition }) {
  if (!useIsHistoryComplete()) return <Skeleton rowCount={1} />;
  if (isFuture) {
    return (
      <ListRow
        icon="flag-outline"
        title="This day is still ahead"
        subtitle="Add a competition on this day"
        onPress={onAddCompetition}
      />
    );
  }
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
  const isFuture = selectedDate > today;
  const logSession = () => navigation.navigate('SessionForm', { date: selectedDate });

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
            isFuture={isFuture}
            onLogSession={logSession}
            onAddCompetition={() => navigation.navigate('CompetitionForm', { date: selectedDate })}
          />
        }
        dayFooter={
          !isFuture && (
            <ListRow
              icon="add-circle-outline"
              title="Add a session on this day"
              onPress={logSession}
            />
          )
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
