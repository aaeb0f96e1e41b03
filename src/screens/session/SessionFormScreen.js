import { KIND_LABELS } from '../../../functions/domain/labels';
import FormFooter from '../../components/form/FormFooter';
import Screen from '../../components/screen/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import DictatedNotes from '../../components/session/DictatedNotes';
import DurationField from '../../components/session/DurationField';
import KindFields from '../../components/session/KindFields';
import LoadPreview from '../../components/session/LoadPreview';
import RpeField from '../../components/session/RpeField';
import StartField from '../../components/session/StartField';
import { useEditedSessionForm, usePastSessionForm } from '../../hooks/session/useSessionForm';
import { toOptions } from '../../utils/options';

const KIND_OPTIONS = toOptions(KIND_LABELS);

function SessionForm({ title, form }) {
  function rateSession(rpe) {
    form.setField('rpe', rpe);
    form.setField('isRpeEstimated', false);
  }

  const footer = (
    <FormFooter form={form}>
      <LoadPreview values={form.values} />
    </FormFooter>
  );

  return (
    <Screen title={title} footer={footer}>
      <SegmentedControl label="Kind" options={KIND_OPTIONS} {...form.bindField('kind')} />
      <StartField {...form.bindField('start')} onDateChange={form.setDate} />
      <DurationField suggestions={form.durations} {...form.bindField('durationMin')} />
      <RpeField
        {...form.bindField('rpe')}
        isEstimated={form.values.isRpeEstimated}
        onChange={rateSession}
      />
      <KindFields form={form} hasExactTime />
      <DictatedNotes {...form.bindField('notes')} />
    </Screen>
  );
}

function EditedSessionForm({ recordId }) {
  return <SessionForm title="Edit session" form={useEditedSessionForm(recordId)} />;
}

function PastSessionForm({ template, date }) {
  return <SessionForm title="Log a session" form={usePastSessionForm({ template, date })} />;
}

/** Edits the session `recordId`, or logs a past one from an optional `template` or `date`. */
function SessionFormScreen({ route }) {
  const { recordId, template, date } = route.params ?? {};
  if (recordId) return <EditedSessionForm recordId={recordId} />;
  return <PastSessionForm template={template} date={date} />;
}

export default SessionFormScreen;
