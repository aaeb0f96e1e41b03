import { View } from 'react-native';
import { layout } from '../../theme/layout';
import Caption from '../Caption';
import Card from '../Card';
import Icon from '../Icon';
import Overline from '../Overline';
import Text from '../Text';

function GradeCard({ grade, onEdit }) {
  return (
    <Card style={layout.row} onPress={onEdit}>
      <View style={layout.fill}>
        <Overline>Your grade</Overline>
        <Text variant="heading">{grade || 'Add your grade'}</Text>
        <Caption>Awarded by your club</Caption>
      </View>
      <Icon name="create-outline" tone="subtle" />
    </Card>
  );
}

export default GradeCard;
