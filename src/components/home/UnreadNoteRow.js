import { useNavigation } from '@react-navigation/native';
import { useUnreadNotes } from '../../state/useNoteReads';
import { useSessions } from '../../state/useRecords';
import { getFirstName } from '../../utils/commonText';
import Caption from '../Caption';
import ListRow from '../ListRow';

/** The latest unread coach note. It opens the note's session. */
function UnreadNoteRow() {
  const navigation = useNavigation();
  const sessions = useSessions();
  const [note, ...otherNotes] = useUnreadNotes().filter(({ sessionId }) =>
    sessions.some(({ id }) => id === sessionId),
  );
  if (!note) return null;

  const firstName = getFirstName(note.coachName);
  return (
    <ListRow
      icon="chatbubble-ellipses"
      title={`New note from ${firstName}`}
      badge={otherNotes.length > 0 && <Caption>{`+${otherNotes.length} more`}</Caption>}
      subtitle={note.body}
      subtitleLineCount={1}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: note.sessionId })}
    />
  );
}

export default UnreadNoteRow;
