import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { shiftDate, toLocalDate } from '../../functions/domain/dates';
import { useAccount } from '../state/AccountContext';
import { useServices } from '../state/ServicesContext';

/** Opens the screen that a tapped reminder asks for. */
export function useReminderTaps() {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const { live, preferences } = useAccount();

  // `navigate` would hand the date to an open form of another record.
  function openForm(name, date) {
    const topRoute = navigation.getState().routes.at(-1);
    if (topRoute.name !== name || topRoute.params?.date !== date) navigation.push(name, { date });
  }

  const openReminder = useEffectEvent(({ type, date }) => {
    const today = toLocalDate(Date.now());

    if (type === 'checkIn') {
      openForm('CheckIn', today);
    } else if (live.getValue().session) {
      navigation.navigate('LiveSession', undefined, { pop: true });
    } else if (type === 'usualSession' && date < shiftDate(today, -1)) {
      // Home's card no longer offers a slot of that date.
      openForm('SessionForm', date);
    } else {
      preferences.updateValue({ homeMode: 'training' });
      navigation.popTo('Main', { screen: 'Home' });
    }
  });

  useEffect(() => notifications.subscribeToTaps((data) => openReminder(data)), [notifications]);
}
