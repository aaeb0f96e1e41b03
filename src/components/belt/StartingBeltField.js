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
      hint="Pick the belt you hold at the start of your log. Your training belt grows from there with what you log. It is not your club’s grade."
      options={OPTIONS}
      {...props}
    />
  );
}

export default StartingBeltField;
