import {
  collection as getCollectionReference,
  doc,
  serverTimestamp,
  Timestamp,
} from 'firebase/firestore';
import { normalizeNames } from '../../../functions/domain/names';
import { applyRecordDefaults, isInstantField } from '../../../functions/domain/records/recordTypes';
import { USERS } from './collections';

/** Needs no connection. */
export function createRandomId(db) {
  return doc(getCollectionReference(db, USERS)).id;
}

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([field, value]) => [field, mapValue(value, field)]),
  );
}

/** Returns the fields of a document snapshot, with `id`, normalized names and instants in epoch ms. */
export function toStoredFields(snapshot) {
  const { writeIds, ...fields } = normalizeNames(snapshot.ref.parent.id, snapshot.data());
  return mapValues({ ...fields, id: snapshot.id }, (value) =>
    value instanceof Timestamp ? Math.floor(value.toMillis()) : value,
  );
}

export function toRecord(snapshot) {
  return applyRecordDefaults(snapshot.ref.parent.id, toStoredFields(snapshot));
}

/** Returns `record` without its sync metadata, or null for no record. */
export function toContent(record) {
  if (!record) return null;
  const { syncState, updatedAt, ...content } = record;
  return content;
}

export function toDocument(collection, { id, ...fields }) {
  const document = mapValues(fields, (value, field) =>
    value !== null && isInstantField(collection, field) ? Timestamp.fromMillis(value) : value,
  );
  return { ...document, updatedAt: serverTimestamp() };
}
