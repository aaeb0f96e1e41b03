import { KIND_LABELS } from '../../../functions/domain/labels';
import Button from '../../components/Button';
import FieldError from '../../components/form/FieldError';
import FormStatus from '../../components/form/FormStatus';
import IconButton from '../../components/IconButton';
import Screen from '../../components/screen/Screen';
import StackHeader from '../../components/screen/StackHeader';
import DictatedNotes from '../../components/session/DictatedNotes';
import KindFields from '../../components/session/KindFields';
import LastNote from '../../components/session/LastNote';
import LiveLoadPreview from '../../components/session/LiveLoadPreview';
import ManualDuration from '../../components/session/ManualDuration';
import RpeField from '../../components/session/RpeField';
import TimerCard from '../../components/session/TimerCard';
import { useLiveSession } from '../../hooks/session/useLiveSession';
import { useLiveSessionForm } from '../../hooks/session/useLiveSessionForm';
import { useHasLargeText } from '../../hooks/ui/useHasLargeText';

/** In large text, the word does not fit beside the title. */
function DiscardButton({ onPress }) {
  return useHasLargeText() ? (
    <IconButton icon="trash-outline" tone="subtle" label="Discard" onPress={onPress} />
  ) : (
    <Button variant="quiet" label="Discard" onPress={onPress} />
  );
}

function LiveSessionForm({ session }) {
  const form = useLiveSessionForm(session);

  const header = (
    <StackHeader
      title={KIND_LABELS[form.values.kind]}
      backIcon="chevron-down"
      action={<DiscardButton onPress={form.confirmDiscard} />}
    />
  );
  const footer = (
    <>
      <FormStatus form={form}>
        <LiveLoadPreview session={session} />
      </FormStatus>
      <Button variant="pill" icon="stop" label="Finish" onPress={form.finishSession} />
    </>
  );

  return (
    <Screen header={header} footer={footer} isDense>
      <TimerCard timer={session.timer} />
      <FieldError message={form.errors.start} />
      <ManualDuration session={session} {...form.bindField('durationMin')} />
      <KindFields form={form} />
      <RpeField {...form.bindField('rpe')} />
      <DictatedNotes {...form.bindField('notes')} />
      <LastNote form={form} sessionId={session.id} />
    </Screen>
  );
}

/** The live Training, Gym or Cardio screen. It is empty while it closes after Finish or Discard. */
function LiveSessionScreen() {
  const session = useLiveSession();
  return session && <LiveSessionForm key={session.id} session={session} />;
}

export default LiveSessionScreen;
