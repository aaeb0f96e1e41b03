import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatInteger } from '../../../functions/domain/formatting';
import { useToday } from '../../state/ClockContext';
import { useNoteStatus } from '../../state/useNoteReads';
import { useUnits } from '../../state/useRecords';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { layout } from '../../theme/layout';
import { formatDay } from '../../utils/dateText';
import { formatDistance } from '../../utils/distanceText';
import { appendStartTime, formatLabelledRpe, getSessionTitle } from '../../utils/sessionText';
import Caption from '../Caption';
import FocusLabels from '../focus/FocusLabels';
import StatusLabel from '../StatusLabel';
import RecordRow from '../sync/RecordRow';
import Text from '../Text';
import KindIcon from './KindIcon';
import NotePreview from './NotePreview';

/** 'Randori, newaza' or 'Run · 5 km' */
function formatRowTitle(session, units) {
  const title = getSessionTitle(session);
  return session.distanceKm ? `${title} · ${formatDistance(session, units)}` : title;
}

function CoachNoteLabel({ isUnread }) {
  if (!isUnread) return <StatusLabel icon="chatbubble-ellipses">Coach note</StatusLabel>;
  return (
    <StatusLabel icon="chatbubble-ellipses" tone="brand">
      New coach note
    </StatusLabel>
  );
}

function SessionLabels({ session: { id, gymFocus, rounds }, hasCoachNotes }) {
  const noteStatus = useNoteStatus(id) ?? (hasCoachNotes ? 'read' : null);
  if (gymFocus.length === 0 && rounds === null && noteStatus === null) return null;
  return (
    <View style={layout.legend}>
      <FocusLabels focuses={gymFocus} />
      {rounds !== null && <StatusLabel icon="repeat">{formatCount(rounds, 'round')}</StatusLabel>}
      {noteStatus && <CoachNoteLabel isUnread={noteStatus === 'unread'} />}
    </View>
  );
}

function SessionRow({ session, hasCoachNotes, noteExcerpt, onOpen }) {
  const units = useUnits();
  const today = useToday();
  const separator = useIsNarrow() || session.isRpeEstimated ? '\n' : ' · ';
  const startText = appendStartTime(formatDay(session.localDate, today), ' ', session);
  const loadFigure = (
    <View style={styles.load}>
      <Text variant="figure">{formatInteger(session.load)}</Text>
      <Caption>load</Caption>
    </View>
  );

  return (
    <RecordRow
      leading={<KindIcon kind={session.kind} />}
      title={formatRowTitle(session, units)}
      subtitle={`${startText}${separator}${session.durationMin} min · ${formatLabelledRpe(session)}`}
      record={session}
      trailing={loadFigure}
      onPress={() => onOpen(session.id)}
    >
      <SessionLabels session={session} hasCoachNotes={hasCoachNotes} />
      <NotePreview notes={session.notes} excerpt={noteExcerpt} />
    </RecordRow>
  );
}

const styles = StyleSheet.create({
  load: { alignItems: 'flex-end' },
});

export default memo(SessionRow);
