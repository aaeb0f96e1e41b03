import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMonday } from '../../../functions/domain/dates';
import { formatInteger } from '../../../functions/domain/formatting';
import { sumLoad, sumMinutes } from '../../../functions/domain/load';
import { useToday } from '../../state/ClockContext';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { formatWeek } from '../../utils/dateText';
import { formatVolume } from '../../utils/sessionText';
import Caption from '../Caption';
import Skeleton from '../feedback/Skeleton';
import Overline from '../Overline';
import List from '../screen/List';
import SessionRow from './SessionRow';

/** Inserts a { key, monday, sessions } item before each week of `sessions`, ordered newest first. */
function insertWeekItems(sessions) {
  const items = [];
  let week = null;
  for (const session of sessions) {
    if (!week || session.localDate < week.monday) {
      const monday = getMonday(session.localDate);
      week = { key: monday, monday, sessions: [] };
      items.push(week);
    }
    week.sessions.push(session);
    items.push(session);
  }
  return items;
}

function sumWholeSessions({ sessions }) {
  return { sessionCount: sessions.length, minutes: sumMinutes(sessions), load: sumLoad(sessions) };
}

function groupBySessionId(coachNotes) {
  const notesBySessionId = new Map();
  for (const note of coachNotes) {
    notesBySessionId.set(note.sessionId, [...(notesBySessionId.get(note.sessionId) ?? []), note]);
  }
  return notesBySessionId;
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
 * `isFiltered` labels those totals as filtered. Rows show where `searchText` matches a note.
 */
function SessionList({
  sessions,
  coachNotes,
  searchText,
  isFiltered,
  onOpen,
  onLoadMore,
  sumWeek = sumWholeSessions,
  ...listProps
}) {
  const items = useMemo(() => insertWeekItems(sessions), [sessions]);
  const notesBySessionId = useMemo(() => groupBySessionId(coachNotes), [coachNotes]);

  function renderItem(item) {
    if (!item.monday)
      return (
        <SessionRow
          session={item}
          coachNotes={notesBySessionId.get(item.id)}
          searchText={searchText}
          onOpen={onOpen}
        />
      );
    return (
      <WeekHeader
        monday={item.monday}
        total={sumWeek(item)}
        isFiltered={isFiltered}
        isPartial={Boolean(onLoadMore) && item.sessions.includes(sessions.at(-1))}
      />
    );
  }

  return (
    <List
      items={items}
      renderItem={renderItem}
      footer={onLoadMore && <Skeleton rowCount={2} />}
      onEndReached={onLoadMore}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  weekHeader: { paddingTop: SPACING.sm },
});

export default SessionList;
