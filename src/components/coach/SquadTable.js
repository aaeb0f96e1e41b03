import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildSquadRow, sortSquadRows } from '../../domain/squad';
import { useNow } from '../../state/ClockContext';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import Caption from '../Caption';
import List from '../screen/List';
import StatTiles from '../StatTiles';
import SquadRow from './SquadRow';
import SquadSortButton from './SquadSortButton';

/** `children` scroll above the table. */
function SquadTable({ members, children }) {
  const navigation = useNavigation();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const [sort, setSort] = useState({ column: 'flag', isReversed: false });
  const rows = useMemo(
    () =>
      sortSquadRows(
        members.map((profile) => buildSquadRow(profile, now)),
        sort,
      ),
    [members, now, sort],
  );

  const header = (
    <>
      {children}
      <StatTiles
        stats={[
          { label: rows.length === 1 ? 'Athlete' : 'Athletes', value: rows.length },
          { label: 'To watch', value: rows.filter((row) => row.flag === 'watch').length },
          { label: 'Injured', value: rows.filter((row) => row.activeInjuryCount > 0).length },
        ]}
      />
      <View style={[layout.spacedRow, styles.columns]}>
        <SquadSortButton sort={sort} onChange={setSort} />
        <View aria-hidden style={[layout.row, styles.columnNames]}>
          {!isNarrow && <Caption>Check-in</Caption>}
          <Caption>7-day load</Caption>
        </View>
      </View>
    </>
  );

  return (
    <List
      items={rows}
      header={header}
      renderItem={(row) => (
        <SquadRow row={row} onPress={() => navigation.navigate('Athlete', { athleteId: row.id })} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  columns: { marginVertical: -SPACING.sm, paddingRight: SPACING.md },
  columnNames: { marginLeft: 'auto' },
});

export default SquadTable;
