import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '../../theme/layout';
import { GUTTER, SPACING } from '../../theme/metrics';
import { formatCounts, formatMonthRange } from '../../utils/longViewText';
import { formatTotalTime } from '../../utils/sessionText';
import Caption from '../Caption';
import Card from '../Card';
import Overline from '../Overline';
import Text from '../Text';
import EventMarkers, { EventLegend } from './EventMarkers';
import LoadChart from './LoadChart';
import { createColumns } from './plot';
import TimeAxis from './TimeAxis';
import WeightChart from './WeightChart';
import WellnessChart from './WellnessChart';

// The page's gutter, and the card's padding and border.
const CONTENT_INSET = GUTTER + SPACING.lg + 1;
const TAP_HINTS = {
  week: 'Tap a bar to open that week.',
  month: 'Tap a month to open its first week of training.',
};

/** The totals of a long view, above its charts on one time axis. */
function TimelineCard({ summary, competitions, today, units, onOpenPeriod }) {
  const { periods } = summary;
  // The window's width lets the first frame draw the charts before onLayout has measured them.
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * CONTENT_INSET);
  const columns = createColumns(width, periods.length);
  const chartProps = { summary, columns };
  const hasSessions = summary.sessionCount > 0;

  function handleLayout({ nativeEvent }) {
    // A hidden tab measures 0.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return (
    <Card>
      <View accessible onLayout={handleLayout}>
        <Overline>{formatMonthRange(periods[0].firstDate, today)}</Overline>
        <View style={styles.totals}>
          <Text variant="figureLarge">{formatTotalTime(summary.minutes)}</Text>
          <Caption>{formatCounts(summary)}</Caption>
        </View>
      </View>
      {hasSessions && (
        <View>
          <LoadChart {...chartProps} onOpenPeriod={onOpenPeriod} />
          <EventMarkers periods={periods} columns={columns} />
        </View>
      )}
      {periods.some(({ wellness }) => wellness) && <WellnessChart {...chartProps} />}
      {periods.some(({ weightKg }) => weightKg) && (
        <WeightChart {...chartProps} competitions={competitions} today={today} units={units} />
      )}
      <TimeAxis {...chartProps} />
      {hasSessions && (
        <View style={layout.legend}>
          <EventLegend periods={periods} />
          <Caption aria-hidden>{TAP_HINTS[summary.unit]}</Caption>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});

export default TimelineCard;
