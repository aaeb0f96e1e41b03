import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { listTimeLabels, TIME_LABEL_WIDTH } from '../../utils/chartAxes';
import ChartLabel from '../stats/ChartLabel';
import { VALUE_AXIS_WIDTH } from './plot';

const HEIGHT = 16;

function TimeAxis({ summary, columns }) {
  return (
    <View aria-hidden style={styles.axis}>
      <Svg width="100%" height={HEIGHT}>
        {listTimeLabels(summary, columns.plotWidth).map(({ x, label }) => (
          <ChartLabel key={x} x={VALUE_AXIS_WIDTH + x} y={HEIGHT - 4}>
            {label}
          </ChartLabel>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // A label centred on the last column extends into the card's padding.
  axis: { marginRight: -TIME_LABEL_WIDTH / 2 },
});

export default TimeAxis;
