import { memo, useDeferredValue } from 'react';
import { GYM_FOCUSES } from '../../../functions/domain/constants';
import { FOCUS_LABELS } from '../../../functions/domain/labels';
import { useFocusStatuses } from '../../state/useFocusStatuses';
import TileField from '../form/TileField';
import FocusIcon from './FocusIcon';

const FocusTiles = memo(function FocusTiles({ statuses, ...fieldProps }) {
  const options = GYM_FOCUSES.map((focus) => ({
    value: focus,
    label: FOCUS_LABELS[focus],
    description: statuses[focus],
    leading: <FocusIcon focus={focus} />,
  }));
  return <TileField label="Focus" isMultiple options={options} {...fieldProps} />;
});

function FocusField(props) {
  // Saving the form changes the statuses. Deferred, that render does not delay the next screen.
  return <FocusTiles statuses={useDeferredValue(useFocusStatuses())} {...props} />;
}

export default FocusField;
