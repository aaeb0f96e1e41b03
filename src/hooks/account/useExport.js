import { toLocalDate } from '../../../functions/domain/dates';
import { formatCsvExport } from '../../domain/dataExport/csvExport';
import { formatJsonExport } from '../../domain/dataExport/jsonExport';
import { useAccount } from '../../state/AccountContext';
import { useServices } from '../../state/ServicesContext';
import { useExclusiveAction } from '../ui/useExclusiveAction';

/**
 * Returns a function that opens the share sheet for { title, collection }: the collection as CSV, or
 * with no `collection`, everything as JSON. `title` goes into the file's name.
 */
export function useExport() {
  const { records } = useAccount();
  const { sharing, readHasDecimalComma } = useServices();

  function formatContent(collection) {
    const recordState = records.getState();
    if (!collection) return { extension: 'json', text: formatJsonExport(recordState, Date.now()) };
    const options = { hasDecimalComma: readHasDecimalComma() };
    return {
      extension: 'csv',
      text: formatCsvExport(collection, recordState[collection], options),
    };
  }

  return useExclusiveAction(({ title, collection }) =>
    sharing.shareFile({
      baseName: `matside-${title.toLowerCase()}-${toLocalDate(Date.now())}`,
      ...formatContent(collection),
    }),
  );
}
