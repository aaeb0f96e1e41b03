import { getMonday } from '../../../functions/domain/dates';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import OwnLongView from '../../components/longView/OwnLongView';
import Screen from '../../components/screen/Screen';
import TabHeader from '../../components/screen/TabHeader';
import RangeControl from '../../components/stats/RangeControl';
import WeekPager from '../../components/stats/WeekPager';
import WeekReport from '../../components/stats/WeekReport';
import HistoryEmptyState from '../../components/sync/HistoryEmptyState';
import SyncNotice from '../../components/sync/SyncNotice';
import { useToday } from '../../state/ClockContext';
import { useIsHistoryComplete, useRecords, useSessions } from '../../state/useRecords';

/** The route's `range` defaults to 'week', and its `monday` to the current week's. */
function StatsScreen({ navigation, route }) {
  const today = useToday();
  const sessions = useSessions();
  const injuries = useRecords('injuries');
  const isHistoryComplete = useIsHistoryComplete();
  const hasSessions = sessions.length > 0;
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
          <RangeControl
            value={range}
            onChange={(nextRange) => navigation.setParams({ range: nextRange })}
          />
        </>
      )}
      {!isWeekView && <OwnLongView range={range} onOpenWeek={openWeek} />}
      {isWeekView && hasSessions && (
        <>
          <WeekPager monday={monday} today={today} onChange={openWeek} />
          <WeekReport
            monday={monday}
            today={today}
            sessions={sessions}
            injuries={injuries}
            isBaselineLoaded={isHistoryComplete}
          />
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
