import { useState } from 'react';
import { useAccount } from '../../state/AccountContext';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useRecordActions } from './useRecordActions';
import { useRecord } from '../../state/useRecords';
import { useScreenForm } from './useScreenForm';

/**
 * A useScreenForm that adds or edits one record. Without `recordId`, it generates an id.
 * `toValues(record)` receives undefined for a new record. `onSaved(id)` defaults to going back.
 */
export function useRecordForm({ collection, recordId, toValues, validate, onSaved }) {
  const { records } = useAccount();
  const actions = useRecordActions(collection);
  const [id] = useState(() => recordId ?? records.createId());
  const currentRecord = useRecord(collection, id);
  // Keeps the form filled if another phone deletes the record during the edit.
  const [openedRecord] = useState(currentRecord);
  const record = currentRecord ?? openedRecord;

  const form = useScreenForm({
    initialValues: toValues(record),
    validate,
    onSubmit: (fields) => actions.saveRecord({ ...fields, id }),
    onDone: onSaved && (() => onSaved(id)),
  });

  const [deleteRecord] = useAsyncAction(async () => {
    if (await actions.deleteRecord(record)) form.leaveScreen();
  });

  return { ...form, openedRecord: openedRecord && record, deleteRecord };
}
