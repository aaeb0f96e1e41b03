import { View } from 'react-native';
import { useAnnouncement } from '../hooks/ui/useAnnouncement';
import { layout } from '../theme/layout';
import IconButton from './IconButton';
import Text from './Text';

/** Steps through weeks or months. `onStep` receives -1 or 1. */
function PeriodPager({ title, unit, hasPrevious = true, hasNext, onStep }) {
  useAnnouncement(title);
  return (
    <View style={layout.row}>
      <IconButton
        icon="chevron-back"
        variant="raised"
        label={`Previous ${unit}`}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Text role="heading" variant="figure" isCentered style={layout.fill}>
        {title}
      </Text>
      <IconButton
        icon="chevron-forward"
        variant="raised"
        label={`Next ${unit}`}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

export default PeriodPager;
