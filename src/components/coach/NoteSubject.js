import { useNoteSubject } from '../../hooks/coach/useNoteSubject';
import Text from '../Text';

/** Names the athlete and the session of a coach's `note`. */
function NoteSubject({ note }) {
  const subject = useNoteSubject(note);
  return subject ? <Text variant="bodyStrong">{subject}</Text> : null;
}

export default NoteSubject;
