import { useNavigation } from '@react-navigation/native';
import { describeRefusal, summarizeRefusals } from '../../utils/importText';
import ListRow from '../ListRow';

function RefusalsRow({ refusals }) {
  const navigation = useNavigation();
  if (refusals.length === 0) return null;
  return (
    <ListRow
      icon="alert-circle-outline"
      title={summarizeRefusals(refusals)}
      subtitle={describeRefusal(refusals[0])}
      onPress={() => navigation.navigate('RefusedRows', { refusals })}
    />
  );
}

export default RefusalsRow;
