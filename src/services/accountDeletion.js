export const NO_DELETION = { isDeleting: false, deletionError: null };

/** Deletes the open account, with its progress in the account manager's `store`. */
export function createAccountDeletion({ api, store, signOut }) {
  /** Removes all of `account` from this phone, and signs out. */
  async function eraseAccount(account) {
    await account.records.clearAll();
    await signOut();
  }

  /** Never rejects: a failure stays in the state as `deletionError` until closeDeletion. */
  async function deleteAccount() {
    const { account } = store.getState();
    store.setState({ isDeleting: true, deletionError: null });
    try {
      await api.deleteAccount();
      await eraseAccount(account);
    } catch (deletionError) {
      store.setState({ deletionError });
    }
  }

  /** Does nothing if the user has closed the deletion meanwhile, or it is already running. */
  async function retryDeletion() {
    if (store.getState().deletionError) await deleteAccount();
  }

  return {
    eraseAccount,
    deleteAccount,
    retryDeletion,
    closeDeletion: () => store.setState(NO_DELETION),
  };
}
