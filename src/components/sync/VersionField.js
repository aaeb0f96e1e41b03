import { CHOICE_LABELS } from '../../utils/conflictText';
import TileField from '../form/TileField';

/** Offers the versions of one value. `textsByChoice` is { local, remote, both? }. */
function VersionField({ textsByChoice, ...props }) {
  const options = Object.entries(textsByChoice).map(([choice, text]) => ({
    value: choice,
    caption: CHOICE_LABELS[choice],
    label: text,
  }));
  return <TileField options={options} {...props} />;
}

export default VersionField;
