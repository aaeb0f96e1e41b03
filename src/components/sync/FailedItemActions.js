import { View } from 'react-native';
import { useAccount } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import { useUser } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import { describeDemotion, joinSentences } from '../../state/changeWarnings';
import { PARTLY_DELETED_MESSAGE } from '../../utils/errorMessages';
import Button from '../Button';
import Caption from '../Caption';

function describeFailureCause(item, user) {
  if (user.isDeleting) return PARTLY_DELETED_MESSAGE;
  if (item.failure === 'deleted')
    return 'It was deleted on another phone before this edit arrived.';
  if (item.collection === 'coachNotes')
    return 'The athlete may have left the team or deleted the session.';
  return 'This phone’s clock may be wrong, or another phone changed it at the same time.';
}

/** The ways to resolve a failed outbox `item`. */
function FailedItemActions({ item, onEdit }) {
  const { records } = useAccount();
  const user = useUser();
  const { confirmAction } = useFeedback();
  const [retryItem] = useAsyncAction(() => records.retryItem(item.key));
  const [saveAsNew] = useAsyncAction(() => records.saveItemAsNew(item.key));
  const [discardItem] = useAsyncAction(async () => {
    const visibleRecord = item.operation === 'save' ? item.record : item.base;
    const change = { collection: item.collection, before: visibleRecord, after: item.base };
    const isConfirmed = await confirmAction({
      title: 'Discard this change?',
      message: joinSentences([
        'It never reached your account, so it will be gone for good.',
        describeDemotion(records.getState(), change),
      ]),
      confirmLabel: 'Discard',
    });
    if (isConfirmed) await records.discardItem(item.key);
  });
  const isDeletedRemotely = item.failure === 'deleted';

  return (
    <View style={layout.stack}>
      <Caption>{describeFailureCause(item, user)}</Caption>
      <View style={layout.wrappingRow}>
        {isDeletedRemotely ? (
          <Button variant="compact" label="Save as new" onPress={saveAsNew} />
        ) : (
          <Button variant="compact" label="Retry" onPress={retryItem} />
        )}
        {onEdit && <Button variant="link" label="Edit" onPress={onEdit} />}
        <Button variant="link" label="Discard" onPress={discardItem} />
      </View>
    </View>
  );
}

export default FailedItemActions;
