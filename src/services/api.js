import { httpsCallable } from 'firebase/functions';

const DEFAULT_TIMEOUT_MS = 30_000;
const DELETE_ACCOUNT_TIMEOUT_MS = 300_000;

export function createApi(functions, network) {
  function createCallable(name, timeout = DEFAULT_TIMEOUT_MS) {
    return async (payload = {}) => {
      if (!network.getState().isOnline) {
        throw Object.assign(new Error(`Cannot call ${name} while offline`), { code: 'offline' });
      }
      const response = await httpsCallable(functions, name, { timeout })(payload);
      return response.data;
    };
  }

  return {
    setUpAccount: createCallable('setUpAccount'),
    addRole: createCallable('addRole'),
    setStartingBelt: createCallable('setStartingBelt'),
    createTeam: createCallable('createTeam'),
    renameTeam: createCallable('renameTeam'),
    regenerateTeamCode: createCallable('regenerateTeamCode'),
    joinTeam: createCallable('joinTeam'),
    leaveTeam: createCallable('leaveTeam'),
    removeMember: createCallable('removeMember'),
    deleteAccount: createCallable('deleteAccount', DELETE_ACCOUNT_TIMEOUT_MS),
  };
}
