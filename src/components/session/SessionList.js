import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../../../functions/domain/formatting';
import { sumLoad, sumMinutes } from '../../../functions/domain/load';
import { groupBy } from '../../../functions/domain/math';
import { useSessionWeeks } from '../../hooks/session/useSessionWeeks';
import { useToday } from '../../state/ClockContext';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { formatWeek } from '../../utils/dateText';
import { findNoteMatch } from '../../utils/sessionSearch';
import { formatVolume } from '../../utils/sessionText';
import Caption from '../Caption';
import Skeleton from '../feedback/Skeleton';
import Overline from '../Overline';
import List from '../screen/List';
import SessionRow from './SessionRow';

/** A week is an item, followed by its sessions. */
function flattenWeeks(weeks) {
  return weeks.flatMap((week) => [{ ...week, key: week.monday }, ...week.sessions]);
}

function getItemType(item) {
  return item.monday ? 'week' : item.kind;
}

function sumWholeSessions({ sessions }) {
  return { sessionCount: sessions.length, minutes: sumMinutes(sessions), load: sumLoad(sessions) };
}

function WeekHeader({ monday, total, isPartial, isFiltered }) {
  const today = useToday();
  const totalText = `${formatVolume(total)} · ${formatInteger(total.load)} load`;
  return (
    <View accessible role="heading" style={[layout.spacedRow, styles.weekHeader]}>
      <Overline>{formatWeek(monday, today)}</Overline>
      {!isPartial && <Caption>{isFiltered ? `Filtered: ${totalText}` : totalText}</Caption>}
    </View>
  );
}

/**
 * Sessions grouped by week. With `onLoadMore`, the last week may be incomplete and has no totals.
 * `sumWeek({ monday, sessions })` returns the { sessionCount, minutes, load } of a week's header.
 * `isMatch(session)` filters the rows and those totals. Rows show where `searchText` matches a note.
 */
function SessionList({
  sessions,
  coachNotes,
  searchText = '',
  isMatch,
  onOpen,
  onLoadMore,
  sumWeek = sumWholeSessions,
  ...listProps
}) {
  const { weeks, showNextPage } = useSessionWeeks(sessions, { isMatch, resetKey: searchText });
  const items = useMemo(() => flattenWeeks(weeks), [weeks]);
  const notesBySessionId = useMemo(
    () => groupBy(coachNotes, (note) => note.sessionId),
    [coachNotes],
  );

  function renderSession(session) {
    const ownCoachNotes = notesBySessionId.get(session.id) ?? [];
    return (
      <SessionRow
        session={session}
        hasCoachNotes={ownCoachNotes.length > 0}
        noteExcerpt={findNoteMatch({ notes: session.notes, coachNotes: ownCoachNotes }, searchText)}
        onOpen={onOpen}
      />
    );
  }

  function renderItem(item) {
    if (!item.monday) return renderSession(item);
    return (
      <WeekHeader
        monday={item.monday}
        total={sumWeek(item)}
        isFiltered={Boolean(isMatch)}
        isPartial={Boolean(onLoadMore) && item.sessions.includes(sessions.at(-1))}
      />
    );
  }

  return (
    <List
      items={items}
      renderItem={renderItem}
      getItemType={getItemType}
      scrollResetKey={searchText}
      footer={onLoadMore && <Skeleton rowCount={2} />}
      onEndReached={showNextPage ?? onLoadMore}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  weekHeader: { paddingTop: SPACING.sm },
});

export default SessionList;
