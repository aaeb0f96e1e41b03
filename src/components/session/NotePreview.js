import { StyleSheet } from 'react-native';
import Text from '../Text';

// More than a row can show. A screen reader reads clipped text too, so the text itself is cut.
const MAX_LENGTH = 120;

function truncateText(text) {
  const characters = [...text];
  return characters.length > MAX_LENGTH ? `${characters.slice(0, MAX_LENGTH).join('')}…` : text;
}

/** The `excerpt` that findNoteMatch returned for a search, or else the first line of `notes`. */
function NotePreview({ notes, excerpt }) {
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
