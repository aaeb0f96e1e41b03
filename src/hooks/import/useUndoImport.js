import { useAccount } from '../../state/AccountContext';
import { describeBulkDemotion } from '../../state/changeWarnings';
import { useFeedback } from '../../state/FeedbackContext';
import { joinSentences } from '../../utils/commonText';
import { describeUndo } from '../../utils/importStatusText';
import { useExclusiveAction } from '../ui/useExclusiveAction';

/** Returns a function that undoes `pastImport`, an entry of useImports. It asks first. */
export function useUndoImport(pastImport) {
  const { records } = useAccount();
  const { confirmAction, showToast } = useFeedback();

  return useExclusiveAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Undo this import?',
      message: joinSentences([
        describeUndo(pastImport),
        describeBulkDemotion(records.getState(), pastImport.removableMinutes),
        'You can import the file again.',
      ]),
      confirmLabel: 'Undo import',
    });
    if (!isConfirmed) return;
    await records.undoImport(pastImport.id);
    showToast({ message: 'Import undone', tone: 'good' });
  });
}
