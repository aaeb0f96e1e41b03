import { formatInteger } from '../../../functions/domain/formatting';
import { computeLoad } from '../../../functions/domain/load';
import { useUnits } from '../../state/useRecords';
import { formatDistance } from '../../utils/distanceText';
import { describeRow } from '../../utils/importText';
import { getSessionTitle } from '../../utils/sessionText';
import ListRow from '../ListRow';
import Overline from '../Overline';
import KindIcon from '../session/KindIcon';
import Text from '../Text';

/** The first of `rows` whose activity is known, as it will be logged. */
function SampleSession({ rows }) {
  const units = useUnits();
  const row = rows.find(({ choices }) => choices);
  if (!row) return null;
  const { choices, distanceKm, notes } = row;
  const distance = distanceKm && formatDistance({ ...choices, distanceKm }, units);

  return (
    <ListRow
      accessible
      leading={<KindIcon kind={choices.kind} />}
      title={[getSessionTitle(choices), distance].filter(Boolean).join(' · ')}
      badge={<Overline>Example</Overline>}
      subtitle={describeRow(row)}
      trailing={row.rpe && <Text variant="figure">{formatInteger(computeLoad(row))}</Text>}
    >
      {notes !== '' && (
        <Text variant="caption" numberOfLines={3}>
          {notes}
        </Text>
      )}
    </ListRow>
  );
}

export default SampleSession;
