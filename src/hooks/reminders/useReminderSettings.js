import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAccount, usePreference } from '../../state/AccountContext';
import { useServices } from '../../state/ServicesContext';

/**
 * `setReminderEnabled(type, isEnabled)` asks for the permission when needed, and resolves to false
 * if it is denied. The reminder is then enabled but `isBlocked`, until the phone's settings allow it.
 */
export function useReminderSettings() {
  const { notifications } = useServices();
  const { preferences } = useAccount();
  const [enabledTypes] = usePreference('enabledReminderTypes');
  const [hasPermission, setHasPermission] = useState(true);

  useEffect(() => {
    const refreshPermission = () => notifications.hasPermission().then(setHasPermission);
    refreshPermission();
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [notifications, enabledTypes]);

  async function setReminderEnabled(type, isEnabled) {
    const isDenied = isEnabled && !(await notifications.requestPermission());
    const otherTypes = preferences
      .getValue()
      .enabledReminderTypes.filter((other) => other !== type);
    preferences.updateValue({
      enabledReminderTypes: isEnabled ? [...otherTypes, type] : otherTypes,
      ...(type === 'usualSession' && { isReminderOfferAnswered: true }),
    });
    return !isDenied;
  }

  return { enabledTypes, isBlocked: enabledTypes.length > 0 && !hasPermission, setReminderEnabled };
}
