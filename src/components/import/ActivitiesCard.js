import { useState } from 'react';
import { formatInteger } from '../../../functions/domain/formatting';
import { describeActivity, describeTypicalRpe } from '../../utils/importText';
import Button from '../Button';
import ChoiceCard from './ChoiceCard';
import ChoiceRow from './ChoiceRow';
import MissingRpeRow from './MissingRpeRow';

const INITIAL_ROW_COUNT = 6;
const PAGE_SIZE = 25;

function ActivitiesCard({ preview: { activities, unratedActivities }, onOpen, onOpenRpe }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (activities.length === 0) return null;
  const hiddenCount = activities.length - visibleCount;

  return (
    <ChoiceCard title="Activities">
      {activities.slice(0, visibleCount).map((activity) => (
        <ChoiceRow
          key={activity.id}
          label={`${activity.name} · ${formatInteger(activity.rowCount)}`}
          value={describeActivity(activity)}
          detail={describeTypicalRpe(activity)}
          onPress={() => onOpen(activity)}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={`More activities (${formatInteger(hiddenCount)})`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {unratedActivities.length > 0 && (
        <MissingRpeRow activities={unratedActivities} onPress={onOpenRpe} />
      )}
    </ChoiceCard>
  );
}

export default ActivitiesCard;
