import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../../../functions/domain/formatting';
import { isHighLoad } from '../../domain/squad';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { formatGrade, formatTrainingBelt } from '../../utils/beltText';
import { formatDaysAgo } from '../../utils/dateText';
import { describeAlert, OUTDATED_PROFILE_TEXT } from '../../utils/squadText';
import { formatRatio } from '../../utils/weekText';
import BeltIcon from '../belt/BeltIcon';
import Caption from '../Caption';
import Card from '../Card';
import Text from '../Text';
import AlertList from './AlertList';
import CheckInFlag, { describeFlag } from './CheckInFlag';

/** Returns null if there is no load or no usual week, or if an alert already gives the ratio. */
function describeUsualLoad({ isOutdated, ratio }) {
  if (isOutdated) return OUTDATED_PROFILE_TEXT;
  return ratio > 0 && !isHighLoad(ratio) ? `${formatRatio(ratio)} usual` : null;
}

/** `row` is a result of buildSquadRow. */
function SquadRow({ row }) {
  const navigation = useNavigation();
  const belt = formatTrainingBelt(row.belt);
  const load = formatInteger(row.rollingLoad);
  const usualLoadText = describeUsualLoad(row);
  const lastSession =
    row.lastSessionDate && formatDaysAgo(row.lastSessionDate, row.today).toLowerCase();
  const label = [
    row.displayName,
    ...row.alerts.map((alert) => describeAlert(alert, row.today)),
    belt,
    row.grade && formatGrade(row.grade),
    `7-day load ${load}`,
    usualLoadText,
    describeFlag(row.flag),
    lastSession ? `last session ${lastSession}` : 'no sessions yet',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      isCompact
      label={label}
      style={styles.card}
      onPress={() => navigation.navigate('Athlete', { athleteId: row.id })}
    >
      <View style={layout.row}>
        <BeltIcon belt={row.belt} width={38} />
        <View style={layout.fill}>
          <Text variant="bodyStrong">{row.displayName}</Text>
          <Caption>{row.grade ? `${row.grade} · ${belt}` : belt}</Caption>
          <View style={layout.legend}>
            {row.flag !== 'watch' && (
              <CheckInFlag flag={row.flag} needsAttention={row.needsAttention} />
            )}
            {usualLoadText && <Caption>{usualLoadText}</Caption>}
          </View>
        </View>
        <View style={styles.figures}>
          <Text variant="figure">{lastSession ? load : '–'}</Text>
          <Caption style={styles.lastSession}>{lastSession ?? 'no sessions'}</Caption>
        </View>
      </View>
      <AlertList row={row} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  figures: { alignItems: 'flex-end', maxWidth: '35%' },
  lastSession: { textAlign: 'right' },
});

export default SquadRow;
