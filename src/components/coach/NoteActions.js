import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useExclusiveAction } from '../../hooks/ui/useExclusiveAction';
import { useAccount } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';
import { useOutboxItem } from '../../state/useSyncState';
import { SPACING } from '../../theme/metrics';
import Button from '../Button';
import Caption from '../Caption';

const WITHDRAW_CONFIRMATION = {
  title: 'Withdraw this note?',
  message:
    'It leaves the athlete’s log when their phone next syncs. They may have read it already.',
  confirmLabel: 'Withdraw',
};

/** What the author can do with `note`. */
function NoteActions({ note }) {
  const navigation = useNavigation();
  const { records } = useAccount();
  const { confirmAction } = useFeedback();
  const outboxItem = useOutboxItem('coachNotes', note.id);
  const withdrawNote = useExclusiveAction(async () => {
    if (await confirmAction(WITHDRAW_CONFIRMATION)) {
      await records.deleteRecord('coachNotes', note.id, note);
    }
  });

  if (outboxItem?.operation === 'delete') {
    return <Caption>It will be withdrawn when this phone syncs.</Caption>;
  }
  return (
    <View style={styles.actions}>
      <Button
        variant="quiet"
        label="Withdraw"
        accessibleLabel="Withdraw note"
        onPress={withdrawNote}
      />
      <Button
        variant="link"
        label="Edit"
        accessibleLabel="Edit note"
        onPress={() => navigation.navigate('EditNote', { note })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    marginBottom: -SPACING.sm,
  },
});

export default NoteActions;
