import { onCall } from 'firebase-functions/https';
import * as v from 'valibot';
import { createCallableError } from '../shared/errors.js';

function parseArguments(schema, data) {
  const { success, output, issues } = v.safeParse(schema, data);
  if (success) return output;
  const [issue] = issues;
  throw createCallableError(
    'invalid-argument',
    `${v.getDotPath(issue) ?? 'data'}: ${issue.message}`,
  );
}

/** Defines a callable that runs `handleCall(uid, args)` for a signed-in caller with valid data. */
export function defineCallable(schema, handleCall, options = {}) {
  return onCall(options, async ({ auth, data }) => {
    if (!auth) throw createCallableError('signed-out', 'The request has no ID token.');
    const result = await handleCall(auth.uid, parseArguments(schema, data));
    return result ?? {};
  });
}
