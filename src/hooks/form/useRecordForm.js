import { useState } from 'react';
import { useAccount } from '../../state/AccountContext';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useRecordActions } from './useRecordActions';
import { useRecord } from '../../state/useRecords';
import { useScreenForm } from './useScreenForm';

/**
 * A useScreenForm that adds or edits one record. Without `recordId`, it generates an id.
 * `toValues(record)` receives null for a new record. `onSaved(id)` defaults to going back.
 */
export function useRecordForm({ collection, recordId, toValues, validate, onSaved }) {
  const { records } = useAccount();
  const actions = useRecordActions(collection);
  const [id] = useState(() => recordId ?? records.createId());
  const storedRecord = useRecord(collection, id);
  // Fixed at mount: a change that another phone makes during the edit was never in view.
  const [viewedRecord] = useState(storedRecord ?? null);

  const form = useScreenForm({
    initialValues: toValues(viewedRecord),
    validate,
    onSubmit: (fields) => actions.saveRecord({ ...fields, id }, viewedRecord),
    onDone: onSaved && (() => onSaved(id)),
  });

  const [deleteRecord] = useAsyncAction(async () => {
    if (await actions.deleteRecord(viewedRecord)) form.leaveScreen();
  });

  return { ...form, storedRecord, deleteRecord };
}
