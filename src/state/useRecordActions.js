import { applyChangeToTotals, beltStanding, isHigherBelt } from '../../functions/domain/belts';
import { findOverlappingSession } from '../../functions/domain/sessionTime';
import { playSuccessHaptic } from '../services/haptics';
import { RECORD_NAMES } from '../utils/recordText';
import { describeSessionSlot } from '../utils/sessionText';
import { useAccount } from './AccountContext';
import { useFeedback } from './FeedbackContext';

/** Returns the belts before and after `change`, which is { collection, before, after }. */
function previewBelts({ profile, beltTotals }, change) {
  const getBelt = (totals) => beltStanding({ startingBelt: profile.startingBelt, ...totals }).belt;
  return {
    currentBelt: getBelt(beltTotals),
    nextBelt: getBelt(applyChangeToTotals(beltTotals, change)),
  };
}

function describeDemotion({ currentBelt, nextBelt }) {
  if (!isHigherBelt(currentBelt, nextBelt)) return null;
  return `This takes your belt back from ${currentBelt} to ${nextBelt}, and removes that promotion from your Journey.`;
}

/** An overlap that existed before the edit was already accepted, so it is not reported again. */
function describeNewOverlap({ sessions }, { collection, before, after }) {
  if (collection !== 'sessions') return null;
  const other = findOverlappingSession(sessions, after);
  if (!other || (before && findOverlappingSession([other], before))) return null;
  return `This overlaps another session: ${describeSessionSlot(other)}.`;
}

function joinSentences(sentences) {
  return sentences.filter(Boolean).join(' ');
}

async function tagStorageFailure(write) {
  try {
    await write;
  } catch (cause) {
    throw Object.assign(new Error('Outbox write failed', { cause }), { code: 'storage' });
  }
}

/** Saves and deletes an athlete's records. Both resolve to false if the user cancels at a warning. */
export function useRecordActions(collection) {
  const { records, preferences } = useAccount();
  const { confirmAction } = useFeedback();

  function recordPromotion(belt, recordId) {
    const { promotion } = preferences.getValue();
    if (promotion?.belt === belt && promotion.recordId === recordId) return;
    preferences.update({ promotion: { belt, recordId, isAcknowledged: false } });
  }

  async function saveRecord(record) {
    const state = records.getState();
    const before = state[collection].find(({ id }) => id === record.id) ?? null;
    const change = { collection, before, after: record };
    const belts = previewBelts(state, change);
    const message = joinSentences([describeNewOverlap(state, change), describeDemotion(belts)]);
    const confirmation = {
      title: 'Save anyway?',
      message,
      confirmLabel: 'Save anyway',
      variant: 'primary',
    };
    if (message && !(await confirmAction(confirmation))) return false;

    await tagStorageFailure(records.saveRecord(collection, record));
    if (!before) playSuccessHaptic();
    if (isHigherBelt(belts.nextBelt, belts.currentBelt)) recordPromotion(belts.nextBelt, record.id);
    return true;
  }

  async function deleteRecord(record) {
    const belts = previewBelts(records.getState(), { collection, before: record, after: null });
    const isConfirmed = await confirmAction({
      title: `Delete this ${RECORD_NAMES[collection]}?`,
      message: joinSentences([describeDemotion(belts), 'You can’t undo it.']),
      confirmLabel: 'Delete',
    });
    if (isConfirmed) await tagStorageFailure(records.deleteRecord(collection, record.id));
    return isConfirmed;
  }

  return { saveRecord, deleteRecord };
}
