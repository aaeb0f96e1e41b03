import { useIsHistoryComplete } from '../../state/useRecords';
import EmptyState from '../feedback/EmptyState';
import HistoryLoadingState from './HistoryLoadingState';

/** An EmptyState that waits for the whole history, so that "nothing yet" is never shown wrongly. */
function HistoryEmptyState(props) {
  return useIsHistoryComplete() ? <EmptyState {...props} /> : <HistoryLoadingState />;
}

export default HistoryEmptyState;
