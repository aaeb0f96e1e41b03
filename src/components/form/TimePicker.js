import { useServices } from '../../state/ServicesContext';

/** The date picker in time mode, with times as minutes after midnight. */
function TimePicker({ label = 'Start time', minuteOfDay, onPick, onDismiss }) {
  const { DatePicker } = useServices();

  function handlePick(pickedDate) {
    onDismiss();
    onPick(pickedDate.getHours() * 60 + pickedDate.getMinutes());
  }

  // A fixed date with no clock change, so that every clock time exists.
  const value = new Date(2024, 0, 10, 0, minuteOfDay);
  return (
    <DatePicker mode="time" label={label} value={value} onPick={handlePick} onDismiss={onDismiss} />
  );
}

export default TimePicker;
