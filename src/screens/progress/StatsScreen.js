import { DAYS_PER_WEEK, getMonday, shiftDate } from '../../../functions/domain/dates';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import OwnLongView from '../../components/longView/OwnLongView';
import PeriodPager from '../../components/PeriodPager';
import Screen from '../../components/screen/Screen';
import TabHeader from '../../components/screen/TabHeader';
import SegmentedControl from '../../components/SegmentedControl';
import WeekReport from '../../components/stats/WeekReport';
import HistoryEmptyState from '../../components/sync/HistoryEmptyState';
import SyncNotice from '../../components/sync/SyncNotice';
import { useToday } from '../../state/ClockContext';
import { useRecords, useSessions } from '../../state/useRecords';
import { formatWeekRange } from '../../utils/dateText';
import { toOptions } from '../../utils/options';

const RANGE_OPTIONS = toOptions({ week: 'Week', sixMonths: '6 months', year: 'Year', all: 'All' });

/** The route's `range` defaults to 'week', and its `monday` to the current week's. */
function StatsScreen({ navigation, route }) {
  const today = useToday();
  const hasSessions = useSessions().length > 0;
  const hasCheckIns = useRecords('checkIns').length > 0;
  const currentMonday = getMonday(today);
  const range = route.params?.range ?? 'week';
  const monday = route.params?.monday ?? currentMonday;
  const hasLongView = hasSessions || hasCheckIns;
  const isWeekView = range === 'week' || !hasLongView;

  // The current week is stored as null, so that the screen follows the clock into the next one.
  const openWeek = (nextMonday) =>
    navigation.setParams({
      range: 'week',
      monday: nextMonday === currentMonday ? null : nextMonday,
    });

  const header = (
    <TabHeader title="Stats">
      {isWeekView && monday !== currentMonday && (
        <Button variant="link" label="This week" onPress={() => openWeek(currentMonday)} />
      )}
    </TabHeader>
  );

  return (
    <Screen header={header}>
      {hasLongView && (
        <>
          <SyncNotice />
          <SegmentedControl
            label="Period"
            options={RANGE_OPTIONS}
            value={range}
            onChange={(nextRange) => navigation.setParams({ range: nextRange })}
          />
        </>
      )}
      {!isWeekView && <OwnLongView range={range} onOpenWeek={openWeek} />}
      {isWeekView && hasSessions && (
        <>
          <PeriodPager
            title={formatWeekRange(monday, today)}
            unit="week"
            hasNext={monday < currentMonday}
            onStep={(step) => openWeek(shiftDate(monday, step * DAYS_PER_WEEK))}
          />
          <WeekReport monday={monday} />
          <ListRow
            icon="barbell-outline"
            title="Focus balance"
            subtitle="How your gym work divides"
            onPress={() => navigation.navigate('FocusBalance')}
          />
        </>
      )}
      {isWeekView && !hasSessions && (
        <HistoryEmptyState
          icon="stats-chart-outline"
          title="No figures yet"
          message="Your weekly load, minutes and effort build up here as you log."
          actionLabel="Add first session"
          onAction={() => navigation.navigate('SessionForm')}
        />
      )}
    </Screen>
  );
}

export default StatsScreen;
