import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { GYM_FOCUSES } from '../../../functions/domain/constants';
import { findOverdueFocus, summarizeFocusBalance } from '../../../functions/domain/focus';
import Caption from '../../components/Caption';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import FocusChart from '../../components/focus/FocusChart';
import FocusShareRow from '../../components/focus/FocusShareRow';
import FocusTotal from '../../components/focus/FocusTotal';
import WeekTargets from '../../components/focus/WeekTargets';
import Screen from '../../components/screen/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import StatusLabel from '../../components/StatusLabel';
import HistoryEmptyState from '../../components/sync/HistoryEmptyState';
import SyncNotice from '../../components/sync/SyncNotice';
import { useToday } from '../../state/ClockContext';
import { useFocusProgress } from '../../state/useFocusProgress';
import { useFocusStatuses } from '../../state/useFocusStatuses';
import { useSessions } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import { describeOverdueFocus } from '../../utils/focusText';
import { toOptions } from '../../utils/options';

const PERIOD_OPTIONS = [4, 8, 12].map((weekCount) => ({
  value: weekCount,
  label: `${weekCount} weeks`,
}));
const METRIC_OPTIONS = toOptions({ minutes: 'Minutes', load: 'Load' });

function FocusBalanceScreen({ navigation }) {
  const today = useToday();
  const sessions = useSessions();
  const statuses = useFocusStatuses();
  const overdueFocus = findOverdueFocus(useFocusProgress(), today);
  const hasGymSessions = sessions.some(({ kind }) => kind === 'gym');
  const [weekCount, setWeekCount] = useState(8);
  const [metric, setMetric] = useState('minutes');
  const balance = useMemo(
    () => summarizeFocusBalance(sessions, today, weekCount),
    [sessions, today, weekCount],
  );

  return (
    <Screen title="Focus balance">
      <SyncNotice />
      <WeekTargets />
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={weekCount}
        onChange={setWeekCount}
      />
      {balance.sessionCount > 0 ? (
        <>
          <Card>
            <View style={[layout.spacedRow, layout.stack]}>
              <FocusTotal title="Gym total" total={balance} />
              <ChipGroup
                label="Measure"
                options={METRIC_OPTIONS}
                value={metric}
                onChange={setMetric}
              />
            </View>
            <FocusChart weeks={balance.weeks} metric={metric} />
          </Card>
          {overdueFocus && (
            <StatusLabel icon="time-outline">
              {describeOverdueFocus(overdueFocus, today)}
            </StatusLabel>
          )}
        </>
      ) : (
        <HistoryEmptyState
          icon="barbell-outline"
          title="No gym work in this period"
          message="Log a gym session to see how your time divides among the five focuses."
          actionLabel={hasGymSessions ? 'Add a gym session' : 'Add first gym session'}
          onAction={() => navigation.navigate('SessionForm', { template: { kind: 'gym' } })}
        />
      )}
      <View style={layout.stack}>
        {GYM_FOCUSES.map((focus) => (
          <FocusShareRow
            key={focus}
            focus={focus}
            share={balance.byFocus[focus]}
            metric={metric}
            status={statuses[focus]}
            onPress={() => navigation.navigate('Focus', { focus, weekCount })}
          />
        ))}
      </View>
      <Caption isCentered>Tap a focus for its sessions and its weekly target.</Caption>
    </Screen>
  );
}

export default FocusBalanceScreen;
