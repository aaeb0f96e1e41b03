import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../../../functions/domain/formatting';
import { useToday } from '../../state/ClockContext';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { layout } from '../../theme/layout';
import { formatDay } from '../../utils/dateText';
import { formatStartTime, getSessionTitle } from '../../utils/sessionText';
import Caption from '../Caption';
import FocusLabels from '../focus/FocusLabels';
import ListRow from '../ListRow';
import StatusLabel from '../StatusLabel';
import SyncBadge from '../sync/SyncBadge';
import Text from '../Text';
import KindIcon from './KindIcon';

function SessionRow({ session, hasCoachNote, onOpen }) {
  const today = useToday();
  const separator = useIsNarrow() ? '\n' : ' · ';
  const { distanceKm, durationMin, rpe } = session;
  const loadFigure = (
    <View style={styles.load}>
      <Text variant="figure">{formatInteger(session.load)}</Text>
      <Caption>load</Caption>
    </View>
  );

  return (
    <ListRow
      leading={<KindIcon kind={session.kind} />}
      title={getSessionTitle(session) + (distanceKm ? ` · ${distanceKm} km` : '')}
      subtitle={`${formatDay(session.localDate, today)} ${formatStartTime(session)}${separator}${durationMin} min · RPE ${rpe}`}
      badge={<SyncBadge syncState={session.syncState} />}
      trailing={loadFigure}
      onPress={() => onOpen(session.id)}
    >
      <View style={layout.legend}>
        <FocusLabels focuses={session.gymFocus} />
        {hasCoachNote && (
          <StatusLabel icon="chatbubble-ellipses" tone="brand">
            Coach note
          </StatusLabel>
        )}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  load: { alignItems: 'flex-end' },
});

export default memo(SessionRow);
