import { useQuickLog } from '../../hooks/session/useQuickLog';
import LoggedSessionRow from './LoggedSessionRow';
import ProgressCards from './ProgressCards';
import UsualSessionCard from './UsualSessionCard';

/** The usual-session card and its Undo, with the progress cards, which shrink to make room for it. */
function QuickLog({ changeLayout }) {
  const quickLog = useQuickLog(changeLayout);
  const { slot, savedSession } = quickLog;
  return (
    <>
      {savedSession && <LoggedSessionRow session={savedSession} onUndo={quickLog.undoSave} />}
      {slot && <UsualSessionCard quickLog={quickLog} />}
      <ProgressCards isSideBySide={Boolean(slot)} />
    </>
  );
}

export default QuickLog;
