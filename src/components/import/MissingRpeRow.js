import { View } from 'react-native';
import { formatCount } from '../../../functions/domain/formatting';
import { sumBy } from '../../../functions/domain/math';
import { layout } from '../../theme/layout';
import StatusLabel from '../StatusLabel';
import Text from '../Text';
import Touchable from '../Touchable';

/** Each of `activities` has rows with no RPE. */
function MissingRpeRow({ activities, onPress }) {
  const openCount = sumBy(
    activities.filter(({ typicalRpe }) => typicalRpe === null),
    ({ missingRpeCount }) => missingRpeCount,
  );
  const status =
    openCount > 0 ? (
      <StatusLabel icon="warning" tone="caution">
        {`${formatCount(openCount, 'session has', 'sessions have')} no RPE`}
      </StatusLabel>
    ) : (
      <StatusLabel icon="checkmark-circle">Rows with no RPE</StatusLabel>
    );

  return (
    <Touchable onPress={onPress}>
      <View style={layout.spacedRow}>
        {status}
        <Text variant="bodyStrong" tone="brand">
          {openCount > 0 ? 'Give a typical one' : 'Change'}
        </Text>
      </View>
    </Touchable>
  );
}

export default MissingRpeRow;
