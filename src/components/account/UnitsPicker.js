import { useSaveSettings } from '../../hooks/form/useSaveSettings';
import { useUnits } from '../../state/useRecords';
import ChoiceField from '../form/ChoiceField';

const UNIT_SYSTEM_LABELS = { metric: 'Kilometres and kilos', imperial: 'Miles and pounds' };

function UnitsPicker() {
  const saveSettings = useSaveSettings();
  return (
    <ChoiceField
      label="Units"
      labels={UNIT_SYSTEM_LABELS}
      value={useUnits()}
      onChange={(units) => saveSettings({ units })}
    />
  );
}

export default UnitsPicker;
