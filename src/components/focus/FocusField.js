import { GYM_FOCUSES } from '../../../functions/domain/constants';
import { FOCUS_LABELS } from '../../../functions/domain/labels';
import { useFocusStatuses } from '../../state/useFocusStatuses';
import TileField from '../form/TileField';
import FocusIcon from './FocusIcon';

function FocusField(props) {
  const statuses = useFocusStatuses();
  const options = GYM_FOCUSES.map((focus) => ({
    value: focus,
    label: FOCUS_LABELS[focus],
    description: statuses[focus],
    leading: <FocusIcon focus={focus} />,
  }));
  return <TileField label="Focus" isMultiple options={options} {...props} />;
}

export default FocusField;
