import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../../../functions/domain/formatting';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { formatGrade, formatTrainingBelt } from '../../utils/beltText';
import { formatDaysAgo } from '../../utils/dateText';
import BeltIcon from '../belt/BeltIcon';
import Caption from '../Caption';
import Card from '../Card';
import Icon from '../Icon';
import Text from '../Text';
import CheckInFlag, { getFlagLabel } from './CheckInFlag';

/** `row` is a result of buildSquadRow. */
function SquadRow({ row, onPress }) {
  const isNarrow = useIsNarrow();
  const belt = formatTrainingBelt(row.belt);
  const load = formatInteger(row.rollingLoad);
  const isInjured = row.activeInjuryCount > 0;
  const lastSession =
    row.lastSessionDate && formatDaysAgo(row.lastSessionDate, row.today).toLowerCase();
  const label = [
    row.displayName,
    belt,
    ...(row.grade ? [formatGrade(row.grade)] : []),
    `7-day load ${load}`,
    `check-in ${getFlagLabel(row.flag)}`,
    ...(isInjured ? ['injured'] : []),
    lastSession ? `last session ${lastSession}` : 'no sessions yet',
  ].join(', ');

  return (
    <Card isCompact label={label} style={[layout.row, styles.card]} onPress={onPress}>
      <BeltIcon belt={row.belt} width={38} />
      <View style={layout.fill}>
        <View style={layout.tightRow}>
          <Text variant="bodyStrong">{row.displayName}</Text>
          {isInjured && <Icon name="bandage" size={16} tone="bad" />}
        </View>
        {row.grade ? <Text variant="caption">{row.grade}</Text> : null}
        <Caption>{belt}</Caption>
        <Caption>{lastSession ? `Trained ${lastSession}` : 'No sessions yet'}</Caption>
      </View>
      <View style={isNarrow ? styles.stackedFigures : styles.figures}>
        <CheckInFlag flag={row.flag} />
        <Text variant="figure">{lastSession ? load : '–'}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md },
  figures: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minWidth: 128,
  },
  stackedFigures: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
});

export default SquadRow;
