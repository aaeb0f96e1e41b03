import { getMonday, shiftWeek } from '../../../functions/domain/dates';
import { formatWeekRange } from '../../utils/dateText';
import PeriodPager from '../PeriodPager';

/** Steps through weeks, up to the week of `today`. `onChange` receives a Monday. */
function WeekPager({ monday, today, hasPrevious, onChange }) {
  return (
    <PeriodPager
      title={formatWeekRange(monday, today)}
      unit="week"
      hasPrevious={hasPrevious}
      hasNext={monday < getMonday(today)}
      onStep={(step) => onChange(shiftWeek(monday, step))}
    />
  );
}

export default WeekPager;
