import { useAccount } from '../../state/AccountContext';
import { useProfile, useUser } from '../../state/useRecords';
import { describeRemoval } from '../../utils/teamText';
import IconButton from '../IconButton';
import ListRow from '../ListRow';

/** Says that the coach ended the athlete's membership, until it is closed on any phone. */
function RemovalNotice({ changeLayout }) {
  const { records } = useAccount();
  const { dismissedRemovalId } = useUser();
  const removal = useProfile()?.removal;
  if (!removal || removal.id === dismissedRemovalId) return null;

  const closeButton = (
    <IconButton
      icon="close"
      tone="subtle"
      label="Dismiss team notice"
      onPress={() => changeLayout(() => records.saveSettings({ dismissedRemovalId: removal.id }))}
    />
  );
  return <ListRow icon="people-outline" {...describeRemoval(removal)} trailing={closeButton} />;
}

export default RemovalNotice;
