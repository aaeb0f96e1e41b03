import { View } from 'react-native';
import { formatInteger } from '../../../functions/domain/formatting';
import { formatLoadFactors } from '../../utils/sessionText';
import Text from '../Text';

function SessionLoad({ session }) {
  const load = formatInteger(session.load);
  const factors = formatLoadFactors(session);
  return (
    <View accessible role="group" aria-label={`Load ${load}: ${factors}`}>
      <Text variant="display" isCentered>
        {load}
      </Text>
      <Text tone="subtle" isCentered>
        load · {factors}
      </Text>
    </View>
  );
}

export default SessionLoad;
