// A conflict is { recordType, base, local, remote }. A choice is 'local', 'remote' or 'both'.
import { applyRecordDefaults, findRecordType } from '../../functions/domain/records/recordTypes.js';
import {
  deriveFields,
  findCombinationError,
  isJoinable,
  mergeVersions,
  pickUnits,
} from './recordMerge.js';

/** `item` is an entry of the record store's `outboxItems` that failed as a conflict. */
export function toConflict({ collection, operation, record, failure: { base, remote } }) {
  const local = operation === 'save' ? record : null;
  // A stored failure lacks the fields that were added since.
  const completeVersion = (version) => version && applyRecordDefaults(collection, version);
  return {
    recordType: findRecordType(collection),
    base: completeVersion(base),
    local,
    remote: completeVersion(remote),
  };
}

/** Lines that both texts have, such as those from before the edits, appear once. */
function joinTexts(text, otherText) {
  const lines = text.split('\n');
  return [...lines, ...otherText.split('\n').filter((line) => !lines.includes(line))].join('\n');
}

/** Returns the fields with both texts, or null if one is empty or together they are too long. */
function joinUnit(conflict, unit) {
  const { recordType, local, remote } = conflict;
  if (!isJoinable(recordType, unit) || !local[unit.name] || !remote[unit.name]) return null;
  const fields = { [unit.name]: joinTexts(local[unit.name], remote[unit.name]) };
  return findCombinationError(recordType, { ...local, ...fields }, conflict) ? null : fields;
}

/** Returns a { name, fieldsByChoice } for each unit of a conflict between two edits. */
export function listQuestions(conflict) {
  return mergeVersions(conflict.recordType, conflict).conflictUnits.map((unit) => {
    const both = joinUnit(conflict, unit);
    const sides = {
      local: pickUnits(conflict.local, [unit]),
      remote: pickUnits(conflict.remote, [unit]),
    };
    return { name: unit.name, fieldsByChoice: both ? { ...sides, both } : sides };
  });
}

/** `choices` has a choice for the name of each question. Returns { value: record } or { error }. */
export function applyChoices(conflict, choices, today) {
  const { recordType } = conflict;
  const chosenFields = listQuestions(conflict).map(
    ({ name, fieldsByChoice }) => fieldsByChoice[choices[name]],
  );
  const { merged } = mergeVersions(recordType, conflict);
  const value = deriveFields(recordType, Object.assign({}, merged, ...chosenFields));
  const error = findCombinationError(recordType, value, { ...conflict, today });
  return error ? { error } : { value };
}
