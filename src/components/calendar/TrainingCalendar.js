import { View } from 'react-native';
import { hasResult, isResultDue, isUpcoming } from '../../../functions/domain/competitions';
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

const STANDARD_MARKER_TYPES = ['training', 'conditioning', 'competition', 'injury'];

/** `datePrefix` is a YYYY-MM month or a whole date. */
function filterRecords({ sessions, competitions, injuries }, datePrefix) {
  return {
    sessions: sessions.filter(({ localDate }) => localDate.startsWith(datePrefix)),
    competitions: competitions.filter(({ date }) => date.startsWith(datePrefix)),
    injuries: injuries.filter(({ onsetDate }) => onsetDate.startsWith(datePrefix)),
  };
}

function listMarkerTypes({ sessions, competitions, injuries }, today) {
  return [
    sessions.some(({ kind }) => kind === 'training') && 'training',
    sessions.some(({ kind }) => kind !== 'training') && 'conditioning',
    competitions.some(hasResult) && 'competition',
    competitions.some((competition) => isUpcoming(competition, today)) && 'upcoming',
    competitions.some((competition) => isResultDue(competition, today)) && 'awaitingResult',
    injuries.length > 0 && 'injury',
  ].filter(Boolean);
}

/** Lists the standard markers, and any others among `monthTypes`. */
function Legend({ monthTypes }) {
  const types = [...new Set([...STANDARD_MARKER_TYPES, ...monthTypes])];
  return (
    <View style={layout.legend}>
      {types.map((type) => (
        <View key={type} style={layout.tightRow}>
          <Marker type={type} size={12} />
          <Caption>{MARKER_LABELS[type]}</Caption>
        </View>
      ))}
    </View>
  );
}

/**
 * The month of `selectedDate`, above that day's items. `records` is { sessions, competitions,
 * injuries }. Rows without an `onOpen…` handler are read-only. `dayFooter` follows the day's items,
 * and `emptyDay` replaces both if there are none.
 */
function TrainingCalendar({
  records,
  selectedDate,
  emptyDay,
  dayFooter,
  onSelectDate,
  onOpenSession,
  onOpenCompetition,
  onOpenInjury,
}) {
  const today = useToday();
  const month = toMonth(selectedDate);
  const monthRecords = filterRecords(records, month);
  const dayRecords = filterRecords(monthRecords, selectedDate);
  const hasLaterCompetition = records.competitions.some(({ date }) => toMonth(date) > month);

  function stepMonth(step) {
    const nextMonth = shiftMonth(month, step);
    onSelectDate(nextMonth === toMonth(today) ? today : `${nextMonth}-01`);
  }

  return (
    <>
      <PeriodPager
        title={formatDate(month, 'MMMM yyyy')}
        unit="month"
        hasNext={month <= toMonth(today) || hasLaterCompetition}
        onStep={stepMonth}
      />
      <MonthGrid
        month={month}
        selectedDate={selectedDate}
        listMarkerTypes={(date) => listMarkerTypes(filterRecords(monthRecords, date), today)}
        onSelect={onSelectDate}
      />
      <Legend monthTypes={listMarkerTypes(monthRecords, today)} />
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
        {listMarkerTypes(dayRecords, today).length === 0 ? emptyDay : dayFooter}
      </View>
    </>
  );
}

export default TrainingCalendar;
