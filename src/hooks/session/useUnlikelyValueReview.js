import { useRef } from 'react';
import { computeLoad } from '../../../functions/domain/load';
import { findUnlikelyValue, UNLIKELY_VALUE_TYPES } from '../../domain/unlikelyValues';
import { useFeedback } from '../../state/FeedbackContext';
import { useUnits } from '../../state/useRecords';
import { createUnlikelyValueDialog } from '../../utils/unlikelyValueText';

/**
 * Returns `reviewSession(enteredSession, storedSession)`, which asks about each unlikely value that
 * is new. It resolves to the session to save, or to null if the athlete cancels.
 */
export function useUnlikelyValueReview() {
  const { showDialog } = useFeedback();
  const units = useUnits();
  // By type. An answer still counts when the save is then cancelled or fails, and is tried again.
  const answeredSessionsRef = useRef({});

  return async function reviewSession(enteredSession, storedSession) {
    let session = enteredSession;
    for (const type of UNLIKELY_VALUE_TYPES) {
      const acceptedSessions = [storedSession, answeredSessionsRef.current[type]].filter(Boolean);
      const context = { now: Date.now(), units, acceptedSessions };
      const finding = findUnlikelyValue(type, session, context);
      if (!finding) continue;

      const correction = await showDialog(createUnlikelyValueDialog(finding, session, context));
      if (!correction) return null;
      session = { ...session, ...correction };
      answeredSessionsRef.current[type] = session;
    }
    return { ...session, load: computeLoad(session) };
  };
}
