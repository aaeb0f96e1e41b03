import { useState } from 'react';
import { isResultDue } from '../../../functions/domain/competitions';
import { LEVEL_LABELS } from '../../../functions/domain/labels';
import {
  toCompetitionValues,
  validateCompetition,
} from '../../../functions/domain/records/competition';
import Caption from '../../components/Caption';
import DeleteButton from '../../components/DeleteButton';
import ChoiceField from '../../components/form/ChoiceField';
import DateField from '../../components/form/DateField';
import FormFooter from '../../components/form/FormFooter';
import NotesInput from '../../components/form/NotesInput';
import TextField from '../../components/form/TextField';
import ResultFields from '../../components/records/ResultFields';
import WeightClassField from '../../components/records/WeightClassField';
import Screen from '../../components/screen/Screen';
import { useRecordForm } from '../../hooks/form/useRecordForm';
import { useToday } from '../../state/ClockContext';
import { useRecord, useRecords } from '../../state/useRecords';

const NEW_COMPETITION = { name: '', level: null, wins: '', losses: '', placing: null, notes: '' };

/** `competitions` are newest first. */
function findLastWeightClass(competitions) {
  return competitions.find(({ weightClass }) => weightClass !== '')?.weightClass ?? '';
}

/** Edits the competition `recordId`, or adds one on `date`, by default today. */
function CompetitionFormScreen({ route }) {
  const today = useToday();
  const { recordId, date: initialDate = today } = route.params ?? {};
  const competitions = useRecords('competitions');
  const savedCompetition = useRecord('competitions', recordId);
  // Fixed at opening, so that the fields do not move when the save changes the record.
  const [isAddingResult] = useState(
    Boolean(savedCompetition) && isResultDue(savedCompetition, today),
  );
  const form = useRecordForm({
    collection: 'competitions',
    recordId,
    toValues: (competition) =>
      competition
        ? toCompetitionValues(competition)
        : { ...NEW_COMPETITION, date: initialDate, weightClass: findLastWeightClass(competitions) },
    validate: (values) => validateCompetition(values, today, savedCompetition),
  });
  const { date, placing, wins, losses } = form.values;
  // A result that was entered before the date moved ahead stays visible, so that it can be cleared.
  const hasResultFields = date <= today || Boolean(placing || wins || losses);
  const editTitle = isAddingResult ? 'Add result' : 'Edit competition';

  return (
    <Screen
      title={recordId ? editTitle : 'Add competition'}
      headerAction={recordId && <DeleteButton onPress={form.deleteRecord} />}
      footer={<FormFooter form={form} />}
    >
      {isAddingResult && (
        <>
          <ResultFields form={form} isOptional />
          <Caption>Didn’t compete? Change the date, or delete the competition.</Caption>
        </>
      )}
      <TextField label="Event name" autoCapitalize="words" {...form.bindField('name')} />
      <DateField label="Date" allowsFuture {...form.bindField('date')} />
      {!hasResultFields && (
        <Caption>Home counts down to it, and then asks for your result.</Caption>
      )}
      <ChoiceField label="Level" labels={LEVEL_LABELS} {...form.bindField('level')} />
      {hasResultFields && !isAddingResult && (
        <ResultFields form={form} isOptional={date >= today} />
      )}
      <WeightClassField {...form.bindField('weightClass')} />
      <NotesInput
        placeholder={
          hasResultFields ? 'Notes: what worked, what to drill' : 'Notes: your plan, what to drill'
        }
        {...form.bindField('notes')}
      />
    </Screen>
  );
}

export default CompetitionFormScreen;
