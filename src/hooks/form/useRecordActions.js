import { playSuccessHaptic } from '../../services/haptics';
import {
  describeDemotion,
  describeLostNotes,
  describeNewOverlap,
} from '../../state/changeWarnings';
import { getRecordName } from '../../utils/recordText';
import { useAccount } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';
import { removeFormDraft } from '../../state/formDrafts';
import { joinSentences } from '../../utils/commonText';
import { useUnlikelyValueReview } from '../session/useUnlikelyValueReview';

/** Saves and deletes an athlete's records. Both resolve to false if the user cancels at a warning. */
export function useRecordActions(collection) {
  const { records, preferences } = useAccount();
  const { confirmAction } = useFeedback();
  const reviewSession = useUnlikelyValueReview();

  /** `viewedRecord` is the version that the edit started from, by default the current one. */
  async function saveRecord(enteredRecord, viewedRecord) {
    const state = records.getState();
    const before = state[collection].find(({ id }) => id === enteredRecord.id) ?? null;
    const record =
      collection === 'sessions' ? await reviewSession(enteredRecord, before) : enteredRecord;
    if (!record) return false;

    const change = { collection, before, after: record };
    const message = joinSentences([
      describeNewOverlap(state, change),
      describeDemotion(state, change),
    ]);
    const confirmation = {
      title: 'Save anyway?',
      message,
      confirmLabel: 'Save anyway',
      variant: 'primary',
    };
    if (message && !(await confirmAction(confirmation))) return false;

    await records.saveRecord(collection, record, viewedRecord);
    if (!before) playSuccessHaptic();
    return true;
  }

  /** Also removes the draft of an edit to the record. */
  async function deleteWithoutAsking(record) {
    await records.deleteRecord(collection, record.id, record);
    removeFormDraft(preferences, record.id);
  }

  async function deleteRecord(record) {
    const state = records.getState();
    const change = { collection, before: record, after: null };
    const isConfirmed = await confirmAction({
      title: `Delete this ${getRecordName(collection)}?`,
      message: joinSentences([
        describeLostNotes(state, change),
        describeDemotion(state, change),
        'You can’t undo it.',
      ]),
      confirmLabel: 'Delete',
    });
    if (isConfirmed) await deleteWithoutAsking(record);
    return isConfirmed;
  }

  return { saveRecord, deleteRecord, deleteWithoutAsking };
}
