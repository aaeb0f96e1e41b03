import { useState } from 'react';
import { findLatestDate } from '../../../functions/domain/dates';
import { hasBodySide } from '../../../functions/domain/injuries';
import {
  AVAILABILITY_LABELS,
  BODY_PART_LABELS,
  BODY_SIDE_LABELS,
  INJURY_STATUS_LABELS,
  SEVERITY_LABELS,
} from '../../../functions/domain/labels';
import { validateInjury } from '../../../functions/domain/records/injury';
import DeleteButton from '../../components/DeleteButton';
import ChoiceField from '../../components/form/ChoiceField';
import DateField from '../../components/form/DateField';
import FormFooter from '../../components/form/FormFooter';
import NotesInput from '../../components/form/NotesInput';
import Screen from '../../components/screen/Screen';
import { useToday } from '../../state/ClockContext';
import { useRecord } from '../../state/useRecords';
import { useRecordForm } from '../../hooks/form/useRecordForm';

const NEW_INJURY = {
  bodyPart: null,
  side: null,
  severity: null,
  status: 'active',
  availability: null,
  expectedReturn: null,
  notes: '',
};

function InjuryFormScreen({ route }) {
  const recordId = route.params?.recordId;
  const today = useToday();
  const [openedDate] = useState(today);
  const savedInjury = useRecord('injuries', recordId);
  const form = useRecordForm({
    collection: 'injuries',
    recordId,
    toValues: (injury) => ({
      ...NEW_INJURY,
      onsetDate: openedDate,
      ...injury,
      healedDate: injury?.healedDate ?? findLatestDate([openedDate, injury?.onsetDate]),
    }),
    validate: (values) => validateInjury(values, today, savedInjury),
  });
  const { bodyPart, status } = form.values;

  return (
    <Screen
      title={recordId ? 'Edit injury' : 'Add injury'}
      headerAction={recordId && <DeleteButton onPress={form.deleteRecord} />}
      footer={<FormFooter form={form} />}
    >
      <ChoiceField label="Body part" labels={BODY_PART_LABELS} {...form.bindField('bodyPart')} />
      {bodyPart && hasBodySide(bodyPart) && (
        <ChoiceField
          label="Side"
          labels={BODY_SIDE_LABELS}
          isOptional
          {...form.bindField('side')}
        />
      )}
      <ChoiceField label="Severity" labels={SEVERITY_LABELS} {...form.bindField('severity')} />
      <ChoiceField label="Status" labels={INJURY_STATUS_LABELS} {...form.bindField('status')} />
      {status !== 'healed' && (
        <ChoiceField
          label="How you can train"
          labels={AVAILABILITY_LABELS}
          isOptional
          {...form.bindField('availability')}
        />
      )}
      <DateField label="Onset date" {...form.bindField('onsetDate')} />
      <DateField
        label="Expected return"
        isOptional
        allowsFuture
        {...form.bindField('expectedReturn')}
      />
      {status === 'healed' && <DateField label="Healed date" {...form.bindField('healedDate')} />}
      <NotesInput placeholder="Notes: how it happened, what helps" {...form.bindField('notes')} />
    </Screen>
  );
}

export default InjuryFormScreen;
