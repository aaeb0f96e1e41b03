import { runTransaction } from 'firebase/firestore';

const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];

/** Resolves to the result of `request`, or to `refusalResult` if the server refuses it. */
export async function catchRefusal(request, refusalResult) {
  try {
    return await request;
  } catch (error) {
    if (!REFUSAL_CODES.includes(error.code)) throw error;
    console.warn('The server refused a request.', error);
    return refusalResult;
  }
}

/** The uploader does the retrying: the SDK's own retry never settles after a failed token refresh. */
export function runTransactionOnce(db, updateFunction) {
  return runTransaction(db, updateFunction, { maxAttempts: 1 });
}

/**
 * Calls `updateFunction({ ...account, transaction })`. No commit is sent after `account.signal` has
 * aborted.
 */
export function runAbortableTransaction(account, updateFunction) {
  return runTransactionOnce(account.db, async (transaction) => {
    const result = await updateFunction({ ...account, transaction });
    if (account.signal?.aborted) throw new Error('The upload was aborted.');
    return result;
  });
}
