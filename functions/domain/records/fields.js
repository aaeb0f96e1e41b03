// A field definition has any of these properties:
// - default: the value of an absent field, or a function that computes it from the record
// - options, itemOptions, range, length: the allowed values, list items, integers or text length
// - isSingleLine: text that is one line, and visible unless it is empty
// - isInstant: epoch milliseconds in a record, and a Timestamp in Firestore
// - derive(record): computes the value from other fields, so it never conflicts
// - isServerSet: the upload replaces the phone's value with the server's, so it never conflicts
// - isStoreSet: the record store sets the value and ignores a form's, so it never conflicts
// - isJoinable: text of which a conflict can keep both versions
import { LIMITS } from '../constants.js';

export const NOTES_FIELD = { length: LIMITS.notes, default: '', isJoinable: true };

/** Fills in absent fields in the order of `fields`. Fields that `fields` lacks are kept. */
export function applyFieldDefaults(fields, storedRecord) {
  const record = { ...storedRecord };
  for (const field of Object.keys(fields)) {
    if (record[field] !== undefined) continue;
    const defaultValue = fields[field].default;
    if (defaultValue === undefined) continue;
    record[field] = typeof defaultValue === 'function' ? defaultValue(record) : defaultValue;
  }
  return record;
}
