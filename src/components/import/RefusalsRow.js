import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../../functions/domain/formatting';
import { describeRefusal } from '../../utils/importText';
import ListRow from '../ListRow';

function RefusalsRow({ refusals }) {
  const navigation = useNavigation();
  if (refusals.length === 0) return null;
  return (
    <ListRow
      icon="alert-circle-outline"
      title={`${formatCount(refusals.length, 'row')} can’t be read`}
      subtitle={describeRefusal(refusals[0])}
      onPress={() => navigation.navigate('RefusedRows', { refusals })}
    />
  );
}

export default RefusalsRow;
