import { toOptions } from '../../utils/options';
import SegmentedControl from '../SegmentedControl';

const RANGE_OPTIONS = toOptions({ week: 'Week', sixMonths: '6 months', year: 'Year', all: 'All' });

function RangeControl({ value, onChange }) {
  return (
    <SegmentedControl label="Period" options={RANGE_OPTIONS} value={value} onChange={onChange} />
  );
}

export default RangeControl;
