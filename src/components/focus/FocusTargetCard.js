import { LIMITS } from '../../../functions/domain/constants';
import { formatCount } from '../../../functions/domain/formatting';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useFocusStatuses } from '../../state/useFocusStatuses';
import { useUser } from '../../state/useRecords';
import { useSaveSettings } from '../../hooks/form/useSaveSettings';
import { layout } from '../../theme/layout';
import Caption from '../Caption';
import Card from '../Card';
import Stepper from '../form/Stepper';
import Text from '../Text';

function FocusTargetCard({ focus }) {
  const saveSettings = useSaveSettings();
  const status = useFocusStatuses()[focus];
  const target = useUser().focusTargets[focus] ?? 0;
  const targetText = target === 0 ? 'No target' : formatCount(target, 'session');
  useAnnouncement(targetText);

  function saveTarget(nextTarget) {
    saveSettings({ focusTargets: { [focus]: nextTarget === 0 ? null : nextTarget } });
  }

  return (
    <Card title="Weekly target">
      <Stepper
        name="weekly target"
        value={target}
        min={0}
        max={LIMITS.focusTarget.max}
        onChange={saveTarget}
      >
        <Text variant="figure" isCentered style={layout.fill}>
          {targetText}
        </Text>
      </Stepper>
      {target > 0 && <Caption isCentered>{status}</Caption>}
    </Card>
  );
}

export default FocusTargetCard;
