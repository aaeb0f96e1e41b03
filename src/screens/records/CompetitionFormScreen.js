import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { LEVEL_LABELS, PLACING_LABELS } from '../../../functions/domain/labels';
import {
  toCompetitionValues,
  validateCompetition,
} from '../../../functions/domain/records/competition';
import ChipGroup from '../../components/ChipGroup';
import DeleteButton from '../../components/DeleteButton';
import ChoiceField from '../../components/form/ChoiceField';
import DateField from '../../components/form/DateField';
import FormFooter from '../../components/form/FormFooter';
import NotesInput from '../../components/form/NotesInput';
import TextField from '../../components/form/TextField';
import Screen from '../../components/screen/Screen';
import { useToday } from '../../state/ClockContext';
import { useRecord } from '../../state/useRecords';
import { useRecordForm } from '../../hooks/form/useRecordForm';
import { layout } from '../../theme/layout';

const WEIGHT_CLASS_OPTIONS = [
  '−48',
  '−52',
  '−57',
  '−60',
  '−63',
  '−66',
  '−70',
  '−73',
  '−78',
  '+78',
  '−81',
  '−90',
  '−100',
  '+100',
].map((limit) => ({ value: `${limit} kg`, label: `${limit} kg` }));
const NEW_COMPETITION = {
  name: '',
  level: null,
  weightClass: '',
  wins: '',
  losses: '',
  placing: null,
  notes: '',
};
const BOUT_INPUT_PROPS = {
  placeholder: 'Optional',
  inputMode: 'numeric',
  returnKeyType: 'done',
  style: layout.fill,
};

function CompetitionFormScreen({ route }) {
  const recordId = route.params?.recordId;
  const today = useToday();
  const [openedDate] = useState(today);
  const savedCompetition = useRecord('competitions', recordId);
  const form = useRecordForm({
    collection: 'competitions',
    recordId,
    toValues: (competition) =>
      competition ? toCompetitionValues(competition) : { ...NEW_COMPETITION, date: openedDate },
    validate: (values) => validateCompetition(values, today, savedCompetition),
  });

  return (
    <Screen
      title={recordId ? 'Edit competition' : 'Add competition'}
      headerAction={recordId && <DeleteButton onPress={form.deleteRecord} />}
      footer={<FormFooter form={form} />}
    >
      <TextField label="Event name" autoCapitalize="words" {...form.bindField('name')} />
      <DateField label="Date" {...form.bindField('date')} />
      <ChoiceField label="Level" labels={LEVEL_LABELS} {...form.bindField('level')} />
      <TextField
        label="Weight class"
        placeholder="Type it, or pick below"
        {...form.bindField('weightClass')}
      >
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <ChipGroup
            label="Common weight classes"
            options={WEIGHT_CLASS_OPTIONS}
            {...form.bindField('weightClass')}
          />
        </ScrollView>
      </TextField>
      <View style={layout.wrappingRow}>
        <TextField label="Bouts won" {...BOUT_INPUT_PROPS} {...form.bindField('wins')} />
        <TextField label="Bouts lost" {...BOUT_INPUT_PROPS} {...form.bindField('losses')} />
      </View>
      <ChoiceField label="Placing" labels={PLACING_LABELS} {...form.bindField('placing')} />
      <NotesInput placeholder="Notes: what worked, what to drill" {...form.bindField('notes')} />
    </Screen>
  );
}

export default CompetitionFormScreen;
