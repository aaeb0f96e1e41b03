import { getAuth } from 'firebase-admin/auth';
import { onCall } from 'firebase-functions/https';
import * as v from 'valibot';
import { createCallableError } from '../shared/errors.js';
import { verifySignIn } from './signIn.js';

function parseArguments(schema, data) {
  const { success, output, issues } = v.safeParse(schema, data);
  if (success) return output;
  const [issue] = issues;
  throw createCallableError(
    'invalid-argument',
    `${v.getDotPath(issue) ?? 'data'}: ${issue.message}`,
  );
}

/**
 * Defines a callable that runs `handleCall(uid, args, signIn)` for a signed-in caller with valid
 * data. The app repeats a call whose reply is lost, so `handleCall` must be safe to repeat.
 */
export function defineCallable(schema, handleCall, options = {}) {
  return onCall(options, async ({ auth, data }) => {
    if (!auth) throw createCallableError('signed-out', 'The request has no ID token.');
    const args = parseArguments(schema, data);
    const signIn = await verifySignIn(getAuth(), auth.token);
    const result = await handleCall(auth.uid, args, signIn);
    return result ?? {};
  });
}
