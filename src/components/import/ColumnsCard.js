import { useState } from 'react';
import { describeColumn } from '../../utils/importText';
import Button from '../Button';
import ChoiceCard from './ChoiceCard';
import ChoiceRow from './ChoiceRow';

const MAIN_ROLES = ['date', 'duration', 'rpe', 'activity'];

/** The header that each column reads. Only those of MAIN_ROLES show at first. */
function ColumnsCard({ preview: { columns, headers }, onOpen }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (columns.length === 0) return null;
  const visibleColumns = columns.filter(({ role }) => isExpanded || MAIN_ROLES.includes(role));

  return (
    <ChoiceCard title="Columns">
      {visibleColumns.map((column) => (
        <ChoiceRow
          key={column.id}
          label={column.label}
          value={describeColumn(column, headers)}
          onPress={() => onOpen(column)}
        />
      ))}
      {visibleColumns.length < columns.length && (
        <Button variant="link" label="More columns" onPress={() => setIsExpanded(true)} />
      )}
    </ChoiceCard>
  );
}

export default ColumnsCard;
