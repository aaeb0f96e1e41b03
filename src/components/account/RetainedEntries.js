import { useStore } from 'zustand';
import { useExclusiveAction } from '../../hooks/ui/useExclusiveAction';
import { useAccountManager } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';
import { formatEntryCount } from '../../utils/commonText';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';

const ERASE_CONFIRMATION = {
  title: 'Erase from this phone?',
  message: 'What hasn’t synced exists only here, so it will be gone for good.',
  confirmLabel: 'Erase',
};

function describeAccount({ email = 'an earlier account', wasRevoked }) {
  return wasRevoked
    ? `You were signed out of ${email}: the account was deleted, or its email or password changed. If it still exists, sign in to sync.`
    : `Kept on this phone for ${email}. Sign in to it to sync.`;
}

function RetainedAccountCard({ account }) {
  const { eraseRetainedAccount } = useAccountManager();
  const { confirmAction } = useFeedback();
  const eraseEntries = useExclusiveAction(async () => {
    if (await confirmAction(ERASE_CONFIRMATION)) await eraseRetainedAccount(account.uid);
  });

  return (
    <Card title={`${formatEntryCount(account.entryCount)} not synced`}>
      <Text>{describeAccount(account)}</Text>
      <Button
        variant="quiet"
        icon="trash-outline"
        label="Erase from this phone"
        onPress={eraseEntries}
      />
    </Card>
  );
}

/** The unsynced entries that signed-out accounts have on this phone. */
function RetainedEntries() {
  const accounts = useStore(useAccountManager().device, (state) => state.value.retainedAccounts);
  return accounts.map((account) => <RetainedAccountCard key={account.uid} account={account} />);
}

export default RetainedEntries;
