import { useState } from 'react';
import { formatCount } from '../../../functions/domain/formatting';
import { sumBy } from '../../../functions/domain/math';
import { LEAVE_OUT } from '../../domain/trainingLog/answers';
import { formatLeaveOut } from '../../utils/importText';
import Button from '../Button';
import RpeGrid from '../session/RpeGrid';
import Sheet from '../Sheet';
import SwitchRow from '../SwitchRow';
import Text from '../Text';

function listUnanswered(activities) {
  const unansweredActivities = activities.filter(({ typicalRpe }) => typicalRpe === null);
  return unansweredActivities.length > 0 ? unansweredActivities : activities;
}

/** Asks in turn for the typical RPE of the unanswered `activities`, or of all if none is. */
function TypicalRpeSheet({ activities, onAnswer, onClose }) {
  const [queue, setQueue] = useState(() => listUnanswered(activities));
  const [isForAll, setIsForAll] = useState(false);
  const [activity] = queue;
  const askedActivities = isForAll ? queue : [activity];
  const rowCount = sumBy(askedActivities, ({ missingRpeCount }) => missingRpeCount);

  function submitAnswer(answer) {
    if (askedActivities.length === queue.length) onClose();
    else setQueue(queue.slice(1));
    onAnswer(Object.fromEntries(askedActivities.map(({ rpeId }) => [rpeId, answer])));
  }

  return (
    <Sheet key={activity.id} title={activity.name} onClose={onClose}>
      <Text tone="subtle">
        {`How hard is it, typically? ${formatCount(rowCount, 'session')} with no RPE will get this one, marked “estimated”.`}
      </Text>
      {queue.length > 1 && (
        <SwitchRow
          title={`Same for ${formatCount(queue.length - 1, 'other activity', 'other activities')}`}
          isOn={isForAll}
          onChange={setIsForAll}
        />
      )}
      <RpeGrid labelPrefix="Typical" onSave={submitAnswer} />
      <Button
        variant="link"
        label={formatLeaveOut(rowCount)}
        onPress={() => submitAnswer(LEAVE_OUT)}
      />
    </Sheet>
  );
}

export default TypicalRpeSheet;
