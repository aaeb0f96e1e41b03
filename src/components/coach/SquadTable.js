import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sortSquadRows, SQUAD_FILTERS } from '../../domain/squad';
import { usePreference } from '../../state/AccountContext';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { ROLLING_WINDOW_TEXT } from '../../utils/squadText';
import { listSearchTerms, normalizeText } from '../../utils/textSearch';
import Caption from '../Caption';
import EmptyState from '../feedback/EmptyState';
import Overline from '../Overline';
import List from '../screen/List';
import SquadFilters from './SquadFilters';
import SquadRow from './SquadRow';
import SquadSortButton from './SquadSortButton';

const NO_FILTER = { name: 'all', searchText: null };

function filterRows(rows, { name, searchText }) {
  const terms = listSearchTerms(searchText ?? '');
  return rows
    .filter(SQUAD_FILTERS[name])
    .filter(({ displayName }) => terms.every((term) => normalizeText(displayName).includes(term)));
}

/** Inserts a { key, heading } item before each group of `rows`, which are sorted by attention. */
function insertHeadings(rows) {
  if (!rows.some((row) => row.needsAttention)) return rows;
  return rows.flatMap((row, index) => {
    if (row.needsAttention === rows[index - 1]?.needsAttention) return [row];
    const heading = row.needsAttention ? 'Needs attention' : 'Everyone else';
    return [{ key: heading, heading }, row];
  });
}

function getItemType(item) {
  return item.heading ? 'heading' : 'athlete';
}

function renderItem(item) {
  if (!item.heading) return <SquadRow row={item} />;
  return (
    <Overline role="heading" style={styles.heading}>
      {item.heading}
    </Overline>
  );
}

/** The dashboard's Today. `rows` are results of buildSquadRow, and `children` scroll above them. */
function SquadTable({ rows, children }) {
  const [sort, setSort] = usePreference('squadSort');
  const [filter, setFilter] = useState(NO_FILTER);
  const visibleRows = sortSquadRows(filterRows(rows, filter), sort);

  const header = (
    <>
      {children}
      <SquadFilters rows={rows} filter={filter} onChange={setFilter} />
      <View style={[layout.spacedRow, styles.columns]}>
        <SquadSortButton sort={sort} onChange={setSort} />
        <Caption aria-hidden style={styles.loadHeading}>
          7-day load
        </Caption>
      </View>
    </>
  );

  return (
    <List
      items={sort.column === 'attention' ? insertHeadings(visibleRows) : visibleRows}
      header={header}
      footer={visibleRows.length > 0 && <Caption>{ROLLING_WINDOW_TEXT}</Caption>}
      renderItem={renderItem}
      getItemType={getItemType}
      emptyState={
        <EmptyState
          icon="search"
          title="No matches"
          message="No athlete fits this filter."
          actionLabel="Show all"
          onAction={() => setFilter(NO_FILTER)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  columns: { marginVertical: -SPACING.sm, marginLeft: -SPACING.sm, paddingRight: SPACING.md },
  loadHeading: { marginLeft: 'auto' },
  heading: { paddingTop: SPACING.xs },
});

export default SquadTable;
