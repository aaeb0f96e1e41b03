import { View } from 'react-native';
import { toLocalDate } from '../../../functions/domain/dates';
import { useToday } from '../../state/ClockContext';
import { useOutboxItem } from '../../state/useSyncState';
import { layout } from '../../theme/layout';
import { formatDay } from '../../utils/dateText';
import Caption from '../Caption';
import Card from '../Card';
import Overline from '../Overline';
import StatusLabel from '../StatusLabel';
import FailedItemActions from '../sync/FailedItemActions';
import SyncBadge from '../sync/SyncBadge';
import Text from '../Text';

function formatByline({ coachName, createdAt, writtenAt }, today) {
  const byline = `${coachName} · ${formatDay(toLocalDate(createdAt), today)}`;
  return writtenAt > createdAt ? `${byline} · edited` : byline;
}

function CoachNote({ note, isNew, renderActions }) {
  const today = useToday();
  // Only the author has an outbox item, and only until the note is sent.
  const outboxItem = useOutboxItem('coachNotes', note.id);
  return (
    <Card isCompact style={layout.tightStack}>
      <View style={layout.legend}>
        {isNew && (
          <StatusLabel icon="chatbubble-ellipses" tone="brand">
            New
          </StatusLabel>
        )}
        <Caption>{formatByline(note, today)}</Caption>
      </View>
      <Text selectable>{note.body}</Text>
      <SyncBadge syncState={outboxItem?.syncState} />
      {outboxItem?.failure ? <FailedItemActions item={outboxItem} /> : renderActions?.(note)}
    </Card>
  );
}

/** The `notes` that belong to `sessionId`, oldest first. `renderActions(note)` adds its buttons. */
function CoachNoteThread({ notes, sessionId, newNoteIds = [], renderActions }) {
  const sessionNotes = notes
    .filter((note) => note.sessionId === sessionId)
    .sort((first, second) => first.createdAt - second.createdAt);
  if (sessionNotes.length === 0) return null;
  return (
    <>
      <Overline role="heading">Coach notes</Overline>
      {sessionNotes.map((note) => (
        <CoachNote
          key={note.id}
          note={note}
          isNew={newNoteIds.includes(note.id)}
          renderActions={renderActions}
        />
      ))}
    </>
  );
}

export default CoachNoteThread;
