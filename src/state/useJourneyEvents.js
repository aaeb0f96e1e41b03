import { useMemo } from 'react';
import { buildJourneyEvents, compareJourneyEvents } from '../../functions/domain/journey';
import { addMilestoneEvents } from '../domain/milestones';
import { useAccount } from './AccountContext';
import { useServices } from './ServicesContext';
import { useLiveQuery } from './useLiveQuery';
import {
  useIsDownloadingHistory,
  useIsHistoryComplete,
  useProfile,
  useRecords,
  useSessions,
} from './useRecords';

/**
 * Returns the journey events, newest first, or undefined while loading. With the whole history on
 * the phone they are derived locally, so that they follow offline saves, and include milestones.
 */
export function useJourneyEvents() {
  const { queries } = useServices();
  const { uid } = useAccount();
  const { startingBelt } = useProfile();
  const sessions = useSessions();
  const competitions = useRecords('competitions');
  const injuries = useRecords('injuries');
  const isHistoryComplete = useIsHistoryComplete();
  const queryParams = useIsDownloadingHistory() ? { athleteId: uid } : null;
  const serverEvents = useLiveQuery(queries.watchJourneyEvents, queryParams).data;

  return useMemo(() => {
    if (!isHistoryComplete) return serverEvents && [...serverEvents].sort(compareJourneyEvents);
    const events = buildJourneyEvents({ startingBelt, sessions, competitions, injuries });
    return addMilestoneEvents(events, sessions);
  }, [isHistoryComplete, serverEvents, startingBelt, sessions, competitions, injuries]);
}
