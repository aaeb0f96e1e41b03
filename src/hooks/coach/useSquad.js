import { useMemo } from 'react';
import { useAccount } from '../../state/AccountContext';
import { useServices } from '../../state/ServicesContext';
import { useLiveQuery } from '../../state/useLiveQuery';
import { useRecords } from '../../state/useRecords';

function useTeamsQuery() {
  return useLiveQuery(useServices().queries.watchTeams, { coachId: useAccount().uid });
}

/** Watches the profiles of all the coach's athletes. Firestore shares one target among callers. */
export function useRosterQuery() {
  return useLiveQuery(useServices().queries.watchRoster, { coachId: useAccount().uid });
}

/** Returns a query of { teams, team, members }. `team` is `teamId`, or else the oldest team. */
export function useSquadQuery(teamId) {
  const teamsQuery = useTeamsQuery();
  const rosterQuery = useRosterQuery();

  const data = useMemo(() => {
    if (!teamsQuery.data || !rosterQuery.data) return undefined;
    const teams = [...teamsQuery.data].sort((first, second) => first.createdAt - second.createdAt);
    const team = teams.find(({ id }) => id === teamId) ?? teams[0];
    const members = rosterQuery.data.filter((profile) => profile.teamId === team?.id);
    return { teams, team, members };
  }, [teamsQuery.data, rosterQuery.data, teamId]);

  function retryQueries() {
    teamsQuery.retry();
    rosterQuery.retry();
  }

  return { data, error: teamsQuery.error ?? rosterQuery.error, retry: retryQueries };
}

/** Returns the coach's notes about `athleteId`, with unsent notes from the outbox laid over them. */
export function useAuthoredNotes(athleteId) {
  const coachId = useAccount().uid;
  const sentNotes = useLiveQuery(useServices().queries.watchCoachNotes, {
    athleteId,
    coachId,
  }).data;
  const localNotes = useRecords('coachNotes');

  return useMemo(() => {
    const notes = [...(sentNotes ?? []), ...localNotes].filter(
      (note) => note.athleteId === athleteId && note.coachId === coachId,
    );
    return [...new Map(notes.map((note) => [note.id, note])).values()];
  }, [sentNotes, localNotes, athleteId, coachId]);
}
