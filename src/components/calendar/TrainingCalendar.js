import { View } from 'react-native';
import { shiftMonth, toMonth } from '../../../functions/domain/dates';
import { useToday } from '../../state/ClockContext';
import { layout } from '../../theme/layout';
import { formatDate } from '../../utils/dateText';
import Caption from '../Caption';
import Overline from '../Overline';
import PeriodPager from '../PeriodPager';
import CompetitionRow from '../records/CompetitionRow';
import InjuryRow from '../records/InjuryRow';
import SessionRow from '../session/SessionRow';
import Marker, { MARKER_LABELS } from './Marker';
import MonthGrid from './MonthGrid';

/** `datePrefix` is a YYYY-MM month or a whole date. */
function filterRecords({ sessions, competitions, injuries }, datePrefix) {
  return {
    sessions: sessions.filter(({ localDate }) => localDate.startsWith(datePrefix)),
    competitions: competitions.filter(({ date }) => date.startsWith(datePrefix)),
    injuries: injuries.filter(({ onsetDate }) => onsetDate.startsWith(datePrefix)),
  };
}

function listMarkerTypes({ sessions, competitions, injuries }) {
  return [
    sessions.some(({ kind }) => kind === 'training') && 'training',
    sessions.some(({ kind }) => kind !== 'training') && 'conditioning',
    competitions.length > 0 && 'competition',
    injuries.length > 0 && 'injury',
  ].filter(Boolean);
}

function Legend() {
  return (
    <View style={layout.legend}>
      {Object.entries(MARKER_LABELS).map(([type, label]) => (
        <View key={type} style={layout.tightRow}>
          <Marker type={type} size={12} />
          <Caption>{label}</Caption>
        </View>
      ))}
    </View>
  );
}

/**
 * The month of `selectedDate`, above that day's items. `records` is { sessions, competitions,
 * injuries }. Rows without an `onOpen…` handler are read-only.
 */
function TrainingCalendar({
  records,
  selectedDate,
  emptyDay,
  onSelectDate,
  onOpenSession,
  onOpenCompetition,
  onOpenInjury,
}) {
  const today = useToday();
  const month = toMonth(selectedDate);
  const monthRecords = filterRecords(records, month);
  const dayRecords = filterRecords(monthRecords, selectedDate);

  function stepMonth(step) {
    const nextMonth = shiftMonth(month, step);
    onSelectDate(nextMonth === toMonth(today) ? today : `${nextMonth}-01`);
  }

  return (
    <>
      <PeriodPager
        title={formatDate(month, 'MMMM yyyy')}
        unit="month"
        hasNext={month <= toMonth(today)}
        onStep={stepMonth}
      />
      <MonthGrid
        month={month}
        selectedDate={selectedDate}
        listMarkerTypes={(date) => listMarkerTypes(filterRecords(monthRecords, date))}
        onSelect={onSelectDate}
      />
      <Legend />
      <View style={layout.stack}>
        <Overline role="heading">{formatDate(selectedDate, 'EEEE d MMMM')}</Overline>
        {dayRecords.competitions.map((competition) => (
          <CompetitionRow
            key={competition.id}
            competition={competition}
            onOpen={onOpenCompetition}
          />
        ))}
        {dayRecords.sessions.map((session) => (
          <SessionRow key={session.id} session={session} onOpen={onOpenSession} />
        ))}
        {dayRecords.injuries.map((injury) => (
          <InjuryRow key={injury.id} injury={injury} onOpen={onOpenInjury} />
        ))}
        {listMarkerTypes(dayRecords).length === 0 && emptyDay}
      </View>
    </>
  );
}

export default TrainingCalendar;
