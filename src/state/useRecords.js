import { useAccount } from './AccountContext';
import { useScreenStore } from './useScreenStore';

export function useRecordState(selector) {
  return useScreenStore(useAccount().records, selector);
}

/** Returns the account's records of `collection`, newest first. */
export function useRecords(collection) {
  return useRecordState((state) => state[collection]);
}

export function useSessions() {
  return useRecords('sessions');
}

export function useRecord(collection, id) {
  return useRecordState((state) => state[collection].find((record) => record.id === id));
}

export function useUser() {
  return useRecordState((state) => state.user);
}

/** Returns the `units` setting. A coach reads an athlete's distances in the coach's own units. */
export function useUnits() {
  return useRecordState((state) => state.user.units);
}

export function useSports() {
  return useRecordState((state) => state.user.sports);
}

export function useProfile() {
  return useRecordState((state) => state.profile);
}

export function useIsHistoryComplete() {
  return useRecordState((state) => state.isHistoryComplete);
}

/** Returns true until this phone has downloaded the account's history once. */
export function useIsDownloadingHistory() {
  return useRecordState((state) => state.isDownloadingHistory);
}

/** The athlete role follows the profile, which can arrive after the user document. */
export function useRoles() {
  return {
    isAthlete: useRecordState((state) => Boolean(state.profile)),
    isCoach: useRecordState((state) => state.user.isCoach),
  };
}
