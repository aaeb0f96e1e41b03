import { formatInjurySite } from '../../../functions/domain/formatting';
import { findOverdueInjury, getInjuryPromptKey } from '../../domain/homePrompts';
import { useAccount } from '../../state/AccountContext';
import { useToday } from '../../state/ClockContext';
import { useFeedback } from '../../state/FeedbackContext';
import { useAnsweredPrompts } from '../../state/useAnsweredPrompts';
import { useRecords } from '../../state/useRecords';
import { formatNearDate } from '../../utils/dateText';
import ActionRow from '../ActionRow';
import Button from '../Button';
import Icon from '../Icon';

/** Asks once whether an injury has healed, after its expected return. */
function InjuryPrompt({ changeLayout }) {
  const { records } = useAccount();
  const { showToast } = useFeedback();
  const today = useToday();
  const [answeredKeys, markAnswered] = useAnsweredPrompts();
  const injury = findOverdueInjury(useRecords('injuries'), today, answeredKeys);
  if (!injury) return null;

  const name = injury.bodyPart === 'other' ? 'Injury' : formatInjurySite(injury);
  const closePrompt = () => markAnswered(getInjuryPromptKey(injury));

  async function markHealed() {
    await records.saveRecord('injuries', { id: injury.id, status: 'healed', healedDate: today });
    closePrompt();
    showToast({ message: `${name} marked healed today`, tone: 'good' });
  }

  return (
    <ActionRow
      leading={<Icon name="bandage-outline" />}
      title={`${name} healed?`}
      subtitle={`Was due back ${formatNearDate(injury.expectedReturn, today, 'd MMM')}`}
    >
      <Button
        variant="compact"
        label="Yes"
        accessibleLabel="Yes, it has healed"
        onPress={() => changeLayout(markHealed)}
      />
      <Button
        variant="quiet"
        label="Not yet"
        accessibleLabel="Not yet healed"
        onPress={() => changeLayout(closePrompt)}
      />
    </ActionRow>
  );
}

export default InjuryPrompt;
