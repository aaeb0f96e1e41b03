import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { GYM_FOCUSES } from '../../../functions/domain/constants';
import { findLeastRecentFocus, summarizeFocusBalance } from '../../../functions/domain/focus';
import { formatCount, formatInteger } from '../../../functions/domain/formatting';
import Caption from '../../components/Caption';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import FocusChart from '../../components/focus/FocusChart';
import FocusShareRow from '../../components/focus/FocusShareRow';
import Overline from '../../components/Overline';
import Screen from '../../components/screen/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import StatusLabel from '../../components/StatusLabel';
import HistoryEmptyState from '../../components/sync/HistoryEmptyState';
import SyncNotice from '../../components/sync/SyncNotice';
import Text from '../../components/Text';
import { useToday } from '../../state/ClockContext';
import { useFocusStatuses } from '../../state/useFocusStatuses';
import { useSessions } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import { describeLeastRecentFocus } from '../../utils/focusText';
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
  const [weekCount, setWeekCount] = useState(8);
  const [metric, setMetric] = useState('minutes');
  const balance = useMemo(
    () => summarizeFocusBalance(sessions, today, weekCount),
    [sessions, today, weekCount],
  );

  return (
    <Screen title="Focus balance">
      <SyncNotice />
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
              <View accessible>
                <Overline>Gym total</Overline>
                <Text variant="figure">{formatInteger(balance.minutes)} min</Text>
                <Caption>{`${formatInteger(balance.load)} load · ${formatCount(balance.sessionCount, 'session')}`}</Caption>
              </View>
              <ChipGroup
                label="Measure"
                options={METRIC_OPTIONS}
                value={metric}
                onChange={setMetric}
              />
            </View>
            <FocusChart weeks={balance.weeks} metric={metric} />
          </Card>
          <StatusLabel icon="time-outline">
            {describeLeastRecentFocus(findLeastRecentFocus(sessions), today)}
          </StatusLabel>
        </>
      ) : (
        <HistoryEmptyState
          icon="barbell-outline"
          title="No gym work in this period"
          message="Log a gym session to see how your time divides among the five focuses."
          actionLabel="Add first gym session"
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
            onPress={() => navigation.navigate('Focus', { focus })}
          />
        ))}
      </View>
    </Screen>
  );
}

export default FocusBalanceScreen;
