import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMonday, listMondays } from '../../../functions/domain/dates';
import { sortSquadRows } from '../../domain/squad';
import { listUpcomingEvents, listWeekInjuries, listWeekResults } from '../../domain/squadWeek';
import { useToday } from '../../state/ClockContext';
import { SPACING } from '../../theme/metrics';
import { formatWeek } from '../../utils/dateText';
import { abbreviateNames } from '../../utils/squadText';
import Caption from '../Caption';
import Overline from '../Overline';
import List from '../screen/List';
import WeekPager from '../stats/WeekPager';
import { NewInjuryRow, ResultRow, UpcomingEventRow } from './WeekEventRows';
import { WeekGridFooter, WeekGridHeader, WeekGridRow } from './WeekGrid';

function SectionHeading({ title, emptyText, isEmpty, isIncomplete }) {
  return (
    <View style={styles.heading}>
      <Overline role="heading">{title}</Overline>
      {isIncomplete && <Caption>Athletes whose figures are updating aren’t included yet.</Caption>}
      {isEmpty && !isIncomplete && <Caption>{emptyText}</Caption>}
    </View>
  );
}

const COMPONENTS_BY_TYPE = {
  gridHeader: WeekGridHeader,
  athlete: WeekGridRow,
  gridFooter: WeekGridFooter,
  heading: SectionHeading,
  result: ResultRow,
  injury: NewInjuryRow,
  upcoming: UpcomingEventRow,
};

function createItem(type, id, props) {
  return { key: `${type}-${id}`, type, props };
}

function renderItem({ type, props }) {
  const Component = COMPONENTS_BY_TYPE[type];
  return <Component {...props} />;
}

/** The dashboard's Week. `rows` are results of buildSquadRow, and `children` scroll above them. */
function SquadWeek({ rows, children }) {
  const today = useToday();
  const [isCurrentWeek, setIsCurrentWeek] = useState(true);
  const [previousMonday, currentMonday] = listMondays(getMonday(today), 2);
  const monday = isCurrentWeek ? currentMonday : previousMonday;
  const sortedRows = sortSquadRows(rows, { column: 'name' });
  const shortNames = abbreviateNames(sortedRows.map(({ displayName }) => displayName));
  const isIncomplete = rows.some((row) => row.isOutdated);
  const results = listWeekResults(sortedRows, monday);
  const injuries = listWeekInjuries(sortedRows, monday);
  const upcomingEvents = listUpcomingEvents(sortedRows, today);

  const items = [
    createItem('gridHeader', 'week'),
    ...sortedRows.map((row, index) =>
      createItem('athlete', row.id, { row, shortName: shortNames[index], monday }),
    ),
    createItem('gridFooter', 'week', { isWeekInProgress: isCurrentWeek }),
    createItem('heading', 'week', {
      title: formatWeek(monday, today),
      emptyText: 'No results or new injuries.',
      isEmpty: results.length + injuries.length === 0,
      isIncomplete,
    }),
    ...results.map((result) => createItem('result', result.id, { result })),
    ...injuries.map((injury) => createItem('injury', injury.id, { injury })),
    createItem('heading', 'upcoming', {
      title: 'Coming up',
      emptyText: 'Competitions appear here once athletes add them.',
      isEmpty: upcomingEvents.length === 0,
      isIncomplete,
    }),
    ...upcomingEvents.map((event) => createItem('upcoming', event.key, { event, today })),
  ];
  const header = (
    <>
      {children}
      <WeekPager
        monday={monday}
        today={today}
        hasPrevious={isCurrentWeek}
        onChange={(nextMonday) => setIsCurrentWeek(nextMonday === currentMonday)}
      />
    </>
  );

  return (
    <List
      items={items}
      header={header}
      renderItem={renderItem}
      getItemType={({ type }) => type}
      Separator={null}
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingTop: SPACING.lg },
});

export default SquadWeek;
