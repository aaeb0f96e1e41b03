import { serverTimestamp, Timestamp } from 'firebase/firestore';
import { applyRecordDefaults } from '../../../functions/domain/records/recordTypes';

const INSTANT_FIELDS = ['startedAt', 'createdAt'];

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([field, value]) => [field, mapValue(value, field)]),
  );
}

/** Returns the plain record of a document snapshot: with `id`, and instants in epoch ms. */
export function toRecord(snapshot) {
  const record = mapValues({ ...snapshot.data(), id: snapshot.id }, (value) =>
    value instanceof Timestamp ? Math.floor(value.toMillis()) : value,
  );
  return applyRecordDefaults(snapshot.ref.parent.id, record);
}

/** Returns a record without its sync metadata, and with null for undefined, which Firestore refuses. */
export function toContent({ syncState, updatedAt, ...fields }) {
  return mapValues(fields, (value) => value ?? null);
}

export function toDocument({ id, ...fields }) {
  return mapValues({ ...fields, updatedAt: serverTimestamp() }, (value, field) =>
    INSTANT_FIELDS.includes(field) ? Timestamp.fromMillis(value) : value,
  );
}
