import { compareValues } from '../../../functions/domain/math';
import List from '../screen/List';
import CompetitionRow from './CompetitionRow';

function CompetitionList({ competitions, onOpen, ...listProps }) {
  return (
    <List
      items={[...competitions].sort((first, second) => compareValues(second.date, first.date))}
      renderItem={(competition) => <CompetitionRow competition={competition} onOpen={onOpen} />}
      {...listProps}
    />
  );
}

export default CompetitionList;
