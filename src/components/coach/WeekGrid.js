// The parts of the athletes-by-days table. They are separate list items, drawn as one card.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatInteger } from '../../../functions/domain/formatting';
import { WEEKDAY_NAMES } from '../../../functions/domain/labels';
import { isHighLoad } from '../../domain/squad';
import { summarizeAthleteWeek } from '../../domain/squadWeek';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import { OUTDATED_PROFILE_TEXT, ROLLING_WINDOW_TEXT } from '../../utils/squadText';
import { formatRatio } from '../../utils/weekText';
import Caption from '../Caption';
import StatusLabel from '../StatusLabel';
import Text from '../Text';
import Touchable from '../Touchable';
import DayLoadCell from './DayLoadCell';

const MAX_SINGLE_LINE_NAME_LENGTH = 8;

function describeWeek({ dailyLoads, load, ratio }) {
  const days = dailyLoads.map(
    (dailyLoad, index) => dailyLoad > 0 && `${WEEKDAY_NAMES[index]} ${formatInteger(dailyLoad)}`,
  );
  return [`load ${formatInteger(load)}`, ratio > 0 && `${formatRatio(ratio)} usual`, ...days]
    .filter(Boolean)
    .join(', ');
}

function RatioLabel({ ratio }) {
  if (!isHighLoad(ratio)) return <Caption>{formatRatio(ratio)}</Caption>;
  return (
    <StatusLabel icon="trending-up" tone="caution">
      {formatRatio(ratio)}
    </StatusLabel>
  );
}

/** A long `name` wraps after its first word. Each line is truncated, so no word breaks across two. */
function NameCell({ name }) {
  const styles = useStyles(createStyles);
  const [firstWord, ...otherWords] = name.split(' ');
  const lines =
    name.length > MAX_SINGLE_LINE_NAME_LENGTH ? [firstWord, otherWords.join(' ')] : [name];
  return (
    <View style={styles.nameColumn}>
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} variant="captionStrong" numberOfLines={1} style={styles.name}>
          {line}
        </Text>
      ))}
    </View>
  );
}

export function WeekGridHeader() {
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrow();
  return (
    <View aria-hidden style={[styles.section, styles.header, layout.tightRow]}>
      {!isNarrow && <View style={styles.nameColumn} />}
      <View style={[styles.days, layout.fill]}>
        {WEEKDAY_NAMES.map((name) => (
          <Caption key={name} isCentered style={layout.fill}>
            {name[0]}
          </Caption>
        ))}
      </View>
      {!isNarrow && (
        <View style={styles.totalColumn}>
          <Caption>Load</Caption>
        </View>
      )}
    </View>
  );
}

/** `row` is a result of buildSquadRow. On a narrow screen the days go below the name and total. */
export function WeekGridRow({ row, shortName, monday }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrow();
  const week = row.isOutdated ? null : summarizeAthleteWeek(row, monday);
  const cells = week?.dailyLoads.map((load, index) => (
    <DayLoadCell key={WEEKDAY_NAMES[index]} load={load} />
  ));
  const total = week && (
    <>
      <Text variant="bodyStrong">{formatInteger(week.load)}</Text>
      {week.ratio > 0 && <RatioLabel ratio={week.ratio} />}
    </>
  );

  return (
    <Touchable
      label={`${row.displayName}, ${week ? describeWeek(week) : OUTDATED_PROFILE_TEXT}`}
      style={styles.section}
      onPress={() => navigation.navigate('Athlete', { athleteId: row.id })}
    >
      {isNarrow || !week ? (
        <View style={styles.stackedRow}>
          <View style={layout.spacedRow}>
            <Text variant="captionStrong">{row.displayName}</Text>
            <View style={layout.row}>{total ?? <Caption>{OUTDATED_PROFILE_TEXT}</Caption>}</View>
          </View>
          <View style={styles.days}>{cells}</View>
        </View>
      ) : (
        <View style={layout.tightRow}>
          <NameCell name={shortName} />
          <View style={[styles.days, layout.fill]}>{cells}</View>
          <View style={styles.totalColumn}>{total}</View>
        </View>
      )}
    </Touchable>
  );
}

export function WeekGridFooter({ isWeekInProgress }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.section, styles.footer]}>
      <Caption>
        {isWeekInProgress
          ? `× compares the last 7 days with their usual week. ${ROLLING_WINDOW_TEXT}`
          : '× compares the load with their usual week.'}
      </Caption>
    </View>
  );
}

const createStyles = (palette) => ({
  section: {
    paddingHorizontal: SPACING.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  header: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  footer: {
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  stackedRow: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  nameColumn: { width: '19%' },
  name: { textAlign: 'left' },
  totalColumn: { width: '15%', alignItems: 'flex-end' },
  days: { flexDirection: 'row', gap: 2 },
});
