import { View } from 'react-native';
import { useAccount } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';
import { useAsyncAction } from '../../state/useAsyncAction';
import { layout } from '../../theme/layout';
import Button from '../Button';
import Caption from '../Caption';

const DISCARD_CONFIRMATION = {
  title: 'Discard this change?',
  message: 'It never reached your account, so it will be gone for good.',
  confirmLabel: 'Discard',
};

/** The ways to resolve a failed outbox `item`. */
function FailedItemActions({ item, onEdit }) {
  const { records } = useAccount();
  const { confirmAction } = useFeedback();
  const [retryItem] = useAsyncAction(() => records.retryItem(item.key));
  const [saveAsNew] = useAsyncAction(() => records.saveItemAsNew(item.key));
  const [discardItem] = useAsyncAction(async () => {
    if (await confirmAction(DISCARD_CONFIRMATION)) await records.discardItem(item.key);
  });
  const isDeletedRemotely = item.failure === 'deleted';

  return (
    <View style={layout.stack}>
      {isDeletedRemotely && (
        <Caption>It was deleted on another phone before this edit arrived.</Caption>
      )}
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
