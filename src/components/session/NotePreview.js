import { StyleSheet } from 'react-native';
import { findNoteMatch } from '../../utils/sessionSearch';
import Text from '../Text';

// More than a row can show. A screen reader reads clipped text too, so the text itself is cut.
const MAX_LENGTH = 120;

function truncateText(text) {
  const characters = [...text];
  return characters.length > MAX_LENGTH ? `${characters.slice(0, MAX_LENGTH).join('')}…` : text;
}

/** The match of `searchText` in a session's notes or coach notes, or else its notes' first line. */
function NotePreview({ notes, coachNotes, searchText }) {
  const excerpt = findNoteMatch({ notes, coachNotes }, searchText);
  if (excerpt) {
    return (
      <Text variant="caption" numberOfLines={2} style={styles.note}>
        {excerpt.isCoachNote && 'Coach: '}
        {excerpt.prefix}
        <Text variant="captionStrong" tone="brand">
          {excerpt.match}
        </Text>
        {truncateText(excerpt.suffix)}
      </Text>
    );
  }
  if (notes === '') return null;
  return (
    <Text variant="caption" numberOfLines={1} style={styles.note}>
      {truncateText(notes.split('\n')[0])}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: 2 },
});

export default NotePreview;
