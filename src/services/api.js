import { httpsCallable } from 'firebase/functions';

const DEFAULT_TIMEOUT_MS = 30_000;
const DELETE_ACCOUNT_TIMEOUT_MS = 300_000;

/** The SDK gives a failed connection the code of a server error, and HTTP status 0 in the message. */
function isConnectionError({ code, message }) {
  return code === 'functions/internal' && message.endsWith('[0]');
}

/** Without a reply, the call may have run. Every callable is safe to repeat. */
async function callWithRetry(callable, payload) {
  try {
    return await callable(payload).catch((error) => {
      if (!isConnectionError(error)) throw error;
      return callable(payload);
    });
  } catch (error) {
    if (!isConnectionError(error) && error.code !== 'functions/deadline-exceeded') throw error;
    throw Object.assign(new Error('The callable did not reply.', { cause: error }), {
      code: 'no-reply',
    });
  }
}

export function createApi(functions, network) {
  function createCallable(name, timeout = DEFAULT_TIMEOUT_MS) {
    return async (payload = {}) => {
      if (!network.getState().isOnline) {
        throw Object.assign(new Error(`Cannot call ${name} while offline`), { code: 'offline' });
      }
      const response = await callWithRetry(httpsCallable(functions, name, { timeout }), payload);
      return response.data;
    };
  }

  return {
    setUpAccount: createCallable('setUpAccount'),
    updateEmailStatus: createCallable('updateEmailStatus'),
    addRole: createCallable('addRole'),
    removeCoachRole: createCallable('removeCoachRole'),
    setStartingBelt: createCallable('setStartingBelt'),
    createTeam: createCallable('createTeam'),
    renameTeam: createCallable('renameTeam'),
    regenerateTeamCode: createCallable('regenerateTeamCode'),
    deleteTeam: createCallable('deleteTeam'),
    joinTeam: createCallable('joinTeam'),
    leaveTeam: createCallable('leaveTeam'),
    removeMember: createCallable('removeMember'),
    deleteAccount: createCallable('deleteAccount', DELETE_ACCOUNT_TIMEOUT_MS),
  };
}
