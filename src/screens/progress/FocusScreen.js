import { useMemo } from 'react';
import { View } from 'react-native';
import { computeFocusShares, summarizeFocusBalance } from '../../../functions/domain/focus';
import { FOCUS_LABELS } from '../../../functions/domain/labels';
import { groupSessionsByWeek } from '../../../functions/domain/load';
import Caption from '../../components/Caption';
import Card from '../../components/Card';
import FocusIcon from '../../components/focus/FocusIcon';
import FocusTargetCard from '../../components/focus/FocusTargetCard';
import FocusTotal from '../../components/focus/FocusTotal';
import Screen from '../../components/screen/Screen';
import OwnSessionList from '../../components/session/OwnSessionList';
import HistoryEmptyState from '../../components/sync/HistoryEmptyState';
import Text from '../../components/Text';
import { useToday } from '../../state/ClockContext';
import { useSessions, useSports } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import { getFocusGuide } from '../../utils/focusGuides';

function FocusScreen({ navigation, route }) {
  const { focus, weekCount } = route.params;
  const today = useToday();
  const guide = getFocusGuide(focus, useSports());
  const sessions = useSessions();
  const focusSessions = useMemo(
    () => sessions.filter((session) => session.gymFocus.includes(focus)),
    [sessions, focus],
  );
  const balance = useMemo(
    () => summarizeFocusBalance(sessions, today, weekCount),
    [sessions, today, weekCount],
  );

  // Shares are rounded across all of a week's gym sessions, as in the chart of Focus balance.
  function sumWeekShare({ monday }) {
    const [week] = groupSessionsByWeek(sessions, monday, 1);
    return computeFocusShares(week.sessions).byFocus[focus];
  }

  const header = (
    <>
      {focusSessions.length > 0 && (
        <Card>
          <FocusTotal title={`Last ${weekCount} weeks`} total={balance.byFocus[focus]} />
          <Caption>
            A session is split evenly among its focuses. The totals here count only this focus’s
            share.
          </Caption>
        </Card>
      )}
      <Card style={layout.row}>
        <FocusIcon focus={focus} size={36} />
        <View style={[layout.fill, layout.tightStack]}>
          <Text>{guide.purpose}</Text>
          <Caption>{guide.typicalWork}</Caption>
        </View>
      </Card>
      <FocusTargetCard focus={focus} />
    </>
  );
  const emptyState = (
    <HistoryEmptyState
      icon="barbell-outline"
      title="Not trained yet"
      message="Gym sessions with this focus are listed here."
      actionLabel={sessions.length > 0 ? 'Add a session' : 'Add first session'}
      onAction={() =>
        navigation.navigate('SessionForm', { template: { kind: 'gym', gymFocus: [focus] } })
      }
    />
  );

  return (
    <Screen title={FOCUS_LABELS[focus]} hasList>
      <OwnSessionList
        sessions={focusSessions}
        sumWeek={sumWeekShare}
        header={header}
        emptyState={emptyState}
      />
    </Screen>
  );
}

export default FocusScreen;
