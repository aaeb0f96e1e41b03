import { useState } from 'react';
import { toOptions } from '../../utils/options';
import Button from '../Button';
import Caption from '../Caption';
import ChipGroup from '../ChipGroup';
import Sheet from '../Sheet';

const COLUMN_LABELS = {
  attention: 'Attention',
  flag: 'Check-in',
  load: '7-day load',
  ratio: 'Against usual',
  injury: 'Injury',
  lastSession: 'Last session',
  belt: 'Training belt',
  name: 'Athlete',
};

/** `sort` is the { column, isReversed } that sortSquadRows takes. */
function SquadSortButton({ sort, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const columnLabel = COLUMN_LABELS[sort.column];

  function selectColumn(column) {
    setIsOpen(false);
    onChange({ column, isReversed: column === sort.column && !sort.isReversed });
  }

  return (
    <>
      <Button
        variant="link"
        icon={sort.isReversed ? 'arrow-up' : 'arrow-down'}
        label={`Sort: ${columnLabel}`}
        accessibleLabel={`Sort: ${columnLabel}${sort.isReversed ? ', reversed' : ''}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Sort the squad" onClose={() => setIsOpen(false)}>
          <ChipGroup
            label="Sort by"
            options={toOptions(COLUMN_LABELS)}
            value={sort.column}
            onChange={selectColumn}
          />
          <Caption>Pick the same one again to reverse the order.</Caption>
        </Sheet>
      )}
    </>
  );
}

export default SquadSortButton;
