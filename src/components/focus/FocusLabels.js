import { View } from 'react-native';
import { FOCUS_LABELS } from '../../../functions/domain/labels';
import { layout } from '../../theme/layout';
import Caption from '../Caption';
import FocusIcon from './FocusIcon';

function FocusLabels({ focuses }) {
  return focuses.map((focus, index) => (
    <View key={index} style={layout.tightRow}>
      <FocusIcon focus={focus} size={14} />
      <Caption>{FOCUS_LABELS[focus]}</Caption>
    </View>
  ));
}

export default FocusLabels;
