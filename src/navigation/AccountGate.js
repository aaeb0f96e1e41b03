import { useState } from 'react';
import { useStore } from 'zustand';
import { useLinkWhileSignedIn } from '../hooks/account/useLinkWhileSignedIn';
import AccountDeletedScreen from '../screens/account/AccountDeletedScreen';
import AccountLoadingScreen from '../screens/account/AccountLoadingScreen';
import RoleSetupScreen from '../screens/account/RoleSetupScreen';
import SignInReviewScreen from '../screens/account/SignInReviewScreen';
import { useAccount, useAccountManager } from '../state/AccountContext';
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
  const unreviewedSignIn = useStore(
    useAccountManager().device,
    (state) => state.value.unreviewedSignIn,
  );
  const [isNewCoach, setIsNewCoach] = useState(false);
  const isLoaded = status !== 'loading' && isLiveLoaded && arePreferencesLoaded;
  useLinkWhileSignedIn(isLoaded);

  if (!isLoaded) return null;
  if (status === 'deleted') return <AccountDeletedScreen />;
  if (status === 'unknown') return <AccountLoadingScreen />;
  if (unreviewedSignIn) return <SignInReviewScreen signIn={unreviewedSignIn} />;
  if (status === 'needsSetup')
    return <RoleSetupScreen onRolesChosen={({ isCoach }) => setIsNewCoach(isCoach)} />;
  return <SignedInStack isNewCoach={isNewCoach} />;
}

export default AccountGate;
