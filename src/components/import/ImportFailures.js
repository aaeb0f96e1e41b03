import { View } from 'react-native';
import { formatCount } from '../../../functions/domain/formatting';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import { useOpenRemedy } from '../../hooks/ui/useOpenRemedy';
import { useAccount } from '../../state/AccountContext';
import { selectFailedItems } from '../../state/useSyncState';
import { layout } from '../../theme/layout';
import Button from '../Button';
import StatusLabel from '../StatusLabel';

/** The sessions of an import that the server refused. Sync lists each with its cause. */
function ImportFailures({ pastImport: { id, failedCount } }) {
  const openRemedy = useOpenRemedy();
  const { records } = useAccount();
  const [retryAll, isRetrying] = useAsyncAction(async () => {
    for (const { key, record } of selectFailedItems(records.getState())) {
      if (record.importId === id) await records.retryItem(key);
    }
  });

  return (
    <>
      <StatusLabel icon="alert-circle" tone="bad">
        {`${formatCount(failedCount, 'session')} didn’t sync. Kept on this phone.`}
      </StatusLabel>
      <View style={layout.wrappingRow}>
        <Button variant="compact" label="Retry all" isBusy={isRetrying} onPress={retryAll} />
        <Button variant="link" label="See why" onPress={() => openRemedy(null)} />
      </View>
    </>
  );
}

export default ImportFailures;
