import { useState } from 'react';
import { requireSports } from '../../../functions/domain/sports';
import { useSaveSettings } from '../../hooks/form/useSaveSettings';
import { useSports } from '../../state/useRecords';
import SportsField from './SportsField';

/** Saves each change. An empty choice is only shown, so that the last sport can be swapped. */
function SportsPicker() {
  const sports = useSports();
  const saveSettings = useSaveSettings();
  const [error, setError] = useState(null);

  function chooseSports(chosenSports) {
    const result = requireSports(chosenSports);
    setError(result.error);
    if (!result.error) saveSettings({ sports: result.value });
  }

  return <SportsField value={error ? [] : sports} error={error} onChange={chooseSports} />;
}

export default SportsPicker;
