import { useNavigation } from '@react-navigation/native';
import Caption from '../../components/Caption';
import Card from '../../components/Card';
import EmptyState from '../../components/feedback/EmptyState';
import List from '../../components/screen/List';
import Screen from '../../components/screen/Screen';
import FailedItemActions from '../../components/sync/FailedItemActions';
import SyncBadge from '../../components/sync/SyncBadge';
import Text from '../../components/Text';
import { useRecordState } from '../../state/useRecords';
import { RECORD_NAMES, summarizeRecord } from '../../utils/recordText';

// The arguments of navigation.navigate that open the form of an outbox item.
const EDITOR_ROUTES = {
  sessions: ({ id }) => ['SessionForm', { recordId: id }],
  injuries: ({ id }) => ['InjuryForm', { recordId: id }],
  competitions: ({ id }) => ['CompetitionForm', { recordId: id }],
  checkIns: ({ record }) => ['CheckIn', { date: record.date }],
};

function OutboxCard({ item }) {
  const navigation = useNavigation();
  const { collection, operation, record, syncState } = item;
  const editorRoute = operation === 'save' && EDITOR_ROUTES[collection]?.(item);
  const isFailed = syncState === 'failed';

  return (
    <Card
      title={`${operation === 'delete' ? 'Deleting ' : ''}${RECORD_NAMES[collection]}`}
      isInvalid={isFailed}
    >
      <Text selectable>{summarizeRecord(collection, record)}</Text>
      {record.notes ? <Caption selectable>{record.notes}</Caption> : null}
      <SyncBadge syncState={syncState} hasDetail />
      {isFailed && (
        <FailedItemActions
          item={item}
          onEdit={editorRoute && (() => navigation.navigate(...editorRoute))}
        />
      )}
    </Card>
  );
}

function OutboxScreen() {
  return (
    <Screen title="Sync" hasList>
      <List
        items={useRecordState((state) => state.outboxItems)}
        renderItem={(item) => <OutboxCard item={item} />}
        emptyState={
          <EmptyState
            icon="cloud-done-outline"
            title="All synced"
            message="Everything you saved on this phone is in your account."
          />
        }
      />
    </Screen>
  );
}

export default OutboxScreen;
