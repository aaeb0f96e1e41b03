import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  getDurationText,
  getElapsedMs,
  isTimerPaused,
  isTooLong,
  isTooShort,
  pauseTimer,
} from '../../domain/timer';
import { validateSession } from '../../../functions/domain/records/session';
import { useFeedback } from '../../state/FeedbackContext';
import { useForm } from '../form/useForm';
import { useLiveSessionActions } from './useLiveSession';
import { useRecordActions } from '../form/useRecordActions';

function validateLiveSession(values, timer) {
  const now = Date.now();
  const durationMin = getDurationText(getElapsedMs(timer, now), values.durationMin);
  return validateSession({ ...values, start: timer.start, durationMin }, now);
}

/** The form of the live `session`. Every change is written to disk. */
export function useLiveSessionForm(session) {
  const navigation = useNavigation();
  const { confirmAction, showDialog } = useFeedback();
  const { saveRecord } = useRecordActions('sessions');
  const live = useLiveSessionActions();
  const [isShortSessionKept, setIsShortSessionKept] = useState(false);
  // Finish can pause the timer and await a dialog before validating, leaving `session.timer` stale.
  const getCurrentTimer = () => (live.getSession() ?? session).timer;

  const form = useForm({
    initialValues: session.values,
    onFieldChange: live.setField,
    validate: (values) => validateLiveSession(values, getCurrentTimer()),
    async onSubmit(fields) {
      if (!(await saveRecord({ ...fields, id: session.id }))) return;
      navigation.replace('SessionSaved', { sessionId: session.id });
      live.clearSession();
    },
  });

  function discardSession() {
    navigation.goBack();
    live.clearSession();
  }

  async function confirmDiscard() {
    const isConfirmed = await confirmAction({
      title: 'Discard this session?',
      message: 'Its time and notes will not be saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep going',
    });
    if (isConfirmed) discardSession();
  }

  async function finishSession() {
    if (!live.getSession()) return;
    const finishedAt = Date.now();
    const stopTimer = () => live.updateTimer((timer) => pauseTimer(timer, finishedAt));

    if (isTooShort(getElapsedMs(getCurrentTimer(), finishedAt)) && !isShortSessionKept) {
      stopTimer();
      const choice = await showDialog({
        title: 'Under a minute',
        message: 'Keep it as a 1-minute session, or discard it?',
        actions: [
          { label: 'Discard', value: 'discard', variant: 'danger' },
          { label: 'Keep', value: 'keep', variant: 'primary' },
        ],
      });
      if (choice === 'discard') discardSession();
      if (choice !== 'keep') return;
      setIsShortSessionKept(true);
    }
    await form.submit();
    // Has an effect only if the session was not saved.
    stopTimer();
  }

  const needsTypedDuration = isTimerPaused(session.timer) && isTooLong(getElapsedMs(session.timer));
  return { ...form, needsTypedDuration, finishSession, confirmDiscard };
}
