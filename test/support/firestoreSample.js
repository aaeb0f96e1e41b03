import { Timestamp } from 'firebase-admin/firestore';
import firestoreSample from '../sync/samples/firestore-v1.json';

function reviveTimestamp(_, value) {
  return value?.$timestamp ? Timestamp.fromDate(new Date(value.$timestamp)) : value;
}

/** The documents that release 1.0.0 stored, by path, ready for the Admin SDK. */
export const VERSION_1_DOCUMENTS = JSON.parse(JSON.stringify(firestoreSample), reviveTimestamp);
