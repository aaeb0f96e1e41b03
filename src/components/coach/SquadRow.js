import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../../../functions/domain/formatting';
import { isHighLoad } from '../../domain/squad';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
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

/** `row` is a result of buildSquadRow. On a narrow screen the details go below the name. */
function SquadRow({ row }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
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
  const name = (
    <Text variant="bodyStrong" style={styles.leftAligned}>
      {row.displayName}
    </Text>
  );
  const details = (
    <>
      <Caption style={styles.leftAligned}>{row.grade ? `${row.grade} · ${belt}` : belt}</Caption>
      <View style={layout.legend}>
        {row.flag !== 'watch' && (
          <CheckInFlag flag={row.flag} needsAttention={row.needsAttention} />
        )}
        {usualLoadText && <Caption>{usualLoadText}</Caption>}
      </View>
    </>
  );
  const beltIcon = <BeltIcon belt={row.belt} width={38} />;

  return (
    <Card
      isCompact
      label={label}
      style={styles.card}
      onPress={() => navigation.navigate('Athlete', { athleteId: row.id })}
    >
      {isNarrow && (
        <View style={layout.row}>
          {beltIcon}
          {name}
        </View>
      )}
      <View style={layout.row}>
        {!isNarrow && beltIcon}
        <View style={layout.fill}>
          {!isNarrow && name}
          {details}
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
  // Right-to-left text would otherwise align with the figures.
  leftAligned: { textAlign: 'left' },
  figures: { alignItems: 'flex-end', maxWidth: '35%' },
  lastSession: { textAlign: 'right' },
});

export default SquadRow;
