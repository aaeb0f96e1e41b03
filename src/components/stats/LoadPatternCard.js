import { View } from 'react-native';
import { formatDecimal, formatInteger } from '../../../functions/domain/formatting';
import { layout } from '../../theme/layout';
import Caption from '../Caption';
import Card from '../Card';
import Text from '../Text';

function Metric({ label, value, formatValue, explanation }) {
  return (
    <View accessible>
      <View style={layout.spacedRow}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="figure">{value === null ? '–' : formatValue(value)}</Text>
      </View>
      <Caption>{explanation}</Caption>
    </View>
  );
}

function LoadPatternCard({ ratio, monotony, strain, isWeekInProgress }) {
  const period = isWeekInProgress ? 'Your last 7 days' : 'That week';
  const ratioExplanation =
    ratio === null
      ? 'Building your baseline. This needs four weeks of training in your log.'
      : `${period} against your weekly average over 28 days. 1.0× is your usual.`;

  return (
    <Card title="Load pattern">
      <Metric
        label="Against your usual week"
        value={ratio}
        formatValue={(value) => `${formatDecimal(value)}×`}
        explanation={ratioExplanation}
      />
      <Metric
        label="Monotony"
        value={monotony}
        formatValue={formatDecimal}
        explanation="How alike the seven days are. Mixing hard, easy and rest days lowers it."
      />
      <Metric
        label="Strain"
        value={strain}
        formatValue={formatInteger}
        explanation="Load × monotony. It’s highest in a heavy week with little variety."
      />
    </Card>
  );
}

export default LoadPatternCard;
