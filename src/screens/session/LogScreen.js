import { KIND_LABELS } from '../../../functions/domain/labels';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import Input from '../../components/form/Input';
import AddButton from '../../components/AddButton';
import Screen from '../../components/screen/Screen';
import TabHeader from '../../components/screen/TabHeader';
import OwnSessionList from '../../components/session/OwnSessionList';
import HistoryEmptyState from '../../components/sync/HistoryEmptyState';
import SyncNotice from '../../components/sync/SyncNotice';
import { useLogFilter } from '../../hooks/session/useLogFilter';
import { useHasLargeText } from '../../hooks/ui/useHasLargeText';
import { useSessions } from '../../state/useRecords';
import { toOptions } from '../../utils/options';

const KIND_OPTIONS = toOptions({ all: 'All', ...KIND_LABELS });

function LogScreen({ navigation }) {
  const sessions = useSessions();
  const { filter, isMatch, updateFilter, clearFilter } = useLogFilter();
  const hasLargeText = useHasLargeText();
  const logSession = () => navigation.navigate('SessionForm');
  const hasSessions = sessions.length > 0;

  const header = (
    <TabHeader title="Log">
      <AddButton label="Log a past session" onPress={logSession} />
    </TabHeader>
  );
  const filters = (
    <>
      <SyncNotice />
      <Input
        label="Search notes"
        placeholder={hasLargeText ? 'Search' : 'Search notes, sport, type or focus'}
        returnKeyType="search"
        autoCorrect={false}
        clearButtonMode="while-editing"
        value={filter.searchText}
        onChange={(searchText) => updateFilter({ searchText })}
      />
      <ChipGroup
        label="Kind"
        options={KIND_OPTIONS}
        value={filter.kind}
        onChange={(kind) => updateFilter({ kind })}
      />
    </>
  );
  const emptyState = hasSessions ? (
    <HistoryEmptyState
      icon="search"
      title="No matches"
      message="No session fits this search and kind."
      actionLabel="Show all"
      onAction={clearFilter}
    />
  ) : (
    <HistoryEmptyState
      icon="list"
      title="No sessions yet"
      message="Start a timer from Home, or log a session you’ve already done."
      actionLabel="Add first session"
      onAction={logSession}
    >
      <Button variant="link" label="Import a log" onPress={() => navigation.navigate('Import')} />
    </HistoryEmptyState>
  );

  return (
    <Screen header={header} hasList>
      <OwnSessionList
        sessions={sessions}
        searchText={filter.searchText}
        isMatch={isMatch}
        header={hasSessions && filters}
        emptyState={emptyState}
      />
    </Screen>
  );
}

export default LogScreen;
