import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { appendNote, findLastNotedSession } from '../../domain/lastNote';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { useKeyboardTop } from '../../hooks/ui/useKeyboardTop';
import { useToday } from '../../state/ClockContext';
import { useRecordState } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { formatRecentDay } from '../../utils/dateText';
import Button from '../Button';
import Caption from '../Caption';
import Text from '../Text';
import Touchable from '../Touchable';

const COLLAPSED_LINE_COUNT = 2;

/** Lines that end in no punctuation, such as a list of lifts, get a separator. */
function joinLines(text) {
  return text.replace(/([.,;:!?])\s*\n\s*/g, '$1 ').replace(/\s*\n\s*/g, ' · ');
}

/** Last time's note for the type or focus in `form`. Copy adds it to the notes of `sessionId`. */
function LastNote({ form, sessionId }) {
  const today = useToday();
  const isNarrow = useIsNarrow();
  const isKeyboardVisible = useKeyboardTop() !== null;
  const [isExpanded, setIsExpanded] = useState(false);
  const lastSession = useRecordState(({ sessions }) =>
    findLastNotedSession(sessions, { ...form.values, id: sessionId }),
  );
  // Typing notes scrolls to the end of the screen, where this must leave room for their field.
  if (!lastSession || (isKeyboardVisible && isNarrow)) return null;
  const showsWholeNote = isExpanded && !isKeyboardVisible;

  const { notes, localDate } = lastSession;
  const copyLabel = form.values.notes.includes(notes) ? 'Copied' : 'Copy';
  return (
    <View style={styles.row}>
      <Touchable
        aria-expanded={showsWholeNote}
        style={layout.fill}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Caption numberOfLines={showsWholeNote ? undefined : COLLAPSED_LINE_COUNT}>
          <Text variant="captionStrong">{formatRecentDay(localDate, today)}: </Text>
          {showsWholeNote ? notes : joinLines(notes)}
        </Caption>
      </Touchable>
      <Button
        variant="link"
        label={copyLabel}
        accessibleLabel={`${copyLabel} into your notes`}
        onPress={() => form.setField('notes', appendNote(form.values.notes, notes))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginTop: -SPACING.xs,
    paddingLeft: SPACING.xs,
  },
});

export default LastNote;
