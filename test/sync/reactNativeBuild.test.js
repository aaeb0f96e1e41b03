// The other tests use Firestore's Node build, which talks gRPC. A phone's build uses XMLHttpRequest.
import { FirebaseError, initializeApp } from 'firebase/app';
import { doc, initializeFirestore, setLogLevel } from 'firebase/firestore';
import { runTransactionOnce } from '../../src/services/sync/upload/requests';

jest.mock('firebase/firestore', () =>
  jest.requireActual('../../node_modules/@firebase/firestore/dist/index.rn.js'),
);
jest.useFakeTimers();
setLogLevel('silent');

global.XMLHttpRequest = class UnansweredRequest {
  open() {}
  setRequestHeader() {}
  send() {}
};

const db = initializeFirestore(initializeApp({ projectId: 'demo-matside' }), {});

/** Resolves to the error that the transaction has rejected with after `durationMs`, if any. */
async function readErrorAfter(durationMs, updateFunction) {
  const handleError = jest.fn();
  runTransactionOnce(db, updateFunction).catch(handleError);
  await jest.advanceTimersByTimeAsync(durationMs);
  return handleError.mock.lastCall?.[0];
}

test('a commit with no response rejects', async () => {
  const error = await readErrorAfter(16_000, async (transaction) =>
    transaction.set(doc(db, 'sessions/a'), {}),
  );
  expect(error).toMatchObject({ code: 'deadline-exceeded' });
});

test('a transaction whose token refresh fails rejects', async () => {
  const tokenError = new FirebaseError('auth/network-request-failed', 'No connection');
  expect(await readErrorAfter(1000, () => Promise.reject(tokenError))).toBe(tokenError);
});
