import { useIsOnline } from '../../state/ServicesContext';
import { useRecordState } from '../../state/useRecords';
import { describeUnreadableItems } from '../../utils/failureText';
import Icon from '../Icon';
import ListRow from '../ListRow';
import StatusLabel from '../StatusLabel';

/** Names whatever an export made now could lack. */
function ExportNotices() {
  const isOnline = useIsOnline();
  const isCaughtUp = useRecordState((state) => state.isCaughtUp);
  const unreadableItemCount = useRecordState((state) => state.unreadableItemCount);
  return (
    <>
      {!(isOnline && isCaughtUp) && (
        <StatusLabel icon="cloud-offline-outline">
          You get everything on this phone. Recent changes made elsewhere may be missing until it
          syncs.
        </StatusLabel>
      )}
      {unreadableItemCount > 0 && (
        <ListRow
          isInvalid
          leading={<Icon name="alert-circle" tone="bad" />}
          title={describeUnreadableItems(unreadableItemCount)}
          subtitle="The files hold the rest of your log."
        />
      )}
    </>
  );
}

export default ExportNotices;
