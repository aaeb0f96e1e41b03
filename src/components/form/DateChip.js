import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { findLatestDate, toLocalDate } from '../../../functions/domain/dates';
import { useToday } from '../../state/ClockContext';
import { useServices } from '../../state/ServicesContext';
import { formatDate } from '../../utils/dateText';
import Chip from '../Chip';

/** Opens the date picker. `value` is a date or null. */
function DateChip({ label, placeholder, value, allowsFuture, isSelected, onChange }) {
  const { DatePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? formatDate(value) : placeholder;
  // A date saved in another time zone can be after today.
  const latestDate = findLatestDate([today, value]);

  function handlePick(pickedDate) {
    setIsOpen(false);
    onChange(toLocalDate(pickedDate));
  }

  return (
    <>
      <Chip
        icon="calendar-outline"
        label={text}
        accessibleLabel={text ? `${label}: ${text}` : label}
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode="date"
          label={label}
          value={parseISO(`${value ?? today}T12:00`)}
          maximumDate={allowsFuture ? undefined : parseISO(`${latestDate}T23:59`)}
          onPick={handlePick}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export default DateChip;
