import { toLocalDate } from '../../../functions/domain/dates';
import { useToday } from '../../state/ClockContext';
import { useOutboxItem } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import { formatDay } from '../../utils/dateText';
import Caption from '../Caption';
import Card from '../Card';
import Overline from '../Overline';
import FailedItemActions from '../sync/FailedItemActions';
import SyncBadge from '../sync/SyncBadge';
import Text from '../Text';

function CoachNote({ note }) {
  const today = useToday();
  // Only the author has an outbox item, and only until the note is sent.
  const outboxItem = useOutboxItem('coachNotes', note.id);
  return (
    <Card isCompact style={layout.tightStack}>
      <Caption>{`${note.coachName} · ${formatDay(toLocalDate(note.createdAt), today)}`}</Caption>
      <Text selectable>{note.body}</Text>
      <SyncBadge syncState={outboxItem?.syncState} />
      {outboxItem?.syncState === 'failed' && <FailedItemActions item={outboxItem} />}
    </Card>
  );
}

/** The `notes` that belong to `sessionId`, oldest first. */
function CoachNoteThread({ notes, sessionId }) {
  const sessionNotes = notes
    .filter((note) => note.sessionId === sessionId)
    .sort((first, second) => first.createdAt - second.createdAt);
  if (sessionNotes.length === 0) return null;
  return (
    <>
      <Overline role="heading">Coach notes</Overline>
      {sessionNotes.map((note) => (
        <CoachNote key={note.id} note={note} />
      ))}
    </>
  );
}

export default CoachNoteThread;
