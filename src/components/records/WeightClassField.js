import { View } from 'react-native';
import { useSports } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import Caption from '../Caption';
import TextField from '../form/TextField';
import ScrollingChipGroup from '../ScrollingChipGroup';

const JUDO_DIVISIONS = [
  { label: 'Women’s classes', limits: ['−48', '−52', '−57', '−63', '−70', '−78', '+78'] },
  { label: 'Men’s classes', limits: ['−60', '−66', '−73', '−81', '−90', '−100', '+100'] },
];

function DivisionRow({ label, limits, value, onChange }) {
  const options = limits.map((limit) => ({ value: `${limit} kg`, label: `${limit} kg` }));
  return (
    <View style={layout.tightStack}>
      <Caption>{label}</Caption>
      <ScrollingChipGroup label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}

/** Free text. An athlete who does judo can also pick one of its senior classes. */
function WeightClassField({ value, error, onChange }) {
  const doesJudo = useSports().includes('judo');
  return (
    <TextField
      label="Weight class"
      placeholder={doesJudo ? 'Type it, or pick below' : 'Like −70 kg or 155 lb'}
      value={value}
      error={error}
      onChange={onChange}
    >
      {doesJudo &&
        JUDO_DIVISIONS.map((division) => (
          <DivisionRow key={division.label} {...division} value={value} onChange={onChange} />
        ))}
    </TextField>
  );
}

export default WeightClassField;
