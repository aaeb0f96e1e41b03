import { compareValues } from '../../../functions/domain/math';
import { useToday } from '../../state/ClockContext';
import List from '../screen/List';
import CompetitionRow from './CompetitionRow';

/** Upcoming competitions come first, soonest first. The others follow, newest first. */
function sortCompetitions(competitions, today) {
  const newestFirst = [...competitions].sort((first, second) =>
    compareValues(second.date, first.date),
  );
  return [
    ...newestFirst.filter(({ date }) => date > today).reverse(),
    ...newestFirst.filter(({ date }) => date <= today),
  ];
}

function CompetitionList({ competitions, onOpen, ...listProps }) {
  return (
    <List
      items={sortCompetitions(competitions, useToday())}
      renderItem={(competition) => <CompetitionRow competition={competition} onOpen={onOpen} />}
      {...listProps}
    />
  );
}

export default CompetitionList;
