import { useMemo, useState } from 'react';
import {
  getMonday,
  getWeekEnd,
  listMondays,
  toDateAtOffset,
} from '../../../functions/domain/dates';
import { compareValues } from '../../../functions/domain/math';
import { getFirstRelevantDate } from '../../domain/longView';
import { useNow } from '../../state/ClockContext';
import { PronounContext, THIRD_PERSON_PRONOUNS } from '../../state/PronounContext';
import { useServices } from '../../state/ServicesContext';
import { useLiveQuery } from '../../state/useLiveQuery';
import { useUnits } from '../../state/useRecords';
import EmptyState from '../feedback/EmptyState';
import LongView from '../longView/LongView';
import ScrollBody from '../screen/ScrollBody';
import RangeControl from '../stats/RangeControl';
import { TREND_WEEK_COUNT } from '../stats/TrendCard';
import WeekPager from '../stats/WeekPager';
import WeekReport from '../stats/WeekReport';
import TabLoadingState from './TabLoadingState';

function useNewestFirst(records, dateField) {
  return useMemo(
    () =>
      records &&
      [...records].sort((first, second) => compareValues(second[dateField], first[dateField])),
    [records, dateField],
  );
}

function EmptyPeriod() {
  return (
    <EmptyState
      icon="stats-chart-outline"
      title="Nothing in this period"
      message="Figures build up here as the athlete logs."
    />
  );
}

/** Reads only the weeks of the trend, which include those of the usual week. */
function AthleteWeekReport({ athleteId, monday, today }) {
  const { queries } = useServices();
  const sessions = useLiveQuery(queries.watchSessionsBetween, {
    athleteId,
    firstDate: listMondays(monday, TREND_WEEK_COUNT)[0],
    lastDate: getWeekEnd(monday),
  });
  const injuries = useLiveQuery(queries.watchInjuries, { athleteId });
  const pendingQuery = [sessions, injuries].find((query) => !query.data);
  if (pendingQuery) return <TabLoadingState query={pendingQuery} />;
  if (sessions.data.length === 0) return <EmptyPeriod />;

  return (
    <WeekReport monday={monday} today={today} sessions={sessions.data} injuries={injuries.data} />
  );
}

function AthleteLongView({ athleteId, range, today, onOpenWeek }) {
  const { queries } = useServices();
  const units = useUnits();
  const firstDate = getFirstRelevantDate(range, today);
  const sessions = useLiveQuery(queries.watchSessionsSince, { athleteId, firstDate });
  const checkIns = useLiveQuery(queries.watchCheckInsSince, { athleteId, firstDate });
  const competitions = useLiveQuery(queries.watchCompetitions, { athleteId });
  const injuries = useLiveQuery(queries.watchInjuries, { athleteId });
  const records = {
    sessions: sessions.data,
    checkIns: checkIns.data,
    competitions: useNewestFirst(competitions.data, 'date'),
    injuries: useNewestFirst(injuries.data, 'onsetDate'),
  };
  const pendingQuery = [sessions, checkIns, competitions, injuries].find((query) => !query.data);
  if (pendingQuery) return <TabLoadingState query={pendingQuery} />;

  return (
    <LongView
      {...records}
      range={range}
      today={today}
      units={units}
      emptyState={<EmptyPeriod />}
      onOpenWeek={onOpenWeek}
    />
  );
}

/** The athlete's own Stats, as of the athlete's date. */
function AthleteStatsTab({ athleteId, utcOffsetMin, header }) {
  const today = toDateAtOffset(useNow(), utcOffsetMin);
  const [range, setRange] = useState('week');
  const [monday, setMonday] = useState(getMonday(today));

  function openWeek(nextMonday) {
    setMonday(nextMonday);
    setRange('week');
  }

  return (
    <ScrollBody>
      {header}
      <RangeControl value={range} onChange={setRange} />
      <PronounContext value={THIRD_PERSON_PRONOUNS}>
        {range === 'week' ? (
          <>
            <WeekPager monday={monday} today={today} onChange={setMonday} />
            <AthleteWeekReport athleteId={athleteId} monday={monday} today={today} />
          </>
        ) : (
          <AthleteLongView
            athleteId={athleteId}
            range={range}
            today={today}
            onOpenWeek={openWeek}
          />
        )}
      </PronounContext>
    </ScrollBody>
  );
}

export default AthleteStatsTab;
