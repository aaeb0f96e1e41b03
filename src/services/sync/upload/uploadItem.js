import { commitItem } from './commitItem';
import { diagnoseRefusal } from './diagnoseRefusal';
import { catchRefusal } from './requests';

/**
 * Resolves to { minWriteTime } once the server has `item`, or to { failure }. Rejects if the cause
 * is not the item, as without a connection or after a sign-out. `account` is { db, uid }.
 */
export async function uploadItem(account, item) {
  const result = await catchRefusal(commitItem(account, item), null);
  if (result) return result;

  const failure = await diagnoseRefusal(account, item);
  if (failure) return { failure };
  // The rules can also refuse a write that lost a race with another phone.
  return catchRefusal(commitItem(account, item), { failure: { reason: 'rejected' } });
}
