// A record type has these properties:
// - collection, and name: what users call one record
// - writer: 'athlete', 'coach' or 'server'
// - isDeletionFinal: whether the rules refuse to use a deleted id again
// - fields: the definitions of fields.js. Every record also has id, athleteId and updatedAt
// - sortFields: the sort order, newest first. The first field is the record's date or instant
// Unless the server writes it, it also has:
// - mergeGroups: { [name]: fields } for fields that depend on each other, and so merge as one
// - creationBase, optional: the values that count as unchanged if two phones create the same id
// - validateRecord(record, { now, today }): returns { value } or { errors }
// - findLatestPastDate(versions), optional: the latest date that valid `versions` show to have come,
//   or null. A merge of them is validated as of that date
import { normalizeNames } from '../names.js';
import { CHECK_IN } from './checkIn.js';
import { COACH_NOTE } from './coachNote.js';
import { COMPETITION } from './competition.js';
import { applyFieldDefaults } from './fields.js';
import { INJURY } from './injury.js';
import { INSIGHT } from './insight.js';
import { SESSION } from './session.js';

export const RECORD_TYPES = [SESSION, INJURY, COMPETITION, CHECK_IN, COACH_NOTE, INSIGHT];
export const ATHLETE_RECORD_TYPES = RECORD_TYPES.filter(({ writer }) => writer === 'athlete');
export const RECORD_COLLECTIONS = RECORD_TYPES.map(({ collection }) => collection);

/** Returns undefined if `collection` holds no record type. */
export function findRecordType(collection) {
  return RECORD_TYPES.find((recordType) => recordType.collection === collection);
}

/** Fills in the absent fields of a stored record, and normalizes the names of any document. */
export function applyRecordDefaults(collection, record) {
  const recordType = findRecordType(collection);
  const completeRecord = recordType ? applyFieldDefaults(recordType.fields, record) : record;
  return normalizeNames(collection, completeRecord);
}

export function isInstantField(collection, field) {
  return findRecordType(collection)?.fields[field]?.isInstant === true;
}
