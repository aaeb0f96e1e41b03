import { useMemo } from 'react';
import { View } from 'react-native';
import { FOCUS_LABELS } from '../../../functions/domain/labels';
import Caption from '../../components/Caption';
import Card from '../../components/Card';
import FocusIcon from '../../components/focus/FocusIcon';
import FocusTargetCard from '../../components/focus/FocusTargetCard';
import Screen from '../../components/screen/Screen';
import OwnSessionList from '../../components/session/OwnSessionList';
import HistoryEmptyState from '../../components/sync/HistoryEmptyState';
import Text from '../../components/Text';
import { useSessions } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import { FOCUS_GUIDES } from '../../utils/focusText';

function FocusScreen({ navigation, route }) {
  const { focus } = route.params;
  const sessions = useSessions();
  const focusSessions = useMemo(
    () => sessions.filter((session) => session.gymFocus.includes(focus)),
    [sessions, focus],
  );

  const header = (
    <>
      <Card style={layout.row}>
        <FocusIcon focus={focus} size={36} />
        <View style={[layout.fill, layout.tightStack]}>
          <Text>{FOCUS_GUIDES[focus].purpose}</Text>
          <Caption>{FOCUS_GUIDES[focus].typicalWork}</Caption>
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
      actionLabel="Add first session"
      onAction={() =>
        navigation.navigate('SessionForm', { template: { kind: 'gym', gymFocus: [focus] } })
      }
    />
  );

  return (
    <Screen title={FOCUS_LABELS[focus]} hasList>
      <OwnSessionList sessions={focusSessions} header={header} emptyState={emptyState} />
    </Screen>
  );
}

export default FocusScreen;
