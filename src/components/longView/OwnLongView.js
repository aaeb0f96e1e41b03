import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../state/ClockContext';
import { useIsHistoryComplete, useRecords, useSessions, useUnits } from '../../state/useRecords';
import EmptyState from '../feedback/EmptyState';
import HistoryLoadingState from '../sync/HistoryLoadingState';
import LongView from './LongView';

/** The LongView of the signed-in athlete. */
function OwnLongView({ range, onOpenWeek }) {
  const navigation = useNavigation();
  const today = useToday();
  const units = useUnits();
  const records = {
    sessions: useSessions(),
    checkIns: useRecords('checkIns'),
    competitions: useRecords('competitions'),
    injuries: useRecords('injuries'),
  };
  if (!useIsHistoryComplete()) return <HistoryLoadingState />;

  return (
    <LongView
      {...records}
      range={range}
      today={today}
      units={units}
      emptyState={
        <EmptyState
          icon="stats-chart-outline"
          title="Nothing in this period"
          message="Your earlier entries are under All."
          actionLabel="Add a session"
          onAction={() => navigation.navigate('SessionForm')}
        />
      }
      onOpenWeek={onOpenWeek}
    />
  );
}

export default OwnLongView;
