import { Fragment } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { formatInteger } from '../../../functions/domain/formatting';
import { usePalette } from '../../theme/ThemeContext';
import ChartLabel from './ChartLabel';

const BAR_WIDTH_RATIO = 0.74;
const MIN_BAR_HEIGHT = 5;
const LABEL_HEIGHT = 18;

/** `bars` is [{ label, spokenLabel, value, isHighlighted }]. */
function BarChart({ title, bars, barHeight, showsValues }) {
  const palette = usePalette();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  const baselineY = barHeight + (showsValues ? LABEL_HEIGHT : 0);
  const toPercent = (columnCount) => `${(columnCount * 100) / bars.length}%`;
  const description = bars
    .map((bar) => `${bar.spokenLabel} ${formatInteger(bar.value)}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={`${title}: ${description}`}>
      <Svg width="100%" height={baselineY + LABEL_HEIGHT}>
        {bars.map(({ label, spokenLabel, value, isHighlighted }, index) => {
          const height = Math.max(MIN_BAR_HEIGHT, (value / maxValue) * barHeight);
          const labelProps = { x: toPercent(index + 0.5), isHighlighted };
          return (
            <Fragment key={spokenLabel}>
              <Rect
                x={toPercent(index + (1 - BAR_WIDTH_RATIO) / 2)}
                y={baselineY - height}
                width={toPercent(BAR_WIDTH_RATIO)}
                height={height}
                rx={Math.min(5, height / 2)}
                fill={value > 0 ? palette.brand : palette.line}
              />
              <ChartLabel {...labelProps} y={baselineY + 15}>
                {label}
              </ChartLabel>
              {showsValues && value > 0 && (
                <ChartLabel {...labelProps} y={baselineY - height - 5}>
                  {formatInteger(value)}
                </ChartLabel>
              )}
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}

export default BarChart;
