import { StyleSheet, View } from 'react-native';
import { createStart } from '../../domain/sessionTime';
import {
  useConnectionStatus,
  useStreamProbes,
  useStreamState,
} from '../../hooks/coach/useConnection';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useToday } from '../../state/ClockContext';
import { GUTTER, SPACING } from '../../theme/metrics';
import { formatDay } from '../../utils/dateText';
import { formatStartTime } from '../../utils/sessionText';
import ListRow from '../ListRow';
import Icon from '../Icon';
import ReconnectButton from './ReconnectButton';

const TITLES = { offline: 'You’re offline', unreachable: 'Can’t reach Matside' };

function describeLastResponse(respondedAt, today) {
  if (respondedAt === null) return 'Figures may be out of date';
  const start = createStart(respondedAt);
  const day = start.localDate === today ? '' : ` · ${formatDay(start.localDate, today)}`;
  return `Figures from ${formatStartTime(start)}${day}`;
}

/**
 * Dates the figures of a coach's screen once they stop being live. It goes under the header, or with
 * `isInline` among the scrolling content.
 */
function ConnectionNotice({ isInline }) {
  useStreamProbes();
  const status = useConnectionStatus();
  const respondedAt = useStreamState((state) => state.respondedAt);
  const today = useToday();
  useAnnouncement(TITLES[status]);
  if (status === 'connected') return null;

  return (
    <View style={!isInline && styles.container}>
      <ListRow
        isInvalid
        leading={<Icon name="cloud-offline-outline" tone="bad" />}
        title={TITLES[status]}
        subtitle={describeLastResponse(respondedAt, today)}
        trailing={status === 'unreachable' && <ReconnectButton variant="link" />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});

export default ConnectionNotice;
