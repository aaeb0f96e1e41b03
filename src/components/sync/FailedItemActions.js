import { View } from 'react-native';
import { useExclusiveAction } from '../../hooks/ui/useExclusiveAction';
import { useOpenRemedy } from '../../hooks/ui/useOpenRemedy';
import { useAccount } from '../../state/AccountContext';
import { describeDemotion } from '../../state/changeWarnings';
import { useFeedback } from '../../state/FeedbackContext';
import { layout } from '../../theme/layout';
import { joinSentences } from '../../utils/commonText';
import { describeDiscard, describeFailure } from '../../utils/failureText';
import Button from '../Button';
import Caption from '../Caption';
import CorrectionButton from './CorrectionButton';

function RefusalButtons({ item }) {
  const { records } = useAccount();
  const { confirmAction } = useFeedback();
  const retryItem = useExclusiveAction(() => records.retryItem(item.key));
  const discardItem = useExclusiveAction(async () => {
    const { collection, operation, record, cachedRecord } = item;
    const change = {
      collection,
      before: operation === 'save' ? record : cachedRecord,
      after: cachedRecord,
    };
    const { title, message } = describeDiscard(item);
    const isConfirmed = await confirmAction({
      title,
      message: joinSentences([message, describeDemotion(records.getState(), change)]),
      confirmLabel: 'Discard',
    });
    if (isConfirmed) await records.discardItem(item.key);
  });
  const needsCorrection = ['future-date', 'invalid'].includes(item.failure.reason);

  return (
    <>
      {needsCorrection && <CorrectionButton item={item} />}
      <Button variant={needsCorrection ? 'link' : 'compact'} label="Retry" onPress={retryItem} />
      <Button variant="link" label="Discard" onPress={discardItem} />
    </>
  );
}

/** The cause of a failed outbox `item`, and its remedies. */
function FailedItemActions({ item }) {
  const openRemedy = useOpenRemedy();
  return (
    <View style={layout.stack}>
      <Caption>{describeFailure(item)}</Caption>
      <View style={layout.wrappingRow}>
        {item.failure.reason === 'conflict' ? (
          <Button variant="compact" label="Choose a version" onPress={() => openRemedy(item.id)} />
        ) : (
          <RefusalButtons item={item} />
        )}
      </View>
    </View>
  );
}

export default FailedItemActions;
