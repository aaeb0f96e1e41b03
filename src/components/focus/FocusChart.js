import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { GYM_FOCUSES } from '../../../functions/domain/constants';
import { formatInteger } from '../../../functions/domain/formatting';
import { FOCUS_LABELS } from '../../../functions/domain/labels';
import { sumValues } from '../../../functions/domain/math';
import { layout } from '../../theme/layout';
import { usePalette } from '../../theme/ThemeContext';
import { formatDate } from '../../utils/dateText';
import Caption from '../Caption';

const CHART_HEIGHT = 140;
const BAR_WIDTH_RATIO = 0.72;
const SWATCH_SIZE = 16;
const TEXTURE_SIZE = 6;

// One texture tile for each focus, so that the chart reads without colour.
const TEXTURE_PATHS = {
  hypertrophy: 'M0 0',
  explosivity: 'M-1 1l2-2M0 6l6-6M5 7l2-2',
  maxStrength: 'M2.5 0v6',
  cardio: 'M2.5 2.5h1v1h-1z',
  mobility: 'M-1 5l2 2M0 0l6 6M5-1l2 2',
};

function FocusPattern({ id, focus }) {
  const palette = usePalette();
  return (
    <Pattern id={id} width={TEXTURE_SIZE} height={TEXTURE_SIZE} patternUnits="userSpaceOnUse">
      <Rect width={TEXTURE_SIZE} height={TEXTURE_SIZE} fill={palette.focus[focus]} />
      <Path d={TEXTURE_PATHS[focus]} stroke={palette.surface} strokeOpacity={0.35} fill="none" />
    </Pattern>
  );
}

function LegendEntry({ focus }) {
  const patternId = useId();
  return (
    <View style={layout.tightRow}>
      <Svg aria-hidden width={SWATCH_SIZE} height={SWATCH_SIZE}>
        <Defs>
          <FocusPattern id={patternId} focus={focus} />
        </Defs>
        <Rect width={SWATCH_SIZE} height={SWATCH_SIZE} rx={3} fill={`url(#${patternId})`} />
      </Svg>
      <Caption>{FOCUS_LABELS[focus]}</Caption>
    </View>
  );
}

function describeWeek({ monday, byFocus }, metric) {
  const parts = GYM_FOCUSES.filter((focus) => byFocus[focus][metric] > 0).map(
    (focus) => `${FOCUS_LABELS[focus]} ${byFocus[focus][metric]}`,
  );
  return `Week of ${formatDate(monday, 'd MMMM')}: ${parts.join(', ') || 'none'}`;
}

function listSegments(weeks, metric, maxTotal) {
  const columnPercent = 100 / weeks.length;
  return weeks.flatMap((week, weekIndex) => {
    const heights = GYM_FOCUSES.map(
      (focus) => (week.byFocus[focus][metric] / maxTotal) * CHART_HEIGHT,
    );
    return GYM_FOCUSES.map((focus, focusIndex) => ({
      focus,
      x: `${(weekIndex + (1 - BAR_WIDTH_RATIO) / 2) * columnPercent}%`,
      y: CHART_HEIGHT - sumValues(heights.slice(0, focusIndex + 1)),
      width: `${BAR_WIDTH_RATIO * columnPercent}%`,
      height: heights[focusIndex],
    })).filter((segment) => segment.height > 0);
  });
}

/** Stacked weekly bars. `metric` is 'minutes' or 'load'. */
function FocusChart({ weeks, metric }) {
  const palette = usePalette();
  const chartId = useId();
  const maxTotal = Math.max(...weeks.map((week) => week[metric]));
  const description = `Gym ${metric} by week. ${weeks.map((week) => describeWeek(week, metric)).join('. ')}`;

  return (
    <>
      <Caption>
        Tallest bar: {formatInteger(maxTotal)} {metric}
      </Caption>
      <View accessible role="img" aria-label={description}>
        <Svg width="100%" height={CHART_HEIGHT + 1}>
          <Defs>
            {GYM_FOCUSES.map((focus) => (
              <FocusPattern key={focus} id={chartId + focus} focus={focus} />
            ))}
          </Defs>
          {listSegments(weeks, metric, maxTotal).map(({ focus, ...frame }) => (
            <Rect
              key={frame.x + focus}
              {...frame}
              rx={3}
              fill={`url(#${chartId}${focus})`}
              stroke={palette.surface}
              strokeWidth={1.5}
            />
          ))}
          <Rect y={CHART_HEIGHT} width="100%" height={1} fill={palette.control} />
        </Svg>
      </View>
      <View style={layout.spacedRow}>
        <Caption>{formatDate(weeks[0].monday, 'd MMM')}</Caption>
        <Caption>This week</Caption>
      </View>
      <View style={layout.legend}>
        {GYM_FOCUSES.map((focus) => (
          <LegendEntry key={focus} focus={focus} />
        ))}
      </View>
    </>
  );
}

export default FocusChart;
