import { View } from 'react-native';
import { useExclusiveAction } from '../../hooks/ui/useExclusiveAction';
import { useAccount } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';
import { layout } from '../../theme/layout';
import { describeUnreadableItems } from '../../utils/failureText';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';

const DISCARD_CONFIRMATION = {
  title: 'Discard what can’t be read?',
  message: 'Matside stops trying to read it. The rest of your log stays as it is.',
  confirmLabel: 'Discard',
};

function UnreadableItemsCard({ itemCount }) {
  const { records } = useAccount();
  const { confirmAction } = useFeedback();
  const discardItems = useExclusiveAction(async () => {
    if (await confirmAction(DISCARD_CONFIRMATION)) await records.discardUnreadableItems();
  });

  return (
    <Card title={describeUnreadableItems(itemCount)} isInvalid>
      <Text>
        This phone couldn’t read something that you saved, so it may be missing from your log.
        Matside tries again each time it starts.
      </Text>
      <View style={layout.wrappingRow}>
        <Button variant="compact" label="Discard" onPress={discardItems} />
      </View>
    </Card>
  );
}

export default UnreadableItemsCard;
