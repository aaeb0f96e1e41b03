import { BELTS } from '../../../functions/domain/belts';
import { BELT_LABELS } from '../../../functions/domain/labels';
import TileField from '../form/TileField';
import BeltIcon from './BeltIcon';

const OPTIONS = BELTS.map((belt) => ({
  value: belt,
  label: BELT_LABELS[belt],
  leading: <BeltIcon belt={belt} />,
}));

function StartingBeltField(props) {
  return (
    <TileField
      label="Starting training belt"
      hint="Pick the belt you wear as your log starts. From there your training belt grows with what you log, and is separate from your grade."
      options={OPTIONS}
      {...props}
    />
  );
}

export default StartingBeltField;
