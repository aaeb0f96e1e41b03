// The unsaved input of record forms, kept in the account's `preferences` store so that it survives a
// kill. A draft is { id, collection, screenName, params, viewedRecord, values }.
import isDeepEqual from 'fast-deep-equal';
import { useAccount } from './AccountContext';
import { useScreenStore } from './useScreenStore';

function listOtherDrafts(preferences, recordId) {
  return preferences.getValue().formDrafts.filter(({ id }) => id !== recordId);
}

/** Returns the draft of the form that was opened with the same screen and params, or undefined. */
export function findFormDraft(preferences, screenName, params) {
  return preferences
    .getValue()
    .formDrafts.find(
      (draft) => draft.screenName === screenName && isDeepEqual(draft.params, params),
    );
}

/** Writes only if `draft` differs from the stored one. */
export function saveFormDraft(preferences, draft) {
  if (preferences.getValue().formDrafts.some((other) => isDeepEqual(other, draft))) return;
  preferences.updateValue({ formDrafts: [draft, ...listOtherDrafts(preferences, draft.id)] });
}

export function removeFormDraft(preferences, recordId) {
  if (!preferences.getValue().formDrafts.some(({ id }) => id === recordId)) return;
  preferences.updateValue({ formDrafts: listOtherDrafts(preferences, recordId) });
}

export function useFormDrafts() {
  return useScreenStore(useAccount().preferences, (state) => state.value.formDrafts);
}
