import { formatCount } from '../../../functions/domain/formatting';
import { sumBy } from '../../../functions/domain/math';
import { useRecordState } from '../../state/useRecords';
import StatusLabel from '../StatusLabel';

/** Shows while an import is uploading. */
function ImportNotice() {
  const pendingCount = useRecordState(({ pendingImports }) =>
    sumBy(pendingImports, ({ pendingUploadCount }) => pendingUploadCount),
  );
  if (pendingCount === 0) return null;
  return (
    <StatusLabel icon="cloud-outline">
      {`Syncing your import: ${formatCount(pendingCount, 'session')} to go.`}
    </StatusLabel>
  );
}

export default ImportNotice;
