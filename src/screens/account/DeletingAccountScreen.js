import { useEffect } from 'react';
import { useStore } from 'zustand';
import ReauthenticationForm from '../../components/account/ReauthenticationForm';
import Button from '../../components/Button';
import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/screen/Screen';
import { useAccountManager } from '../../state/AccountContext';
import { useServices } from '../../state/ServicesContext';
import { useRecordState } from '../../state/useRecords';
import { describeError } from '../../utils/errorMessages';
import AccountDeletedScreen from './AccountDeletedScreen';

function DeletingAccountScreen() {
  const { subscribeToBack } = useServices();
  const accountManager = useAccountManager();
  const { retryDeletion, closeDeletion } = accountManager;
  const error = useStore(accountManager, (state) => state.deletionError);
  // The user document's listener tells what happened, even if the callable's reply is lost.
  const isDeleted = useRecordState((state) => state.isAccountDeleted);
  const hasBegun = useRecordState((state) => state.user?.isDeleting === true);

  // This screen is outside the navigator, so Android's Back would leave the app.
  useEffect(() => {
    if (error) return subscribeToBack(closeDeletion);
  }, [closeDeletion, error, subscribeToBack]);

  if (!error) {
    return (
      <Screen>
        <EmptyState
          isBusy
          title="Deleting your account"
          message="A long history can take a minute. Keep Matside open."
        />
      </Screen>
    );
  }
  if (error.details?.reason === 'sign-in-not-recent') {
    return (
      <ReauthenticationForm
        purpose="To delete your account"
        submitLabel="Delete everything"
        submitVariant="danger"
        onConfirmed={retryDeletion}
        onCancel={closeDeletion}
      />
    );
  }
  if (isDeleted && error.code === 'no-reply') return <AccountDeletedScreen />;

  const footer = (
    <>
      <Button label="Try again" onPress={retryDeletion} />
      <Button variant="quiet" label="Not now" onPress={closeDeletion} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="alert-circle-outline"
        title={hasBegun ? 'The deletion has begun' : 'Deletion not confirmed'}
        message={describeError(error)}
      />
    </Screen>
  );
}

export default DeletingAccountScreen;
