import { useNavigation } from '@react-navigation/native';
import { findNextCompetition } from '../../../functions/domain/competitions';
import { shiftDate } from '../../../functions/domain/dates';
import { useToday } from '../../state/ClockContext';
import { useRecords } from '../../state/useRecords';
import { formatCountdown } from '../../utils/competitionText';
import { formatNearDate } from '../../utils/dateText';
import RecordRow from '../sync/RecordRow';

/** Counts down to the next competition after today. On its date, CompetitionPrompt shows it. */
function CompetitionCountdown() {
  const navigation = useNavigation();
  const today = useToday();
  const competition = findNextCompetition(useRecords('competitions'), shiftDate(today, 1));
  if (!competition) return null;

  const { id, name, date, weightClass } = competition;
  return (
    <RecordRow
      record={competition}
      icon="flag-outline"
      title={`${name} ${formatCountdown(date, today)}`}
      subtitle={[formatNearDate(date, today, 'EEEE d MMMM'), weightClass]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => navigation.navigate('CompetitionForm', { recordId: id })}
    />
  );
}

export default CompetitionCountdown;
