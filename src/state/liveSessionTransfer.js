// Moves a session between the log and the live store. The destination is written before the source
// is removed, so process death in between leaves two copies, and never none.
import { getStart } from '../../functions/domain/records/session';
import { createEditedSessionValues } from '../utils/sessionValues';

async function deleteReopenedRecord({ live, records }) {
  await records.deleteRecord('sessions', live.getValue().reopenedRecordId);
  await live.updateValue({ reopenedRecordId: null });
}

/** Turns the saved session `record` back into the live session, with the `timer` that it had. */
export async function reopenSession(account, record, timer) {
  const { live, records } = account;
  const previousError = live.getState().storageError;
  await live.updateValue({
    reopenedRecordId: record.id,
    session: {
      // The id of a deleted session cannot be used again.
      id: records.createId(),
      timer: { ...timer, start: getStart(record) },
      values: { ...createEditedSessionValues(record, records.getState()), durationMin: '' },
    },
  });

  try {
    const { storageError } = live.getState();
    if (storageError !== previousError) {
      const error = new Error('Live session write failed', { cause: storageError });
      throw Object.assign(error, { code: 'storage' });
    }
    await deleteReopenedRecord(account);
  } catch (error) {
    await live.updateValue({ session: null, reopenedRecordId: null });
    throw error;
  }
}

/** Removes the source copy of a Finish or a reopenSession that process death interrupted. */
export async function completeInterruptedTransfer(account) {
  const { live, records } = account;
  const { session, reopenedRecordId } = live.getValue();
  if (session && records.getState().sessions.some(({ id }) => id === session.id)) {
    await live.updateValue({ session: null });
  }
  if (reopenedRecordId) await deleteReopenedRecord(account);
}
