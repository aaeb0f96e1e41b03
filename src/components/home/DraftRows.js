import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';
import { removeFormDraft, useFormDrafts } from '../../state/formDrafts';
import { getRecordName } from '../../utils/recordText';
import ActionRow from '../ActionRow';
import Button from '../Button';
import Icon from '../Icon';
import IconButton from '../IconButton';

function DraftRow({ draft }) {
  const navigation = useNavigation();
  const { preferences } = useAccount();
  const { confirmAction } = useFeedback();
  const recordName = getRecordName(draft.collection);

  async function confirmDiscard() {
    const isConfirmed = await confirmAction({
      title: draft.viewedRecord ? 'Discard your changes?' : `Discard this ${recordName}?`,
      message: 'What you entered will be lost.',
      confirmLabel: 'Discard',
    });
    if (isConfirmed) removeFormDraft(preferences, draft.id);
  }

  return (
    <ActionRow
      leading={<Icon name="create-outline" />}
      title={`Unsaved ${recordName}`}
      subtitle={draft.viewedRecord ? 'You were editing it' : 'You were adding it'}
    >
      <Button
        variant="compact"
        label="Open"
        accessibleLabel={`Open unsaved ${recordName}`}
        onPress={() => navigation.navigate(draft.screenName, draft.params)}
      />
      <IconButton
        icon="close"
        tone="subtle"
        label={`Discard unsaved ${recordName}`}
        onPress={confirmDiscard}
      />
    </ActionRow>
  );
}

/** One row for each form that had unsaved input when the app was killed. */
function DraftRows() {
  return useFormDrafts().map((draft) => <DraftRow key={draft.id} draft={draft} />);
}

export default DraftRows;
