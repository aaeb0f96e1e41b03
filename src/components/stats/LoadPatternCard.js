import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDecimal, formatInteger } from '../../../functions/domain/formatting';
import {
  compareWithUsualWeek,
  computeUsualPattern,
  sumLoadByDate,
} from '../../../functions/domain/load';
import { useIsHistoryComplete, useSessions } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { describeMissingBaseline, describeRatio } from '../../utils/weekText';
import Caption from '../Caption';
import Card from '../Card';
import Skeleton from '../feedback/Skeleton';
import Text from '../Text';

function Metric({ label, value, usualValue = null, formatValue, explanation }) {
  return (
    <View accessible>
      <View style={layout.spacedRow}>
        <Text variant="bodyStrong">{label}</Text>
        <View style={styles.values}>
          {usualValue !== null && <Caption>usually {formatValue(usualValue)}</Caption>}
          <Text variant="figure">{value === null ? '–' : formatValue(value)}</Text>
        </View>
      </View>
      <Caption>{explanation}</Caption>
    </View>
  );
}

function PatternMetrics({ pattern, usualPattern }) {
  return (
    <>
      <Metric
        label="Monotony"
        value={pattern.monotony}
        usualValue={usualPattern.monotony}
        formatValue={formatDecimal}
        explanation="How alike the seven days are. Mixing hard, easy and rest days lowers it."
      />
      <Metric
        label="Strain"
        value={pattern.strain}
        usualValue={usualPattern.strain}
        formatValue={formatInteger}
        explanation="Load × monotony. It’s highest in a heavy week with little variety."
      />
    </>
  );
}

/** `summary` comes from summarizeWeek, and `lastDate` from findLastComparedDate. */
function LoadPatternCard({ summary, lastDate, isWeekInProgress }) {
  const sessions = useSessions();
  const loadByDate = useMemo(() => sumLoadByDate(sessions), [sessions]);
  if (!useIsHistoryComplete()) return <Skeleton rowCount={1} />;

  const comparison = compareWithUsualWeek(loadByDate, lastDate);
  return (
    <Card title="Load pattern">
      <Metric
        label="Against your usual week"
        value={comparison.ratio}
        formatValue={(ratio) => `${formatDecimal(ratio)}×`}
        explanation={
          comparison.ratio === null
            ? describeMissingBaseline(sessions, lastDate)
            : describeRatio(comparison, { lastDate, isWeekInProgress })
        }
      />
      {!isWeekInProgress && (
        <PatternMetrics
          pattern={summary}
          usualPattern={computeUsualPattern(loadByDate, lastDate)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
});

export default LoadPatternCard;
