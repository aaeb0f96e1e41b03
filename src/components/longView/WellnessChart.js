import { LIMITS } from '../../../functions/domain/constants';
import { formatDecimal } from '../../../functions/domain/formatting';
import { usePronouns } from '../../state/PronounContext';
import { usePalette } from '../../theme/ThemeContext';
import { describeSeries } from '../../utils/longViewText';
import LineChart from './LineChart';

function WellnessChart({ summary, columns }) {
  const palette = usePalette();
  const { subject } = usePronouns();
  const scores = summary.periods.map(({ wellness }) => wellness);
  return (
    <LineChart
      title={`How ${subject} felt`}
      description={`Average check-in from 1 to 5, where 5 is best. ${describeSeries(summary, scores, formatDecimal)}`}
      columns={columns}
      values={scores}
      range={LIMITS.wellnessScore}
      color={palette.good}
    />
  );
}

export default WellnessChart;
