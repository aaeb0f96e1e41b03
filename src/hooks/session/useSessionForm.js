import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { validateSession } from '../../../functions/domain/records/session';
import { moveStart } from '../../domain/sessionTime';
import { useAccount } from '../../state/AccountContext';
import { createPastSessionDefaults } from '../../utils/pastSessionDefaults';
import { createEditedSessionValues } from '../../utils/sessionValues';
import { useRecordForm } from '../form/useRecordForm';
import { useDurationSuggestions } from './useDurationSuggestions';

// Both hooks return a useRecordForm, with the `durations` to suggest and `setDate(localDate)`.
const SESSION_FORM_OPTIONS = {
  collection: 'sessions',
  validate: (values) => validateSession(values, Date.now()),
};

function moveFormStart(form, localDate) {
  form.setField('start', moveStart(form.values.start, { localDate }));
}

export function useEditedSessionForm(recordId) {
  const { records } = useAccount();
  const form = useRecordForm({
    ...SESSION_FORM_OPTIONS,
    recordId,
    toValues: (session) => createEditedSessionValues(session, records.getState()),
  });
  const durations = useDurationSuggestions(form.values, form.values.start);
  return { ...form, durations, setDate: (localDate) => moveFormStart(form, localDate) };
}

/** For `template` and `date`, see createPastSessionDefaults. */
export function usePastSessionForm({ template, date }) {
  const navigation = useNavigation();
  const { records } = useAccount();
  const [defaults] = useState(() =>
    createPastSessionDefaults({ template, date, now: Date.now() }, records.getState()),
  );
  const form = useRecordForm({
    ...SESSION_FORM_OPTIONS,
    toValues: () => defaults.getValues({}),
    getDefaults: defaults.getValues,
    onSaved: (sessionId) => navigation.replace('SessionSaved', { sessionId }),
  });

  function setField(field, value) {
    // A chosen type belongs to its sport, which the slot of another date must not replace.
    if (field === 'judoType') form.pinField('sport');
    form.setField(field, value);
  }

  // Until a clock time is chosen, the start follows the usual slot of the date.
  function setDate(localDate) {
    if (form.changes.start) moveFormStart(form, localDate);
    else form.setField('date', localDate);
  }

  return { ...form, durations: defaults.listDurations(form.changes), setField, setDate };
}
