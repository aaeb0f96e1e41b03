import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { hasTimetable } from '../../domain/reminders';
import { useReminderSettings } from '../../hooks/reminders/useReminderSettings';
import { useLiveSession } from '../../hooks/session/useLiveSession';
import { useUsualSession } from '../../hooks/session/useUsualSession';
import { useExclusiveAction } from '../../hooks/ui/useExclusiveAction';
import { usePreference } from '../../state/AccountContext';
import { useToday } from '../../state/ClockContext';
import { useSessions } from '../../state/useRecords';
import ActionRow from '../ActionRow';
import Button from '../Button';
import IconButton from '../IconButton';

/** Offers the usual-session reminder once a timetable is known, until the athlete answers. */
function ReminderOffer() {
  const navigation = useNavigation();
  const today = useToday();
  const sessions = useSessions();
  const hasLiveSession = useLiveSession(Boolean);
  const hasUsualSessionCard = Boolean(useUsualSession().slot);
  const [isAnswered, setIsAnswered] = usePreference('isReminderOfferAnswered');
  const { setReminderEnabled } = useReminderSettings();
  const acceptOffer = useExclusiveAction(async () => {
    // That screen explains a denied permission.
    if (!(await setReminderEnabled('usualSession', true))) navigation.navigate('Reminders');
  });
  const isOffered = useMemo(
    () => !isAnswered && !hasLiveSession && !hasUsualSessionCard && hasTimetable(sessions, today),
    [isAnswered, hasLiveSession, hasUsualSessionCard, sessions, today],
  );
  if (!isOffered) return null;

  return (
    <ActionRow title="Want a reminder?" subtitle="If a usual session goes unlogged">
      <Button
        variant="compact"
        label="Turn on"
        accessibleLabel="Turn on the reminder"
        onPress={acceptOffer}
      />
      <IconButton
        icon="close"
        tone="subtle"
        label="No reminder"
        onPress={() => setIsAnswered(true)}
      />
    </ActionRow>
  );
}

export default ReminderOffer;
