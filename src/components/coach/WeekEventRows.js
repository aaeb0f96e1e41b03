// The rows below the week's table. Their records come from domain/squadWeek.js.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { describeResult } from '../../utils/competitionText';
import { formatDate, formatDay } from '../../utils/dateText';
import { describeInjury, describeOnset } from '../../utils/squadText';
import ListRow from '../ListRow';
import PlacingIcon from '../records/PlacingIcon';

/** With `athleteId`, the row opens that athlete at `initialTabName`. */
function EventRow({ athleteId, initialTabName, ...rowProps }) {
  const navigation = useNavigation();
  const openAthlete = () => navigation.navigate('Athlete', { athleteId, initialTabName });
  return (
    <View style={styles.container}>
      <ListRow onPress={athleteId ? openAthlete : undefined} {...rowProps} />
    </View>
  );
}

export function ResultRow({ result }) {
  return (
    <EventRow
      leading={<PlacingIcon placing={result.placing} size={22} />}
      title={`${result.row.displayName}: ${describeResult(result)}`}
      subtitle={`${result.name} · ${formatDate(result.date, 'EEEE')}`}
      athleteId={result.row.id}
      initialTabName="Competitions"
    />
  );
}

export function NewInjuryRow({ injury }) {
  return (
    <EventRow
      icon="bandage"
      title={`${injury.row.displayName}: ${describeInjury(injury)}`}
      subtitle={describeOnset(injury, injury.row.today)}
      athleteId={injury.row.id}
      initialTabName="Injuries"
    />
  );
}

export function UpcomingEventRow({ event: { name, date, rows }, today }) {
  return (
    <EventRow
      icon="flag-outline"
      title={`${name} · ${formatDay(date, today)}`}
      subtitle={rows.map(({ displayName }) => displayName).join(', ')}
      athleteId={rows.length === 1 ? rows[0].id : null}
      initialTabName="Competitions"
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.sm },
});
