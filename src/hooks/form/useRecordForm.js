import { useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { applyRecordDefaults } from '../../../functions/domain/records/recordTypes';
import { useAccount } from '../../state/AccountContext';
import { findFormDraft, removeFormDraft, saveFormDraft } from '../../state/formDrafts';
import { useExclusiveAction } from '../ui/useExclusiveAction';
import { useRecordActions } from './useRecordActions';
import { useRecord } from '../../state/useRecords';
import { useScreenForm } from './useScreenForm';

/**
 * A useScreenForm that adds or edits one record, and keeps a draft until it is saved or discarded.
 * Without `recordId`, it generates an id. `toValues(record)` receives null for a new record.
 * `onSaved(id)` defaults to going back.
 */
export function useRecordForm({ collection, recordId, toValues, onSaved, ...formOptions }) {
  const { records, preferences } = useAccount();
  const { name: screenName, params = {} } = useRoute();
  const actions = useRecordActions(collection);
  const [restoredDraft] = useState(() => findFormDraft(preferences, screenName, params));
  const [id] = useState(() => recordId ?? restoredDraft?.id ?? records.createId());
  const storedRecord = useRecord(collection, id);
  // Fixed when the edit begins: a change that another phone makes after that was never in view.
  const [viewedRecord] = useState(() => {
    const record = restoredDraft ? restoredDraft.viewedRecord : storedRecord;
    return record ? applyRecordDefaults(collection, record) : null;
  });
  const [initialValues] = useState(() => toValues(viewedRecord));
  const isClosedRef = useRef(false);

  const form = useScreenForm({
    ...formOptions,
    initialValues,
    initialChanges: restoredDraft?.values,
    onSubmit: (fields) => actions.saveRecord({ ...fields, id }, viewedRecord),
    onDone: onSaved && (() => onSaved(id)),
    onClose() {
      isClosedRef.current = true;
      removeFormDraft(preferences, id);
    },
  });

  // The draft holds every value, so a default such as today's date is restored as it was shown.
  useEffect(() => {
    if (isClosedRef.current) return;
    const draft = { id, collection, screenName, params, viewedRecord, values: form.values };
    if (form.isDirty) saveFormDraft(preferences, draft);
    else removeFormDraft(preferences, id);
  });

  const deleteRecord = useExclusiveAction(async () => {
    if (await actions.deleteRecord(viewedRecord ?? storedRecord)) form.leaveScreen();
  });

  return {
    ...form,
    storedRecord,
    isRestored: Boolean(restoredDraft),
    // False for the draft of an edit to a record that another phone has deleted.
    canStartOver: !viewedRecord || Boolean(storedRecord),
    deleteRecord,
  };
}
