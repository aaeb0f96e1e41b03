import { useMemo, useState } from 'react';
import { buildSquadRow } from '../../domain/squad';
import { useNow } from '../../state/ClockContext';
import { toOptions } from '../../utils/options';
import SegmentedControl from '../SegmentedControl';
import SquadTable from './SquadTable';
import SquadWeek from './SquadWeek';

const VIEW_OPTIONS = toOptions({ today: 'Today', week: 'Week' });

/** Today and Week, both from the members' profiles alone. `children` scroll above them. */
function SquadDashboard({ members, children }) {
  const now = useNow();
  const [viewName, setViewName] = useState('today');
  const rows = useMemo(() => members.map((profile) => buildSquadRow(profile, now)), [members, now]);
  const ActiveView = viewName === 'today' ? SquadTable : SquadWeek;

  return (
    <ActiveView rows={rows}>
      {children}
      <SegmentedControl
        label="View"
        options={VIEW_OPTIONS}
        value={viewName}
        onChange={setViewName}
      />
    </ActiveView>
  );
}

export default SquadDashboard;
