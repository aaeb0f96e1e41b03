import { useState } from 'react';
import { KIND_LABELS } from '../../../functions/domain/labels';
import { toSessionValues, validateSession } from '../../../functions/domain/records/session';
import FormFooter from '../../components/form/FormFooter';
import Screen from '../../components/screen/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import DictatedNotes from '../../components/session/DictatedNotes';
import DurationField from '../../components/session/DurationField';
import KindFields from '../../components/session/KindFields';
import LoadPreview from '../../components/session/LoadPreview';
import RpeField from '../../components/session/RpeField';
import StartField from '../../components/session/StartField';
import { useAccount } from '../../state/AccountContext';
import { useRecordForm } from '../../hooks/form/useRecordForm';
import { toOptions } from '../../utils/options';
import { createPastSessionValues, fillDefaultStart } from '../../utils/sessionValues';

const KIND_OPTIONS = toOptions(KIND_LABELS);

/** Edits the session `recordId`, or logs a past one from an optional `template` or `date`. */
function SessionFormScreen({ navigation, route }) {
  const { recordId, template = {}, date } = route.params ?? {};
  const { records } = useAccount();
  const [newSessionValues] = useState(() => createPastSessionValues(template, records.getState()));
  const [openedAt] = useState(Date.now);
  const fillStart = (values) => fillDefaultStart(values, { now: openedAt, date });
  const form = useRecordForm({
    collection: 'sessions',
    recordId,
    toValues: (session) => (session ? toSessionValues(session) : newSessionValues),
    validate: (values) => validateSession(fillStart(values), Date.now()),
    onSaved: recordId
      ? undefined
      : (sessionId) => navigation.replace('SessionSaved', { sessionId }),
  });

  const footer = (
    <FormFooter form={form}>
      <LoadPreview values={form.values} />
    </FormFooter>
  );

  return (
    <Screen title={recordId ? 'Edit session' : 'Log a session'} footer={footer}>
      <SegmentedControl label="Kind" options={KIND_OPTIONS} {...form.bindField('kind')} />
      <StartField {...form.bindField('start')} value={fillStart(form.values).start} />
      <DurationField kind={form.values.kind} {...form.bindField('durationMin')} />
      <RpeField {...form.bindField('rpe')} />
      <KindFields form={form} />
      <DictatedNotes {...form.bindField('notes')} />
    </Screen>
  );
}

export default SessionFormScreen;
