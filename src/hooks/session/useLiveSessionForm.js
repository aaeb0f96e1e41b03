import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { getFinishedValues, isUnderOneMinute } from '../../domain/timer';
import { validateSession } from '../../../functions/domain/records/session';
import { useFeedback } from '../../state/FeedbackContext';
import { useForm } from '../form/useForm';
import { useLiveSessionActions } from './useLiveSession';
import { useRecordActions } from '../form/useRecordActions';

/** The form of the live `session`. Every change is written to disk. */
export function useLiveSessionForm(session) {
  const navigation = useNavigation();
  const { confirmAction, showDialog } = useFeedback();
  const { saveRecord } = useRecordActions('sessions');
  const live = useLiveSessionActions();
  const [isShortSessionKept, setIsShortSessionKept] = useState(false);
  // The timer runs on while Finish awaits a dialog, so the instant of the tap is kept until it ends.
  const finishedAtRef = useRef(null);

  const form = useForm({
    initialValues: session.values,
    onFieldChange: live.setField,
    validate(values) {
      // Finish can record a clock reading first, which leaves `session.timer` stale.
      const { timer } = live.getSession() ?? session;
      const now = finishedAtRef.current ?? Date.now();
      return validateSession(getFinishedValues({ timer, values }, now), now);
    },
    async onSubmit(fields) {
      const { timer } = live.getSession();
      if (!(await saveRecord({ ...fields, id: session.id }))) return;
      navigation.replace('SessionSaved', { sessionId: session.id, timer });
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

  /** Resolves to true if the athlete keeps the session. */
  async function confirmShortSession() {
    const choice = await showDialog({
      title: 'Under a minute',
      message: 'Keep it as a 1-minute session, or discard it?',
      actions: [
        { label: 'Discard', value: 'discard', variant: 'danger' },
        { label: 'Keep', value: 'keep', variant: 'primary' },
      ],
    });
    if (choice === 'discard') discardSession();
    setIsShortSessionKept(choice === 'keep');
    return choice === 'keep';
  }

  async function finishSession() {
    if (!live.getSession() || finishedAtRef.current !== null) return;
    live.recordClockSetBack();
    finishedAtRef.current = Date.now();
    const needsConfirmation =
      !isShortSessionKept && isUnderOneMinute(live.getSession(), finishedAtRef.current);
    if (!needsConfirmation || (await confirmShortSession())) await form.submit();
    finishedAtRef.current = null;
  }

  return { ...form, finishSession, confirmDiscard };
}
