import { useState } from 'react';
import { useStore } from 'zustand';
import AccountDeletedScreen from '../screens/account/AccountDeletedScreen';
import AccountLoadingScreen from '../screens/account/AccountLoadingScreen';
import RoleSetupScreen from '../screens/account/RoleSetupScreen';
import { useAccount } from '../state/AccountContext';
import { useRecordState } from '../state/useRecords';
import SignedInStack from './SignedInStack';

function selectAccountStatus({ isLoaded, loadError, isAccountDeleted, user, profile }) {
  if (!isLoaded) return loadError ? 'unknown' : 'loading';
  if (isAccountDeleted) return 'deleted';
  if (user === null) return 'needsSetup';
  if (user === undefined || profile === undefined) return 'unknown';
  // During a deletion from another phone, the profile can disappear before the user document.
  return user.isDeleting && user.isAthlete && profile === null ? 'unknown' : 'ready';
}

function selectIsLoaded(state) {
  return state.isLoaded;
}

function AccountGate() {
  const { live, preferences } = useAccount();
  const status = useRecordState(selectAccountStatus);
  const isLiveLoaded = useStore(live, selectIsLoaded);
  const arePreferencesLoaded = useStore(preferences, selectIsLoaded);
  const [isNewCoach, setIsNewCoach] = useState(false);

  if (status === 'loading' || !isLiveLoaded || !arePreferencesLoaded) return null;
  if (status === 'deleted') return <AccountDeletedScreen />;
  if (status === 'unknown') return <AccountLoadingScreen />;
  if (status === 'needsSetup')
    return <RoleSetupScreen onRolesChosen={({ isCoach }) => setIsNewCoach(isCoach)} />;
  return <SignedInStack isNewCoach={isNewCoach} />;
}

export default AccountGate;
