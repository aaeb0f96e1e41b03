import { useMemo, useState } from 'react';
import { toLocalDate } from '../../../functions/domain/dates';
import { previewImport } from '../../domain/importPreview';
import { interpretTable } from '../../domain/trainingLog/parseTrainingLog';
import { playSuccessHaptic } from '../../services/haptics';
import { useAccount } from '../../state/AccountContext';
import { useSessions, useSports } from '../../state/useRecords';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { useExclusiveAction } from '../ui/useExclusiveAction';

/** Previews `file`, a readable result of useLogFile, under the athlete's answers, and imports it. */
export function useImportPreview({ table, pickedAt }, onImported) {
  const { records } = useAccount();
  const sports = useSports();
  const currentSessions = useSessions();
  const [answers, setAnswers] = useState({});
  // While the import is stored, its own sessions must not turn the preview into duplicates.
  const [frozenSessions, setFrozenSessions] = useState(null);
  const sessions = frozenSessions ?? currentSessions;
  const isImporting = frozenSessions !== null;
  useDiscardGuard(Object.keys(answers).length > 0 && !isImporting);

  const log = useMemo(
    () => interpretTable(table, { today: toLocalDate(pickedAt), answers, sports }),
    [table, pickedAt, answers, sports],
  );
  const preview = useMemo(
    () => previewImport({ log, sessions, now: pickedAt }),
    [log, sessions, pickedAt],
  );

  const importSessions = useExclusiveAction(async () => {
    setFrozenSessions(sessions);
    try {
      await records.importSessions(preview.newSessions);
      playSuccessHaptic();
      onImported();
    } finally {
      setFrozenSessions(null);
    }
  });

  return {
    preview,
    addAnswers: (newAnswers) => setAnswers((current) => ({ ...current, ...newAnswers })),
    importSessions,
    isImporting,
  };
}
