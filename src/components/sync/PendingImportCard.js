import { formatCount } from '../../../functions/domain/formatting';
import Card from '../Card';
import Text from '../Text';
import { SyncDetail } from './SyncBadge';

/** `pendingImport` is an entry of the record store's `pendingImports`. */
function PendingImportCard({ pendingImport }) {
  const { pendingUploadCount, pendingRemovalCount } = pendingImport;
  const isUndo = pendingRemovalCount > 0;

  return (
    <Card title={isUndo ? 'Undoing import' : 'Import'}>
      <Text>
        {isUndo
          ? `${formatCount(pendingRemovalCount, 'session')} still to remove from your account`
          : `${formatCount(pendingUploadCount, 'session')} still to upload`}
      </Text>
      <SyncDetail syncState="pending" />
    </Card>
  );
}

export default PendingImportCard;
