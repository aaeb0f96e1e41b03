import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { MS_PER_MINUTE } from '../../../functions/domain/dates';
import { useAccount } from '../../state/AccountContext';
import { completeInterruptedTransfer } from '../../state/liveSessionTransfer';
import { useExclusiveAction } from '../ui/useExclusiveAction';
import { useLiveSessionActions } from './useLiveSession';

/** Repairs the live session at launch, and checks its timer for changes of the system clock. */
export function useLiveSessionMonitor() {
  const account = useAccount();
  const { recordClockReading } = useLiveSessionActions();
  const completeTransfer = useExclusiveAction(() => completeInterruptedTransfer(account));
  const repairSession = useEffectEvent(completeTransfer);
  const checkClock = useEffectEvent(recordClockReading);

  useEffect(() => {
    repairSession();
    checkClock();
    const intervalId = setInterval(() => checkClock(), MS_PER_MINUTE);
    const subscription = AppState.addEventListener('change', () => checkClock());
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);
}
