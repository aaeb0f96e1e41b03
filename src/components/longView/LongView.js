import { useMemo } from 'react';
import { findOpeningMonday, summarizeLongView } from '../../domain/longView';
import ActivityHoursCard from './ActivityHoursCard';
import TimelineCard from './TimelineCard';

/**
 * Stats for `range`, from any athlete's records, each list newest first. `emptyState` shows if the
 * range has no session or check-in. `onOpenWeek` receives the Monday of a tapped bar.
 */
function LongView({
  range,
  sessions,
  checkIns,
  competitions,
  injuries,
  today,
  units,
  emptyState,
  onOpenWeek,
}) {
  const summary = useMemo(
    () => summarizeLongView({ sessions, checkIns, competitions, injuries }, range, today),
    [sessions, checkIns, competitions, injuries, range, today],
  );
  const hasSessions = summary.sessionCount > 0;
  if (!hasSessions && !summary.periods.some(({ wellness }) => wellness)) return emptyState;

  return (
    <>
      <TimelineCard
        summary={summary}
        competitions={competitions}
        today={today}
        units={units}
        onOpenPeriod={(period) => onOpenWeek(findOpeningMonday(period, sessions))}
      />
      {hasSessions && <ActivityHoursCard summary={summary} />}
    </>
  );
}

export default LongView;
