import { useRosterQuery } from '../../hooks/coach/useSquad';
import EmptyState from '../feedback/EmptyState';
import Screen from '../screen/Screen';
import CoachLoadingState from './CoachLoadingState';

/**
 * Renders `children(profile)` only while `athleteId` is on the coach's roster. Listeners on the
 * athlete's own data receive no event when access is revoked.
 */
function MembershipGate({ athleteId, children }) {
  const { data: roster, error, retry } = useRosterQuery();
  const profile = roster?.find(({ id }) => id === athleteId);
  if (profile) return children(profile);

  return (
    <Screen title="Athlete">
      {roster ? (
        <EmptyState
          icon="exit-outline"
          title="No longer a member"
          message="This athlete has left your team, so their log is private again."
        />
      ) : (
        <CoachLoadingState error={error} onRetry={retry} />
      )}
    </Screen>
  );
}

export default MembershipGate;
