import { Fragment } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { layout } from '../../theme/layout';
import { usePalette } from '../../theme/ThemeContext';
import Caption from '../Caption';
import ChartLabel from '../stats/ChartLabel';
import Text from '../Text';
import { VALUE_AXIS_WIDTH } from './plot';

/**
 * A chart's title and value axis, around the SVG shapes in `children`. `referenceLabel` names its
 * dashed line, `ticks` is [{ value, label }], and `overlay` covers the plot.
 */
function ChartFrame({
  title,
  referenceLabel,
  description,
  width,
  height,
  ticks,
  getY,
  overlay,
  children,
}) {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={`${title}. ${description}`}>
      <View style={layout.spacedRow}>
        <Text variant="captionStrong">{title}</Text>
        {referenceLabel && <Caption>{`- - ${referenceLabel}`}</Caption>}
      </View>
      <View>
        <Svg width="100%" height={height}>
          {ticks.map(({ value, label }) => (
            <Fragment key={value}>
              <Path d={`M${VALUE_AXIS_WIDTH} ${getY(value)}H${width}`} stroke={palette.line} />
              <ChartLabel textAnchor="end" x={VALUE_AXIS_WIDTH - 5} y={getY(value) + 4}>
                {label}
              </ChartLabel>
            </Fragment>
          ))}
          {children}
        </Svg>
        {overlay}
      </View>
    </View>
  );
}

export default ChartFrame;
