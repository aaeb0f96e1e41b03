import { useBeltStanding } from '../../state/useBeltStanding';
import { describeBeltEffect } from '../../utils/importText';
import BeltIcon from '../belt/BeltIcon';
import ListRow from '../ListRow';

/** What `minutes` more of training do to the training belt. */
function BeltEffect({ minutes }) {
  const { belt, ...text } = describeBeltEffect(useBeltStanding(), minutes);
  return <ListRow accessible leading={<BeltIcon belt={belt} width={32} />} {...text} />;
}

export default BeltEffect;
