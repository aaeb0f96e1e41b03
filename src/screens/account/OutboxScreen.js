import Caption from '../../components/Caption';
import Card from '../../components/Card';
import NoteSubject from '../../components/coach/NoteSubject';
import EmptyState from '../../components/feedback/EmptyState';
import List from '../../components/screen/List';
import Screen from '../../components/screen/Screen';
import FailedItemActions from '../../components/sync/FailedItemActions';
import PendingImportCard from '../../components/sync/PendingImportCard';
import { SyncDetail } from '../../components/sync/SyncBadge';
import UnreadableItemsCard from '../../components/sync/UnreadableItemsCard';
import Text from '../../components/Text';
import { useRecordState } from '../../state/useRecords';
import { getRecordName, summarizeRecord } from '../../utils/recordText';

function OutboxCard({ item }) {
  const { collection, operation, record, syncState } = item;
  const isFailed = syncState === 'failed';

  return (
    <Card
      title={`${operation === 'delete' ? 'Deleting ' : ''}${getRecordName(collection)}`}
      isInvalid={isFailed}
    >
      {collection === 'coachNotes' && <NoteSubject note={record} />}
      <Text selectable>{summarizeRecord(collection, record)}</Text>
      {record.notes ? <Caption selectable>{record.notes}</Caption> : null}
      <SyncDetail syncState={syncState} />
      {/* The key keeps a recycled card from inheriting another item's running action. */}
      {isFailed && <FailedItemActions key={item.key} item={item} />}
    </Card>
  );
}

/** Lists the item `itemKey` first, then the other failed items, the pending ones and the imports. */
function OutboxScreen({ route }) {
  const items = useRecordState((state) => state.outboxItems);
  const unreadableItemCount = useRecordState((state) => state.unreadableItemCount);
  const pendingImports = useRecordState((state) => state.pendingImports);
  const getRank = ({ key, failure }) =>
    Number(key === route.params?.itemKey) + Number(failure !== null);
  const sortedItems = [...items].sort((first, second) => getRank(second) - getRank(first));

  return (
    <Screen title="Sync" hasList>
      <List
        items={[...sortedItems, ...pendingImports]}
        renderItem={(item) =>
          pendingImports.includes(item) ? (
            <PendingImportCard pendingImport={item} />
          ) : (
            <OutboxCard item={item} />
          )
        }
        getItemType={({ syncState }) => syncState ?? 'import'}
        header={unreadableItemCount > 0 && <UnreadableItemsCard itemCount={unreadableItemCount} />}
        emptyState={
          unreadableItemCount === 0 && (
            <EmptyState
              icon="cloud-done-outline"
              title="All synced"
              message="Everything you saved on this phone is in your account."
            />
          )
        }
      />
    </Screen>
  );
}

export default OutboxScreen;
