import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { resumeTimer } from '../../domain/timer';
import { useAccount } from '../../state/AccountContext';
import { reopenSession } from '../../state/liveSessionTransfer';
import { useExclusiveAction } from '../ui/useExclusiveAction';
import { useLiveSessionActions } from './useLiveSession';

/** `keepGoing` undoes the Finish that saved `sessionId`, as if `timer` had run on. */
export function useReopenSession(sessionId, timer) {
  const navigation = useNavigation();
  const account = useAccount();
  const { updateTimer } = useLiveSessionActions();
  // Stays true after success, while the screen of the deleted record closes.
  const [isReopening, setIsReopening] = useState(false);

  const keepGoing = useExclusiveAction(async () => {
    const record = account.records.getState().sessions.find(({ id }) => id === sessionId);
    // A second tap can arrive after the first has deleted the record.
    if (!record) return;
    setIsReopening(true);
    try {
      await reopenSession(account, record, timer);
    } catch (error) {
      setIsReopening(false);
      throw error;
    }
    updateTimer(resumeTimer);
    navigation.replace('LiveSession');
  });

  return { keepGoing, isReopening };
}
