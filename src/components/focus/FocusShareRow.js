import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../../../functions/domain/formatting';
import { FOCUS_LABELS } from '../../../functions/domain/labels';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import ListRow from '../ListRow';
import ProgressBar from '../ProgressBar';
import Text from '../Text';
import FocusIcon from './FocusIcon';

function FocusShareRow({ focus, share, metric, status, onPress }) {
  const palette = usePalette();
  const rowProps = {
    leading: <FocusIcon focus={focus} size={22} />,
    title: FOCUS_LABELS[focus],
    onPress,
  };
  if (share.sessionCount === 0) return <ListRow {...rowProps} subtitle={status} />;

  const percent = metric === 'load' ? share.loadPercent : share.minutesPercent;
  const totals = `${formatInteger(share.minutes)} min · ${formatInteger(share.load)} load`;
  return (
    <ListRow
      {...rowProps}
      subtitle={status ? `${totals} · ${status}` : totals}
      trailing={
        <Text variant="figure" style={styles.percent}>
          {percent}%
        </Text>
      }
    >
      <View style={styles.bar}>
        <ProgressBar progress={percent / 100} color={palette.focus[focus]} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  percent: { minWidth: 48, textAlign: 'right' },
  bar: { marginTop: SPACING.xs },
});

export default FocusShareRow;
