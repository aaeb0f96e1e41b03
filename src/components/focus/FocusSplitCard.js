import { View } from 'react-native';
import { computeFocusShares } from '../../../functions/domain/focus';
import { formatInteger } from '../../../functions/domain/formatting';
import { FOCUS_LABELS } from '../../../functions/domain/labels';
import { layout } from '../../theme/layout';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';
import FocusIcon from './FocusIcon';

/** How one gym session's minutes and load divide among its focuses. */
function FocusSplitCard({ session, onOpenBalance }) {
  const { byFocus } = computeFocusShares([session]);
  return (
    <Card title="Focus">
      {session.gymFocus.map((focus) => (
        <View key={focus} accessible style={layout.row}>
          <FocusIcon focus={focus} />
          <View style={[layout.fill, layout.spacedRow]}>
            <Text variant="bodyStrong">{FOCUS_LABELS[focus]}</Text>
            <Text tone="subtle">{`${byFocus[focus].minutes} min · ${formatInteger(byFocus[focus].load)} load`}</Text>
          </View>
        </View>
      ))}
      {onOpenBalance && (
        <Button variant="link" label="See your focus balance" onPress={onOpenBalance} />
      )}
    </Card>
  );
}

export default FocusSplitCard;
