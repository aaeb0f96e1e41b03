import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDecimal, formatInteger } from '../../../functions/domain/formatting';
import {
  compareWithUsualWeek,
  computeUsualPattern,
  sumLoadByDate,
} from '../../../functions/domain/load';
import { usePronouns } from '../../state/PronounContext';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { describeMissingBaseline, describeRatio, formatRatio } from '../../utils/weekText';
import Caption from '../Caption';
import Card from '../Card';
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
function LoadPatternCard({ sessions, summary, lastDate, isWeekInProgress }) {
  const { possessive } = usePronouns();
  const loadByDate = useMemo(() => sumLoadByDate(sessions), [sessions]);
  const comparison = compareWithUsualWeek(loadByDate, lastDate);
  return (
    <Card title="Load pattern">
      <Metric
        label={`Against ${possessive} usual week`}
        value={comparison.ratio}
        formatValue={formatRatio}
        explanation={
          comparison.ratio === null
            ? describeMissingBaseline(sessions, lastDate, possessive)
            : describeRatio(comparison, { lastDate, isWeekInProgress, possessive })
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
