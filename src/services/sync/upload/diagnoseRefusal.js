// The rules give no reason for a refusal, so this checks what they check.
import { doc } from 'firebase/firestore';
import {
  MS_PER_MINUTE,
  toDateAtOffset,
  UTC_OFFSET_RANGE_MIN,
} from '../../../../functions/domain/dates';
import { findRecordType } from '../../../../functions/domain/records/recordTypes';
import { SESSION } from '../../../../functions/domain/records/session';
import { UNLIMITED_CLOCK } from '../../../domain/recordMerge';
import { USERS } from '../collections';
import { toDocument, toRecord } from '../documents';
import { getLastContent, getLocalVersion } from '../outboxItem';
import { catchRefusal, runTransactionOnce } from './requests';

// How far firestore.rules lets an instant be ahead of the server's clock.
const MAX_SKEW_MS = 10 * MS_PER_MINUTE;

/** Reads in a transaction, because a plain read can be answered by a listener that lags behind. */
async function readRecord(db, collection, id) {
  const snapshot = await runTransactionOnce(db, (transaction) =>
    transaction.get(doc(db, collection, id)),
  );
  return snapshot.exists() ? toRecord(snapshot) : null;
}

/** The phone's clock may be the cause, so this stores a server timestamp and reads it back. */
async function readServerTime({ db, uid }) {
  await runTransactionOnce(db, async (transaction) =>
    transaction.update(doc(db, USERS, uid), toDocument(USERS, {})),
  );
  return (await readRecord(db, USERS, uid)).updatedAt;
}

async function diagnoseSession(db, sessionId) {
  const session = await readRecord(db, SESSION.collection, sessionId);
  return session ? null : { reason: 'session-deleted' };
}

async function diagnoseValues(account, recordType, record) {
  const { errors } = recordType.validateRecord(record, UNLIMITED_CLOCK);
  if (errors) return { reason: 'invalid', message: Object.values(errors)[0] };

  const serverTime = await readServerTime(account);
  const { errors: dateErrors } = recordType.validateRecord(record, {
    now: serverTime + MAX_SKEW_MS,
    today: toDateAtOffset(serverTime, UTC_OFFSET_RANGE_MIN.max),
  });
  if (!dateErrors) return null;
  return { reason: 'future-date', field: Object.keys(dateErrors)[0], serverTime };
}

/**
 * Resolves to the failure that explains why the rules refused `item`, or to null if none does.
 * Rejects if the signed-in user is not `account.uid`, since only the owner may read the user.
 */
export async function diagnoseRefusal(account, item) {
  const user = await readRecord(account.db, USERS, account.uid);
  if (!user || user.isDeleting) return { reason: 'account-deleted' };

  const recordType = findRecordType(item.collection);
  if (!recordType) return null;
  if (recordType.writer === 'coach') {
    const { sessionId } = getLastContent(item);
    const failure = await catchRefusal(diagnoseSession(account.db, sessionId), {
      reason: 'not-a-member',
    });
    if (failure) return failure;
  }
  const record = getLocalVersion(item);
  return record && catchRefusal(diagnoseValues(account, recordType, record), null);
}
