// The record tabs of the coach's athlete view. Each scrolls `header` above the athlete's own components.
import { useState } from 'react';
import { toMonth } from '../../../functions/domain/dates';
import { useToday } from '../../state/ClockContext';
import { useServices } from '../../state/ServicesContext';
import { useLiveQuery } from '../../state/useLiveQuery';
import { useAuthoredNotes } from '../../hooks/coach/useSquad';
import TrainingCalendar from '../calendar/TrainingCalendar';
import EmptyState from '../feedback/EmptyState';
import CompetitionList from '../records/CompetitionList';
import CompetitionRecord from '../records/CompetitionRecord';
import InjuryList from '../records/InjuryList';
import ScrollBody from '../screen/ScrollBody';
import SessionList from '../session/SessionList';
import Text from '../Text';
import TabLoadingState from './TabLoadingState';

const NO_RECORDS = [];

function QueryEmptyState({ query, ...emptyStateProps }) {
  if (!query.data) return <TabLoadingState query={query} />;
  return <EmptyState message="They appear here as the athlete logs them." {...emptyStateProps} />;
}

export function SessionsTab({ athleteId, header, onOpenSession }) {
  const query = useLiveQuery(useServices().queries.watchSessionPages, { athleteId });
  return (
    <SessionList
      header={header}
      sessions={query.data?.records ?? NO_RECORDS}
      coachNotes={useAuthoredNotes(athleteId)}
      emptyState={<QueryEmptyState query={query} icon="list" title="No sessions yet" />}
      onOpen={onOpenSession}
      onLoadMore={query.data?.loadMore}
    />
  );
}

export function CalendarTab({ athleteId, header, onOpenSession }) {
  const { queries } = useServices();
  const [selectedDate, setSelectedDate] = useState(useToday());
  const month = toMonth(selectedDate);
  const sessions = useLiveQuery(queries.watchSessionsBetween, {
    athleteId,
    firstDate: `${month}-01`,
    lastDate: `${month}-31`,
  });
  const competitions = useLiveQuery(queries.watchCompetitions, { athleteId });
  const injuries = useLiveQuery(queries.watchInjuries, { athleteId });
  const pendingQuery = [sessions, competitions, injuries].find((query) => !query.data);

  return (
    <ScrollBody>
      {header}
      <TrainingCalendar
        records={{
          sessions: sessions.data ?? NO_RECORDS,
          competitions: competitions.data ?? NO_RECORDS,
          injuries: injuries.data ?? NO_RECORDS,
        }}
        selectedDate={selectedDate}
        emptyDay={
          pendingQuery ? (
            <TabLoadingState query={pendingQuery} />
          ) : (
            <Text tone="subtle">Nothing logged on this day.</Text>
          )
        }
        onSelectDate={setSelectedDate}
        onOpenSession={onOpenSession}
      />
    </ScrollBody>
  );
}

export function InjuriesTab({ athleteId, header }) {
  const query = useLiveQuery(useServices().queries.watchInjuries, { athleteId });
  return (
    <InjuryList
      header={header}
      injuries={query.data ?? NO_RECORDS}
      emptyState={<QueryEmptyState query={query} icon="bandage-outline" title="No injuries" />}
    />
  );
}

export function CompetitionsTab({ athleteId, header }) {
  const query = useLiveQuery(useServices().queries.watchCompetitions, { athleteId });
  const competitions = query.data ?? NO_RECORDS;
  return (
    <CompetitionList
      header={
        <>
          {header}
          <CompetitionRecord competitions={competitions} />
        </>
      }
      competitions={competitions}
      emptyState={
        <QueryEmptyState query={query} icon="podium-outline" title="No competitions yet" />
      }
    />
  );
}
