import { memo } from 'react';
import { useQuickLog } from '../../hooks/session/useQuickLog';
import { useUndoableSave } from '../../hooks/session/useUndoableSave';
import LoggedSessionRow from './LoggedSessionRow';
import ProgressCards from './ProgressCards';
import UsualSessionCard from './UsualSessionCard';

// Memoized, because the Undo row appears one render after the save has updated these cards.
const QuickLogCards = memo(function QuickLogCards({ changeLayout, onSave }) {
  const quickLog = useQuickLog({ changeLayout, onSave });
  return (
    <>
      {quickLog.slot && <UsualSessionCard quickLog={quickLog} />}
      <ProgressCards isSideBySide={Boolean(quickLog.slot)} />
    </>
  );
});

/** The usual-session card and its Undo, with the progress cards, which shrink to make room for it. */
function QuickLog({ changeLayout }) {
  const { savedSession, setLastSave, undoSave } = useUndoableSave();
  return (
    <>
      {savedSession && (
        <LoggedSessionRow session={savedSession} onUndo={() => changeLayout(undoSave)} />
      )}
      <QuickLogCards changeLayout={changeLayout} onSave={setLastSave} />
    </>
  );
}

export default QuickLog;
