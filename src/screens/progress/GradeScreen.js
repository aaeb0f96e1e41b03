import { parseGrade } from '../../../functions/domain/parsing';
import { getSportLabel } from '../../../functions/domain/sports';
import { combineResults } from '../../../functions/domain/validation';
import ChipGroup from '../../components/ChipGroup';
import Field from '../../components/form/Field';
import FormFooter from '../../components/form/FormFooter';
import TextField from '../../components/form/TextField';
import Screen from '../../components/screen/Screen';
import { useScreenForm } from '../../hooks/form/useScreenForm';
import { useAccount } from '../../state/AccountContext';
import { useUser } from '../../state/useRecords';
import { listGradeSuggestions } from '../../utils/gradeSuggestions';

function GradeScreen() {
  const { records } = useAccount();
  const user = useUser();
  const form = useScreenForm({
    initialValues: { grade: user.grade },
    validate: ({ grade }) => combineResults({ grade: parseGrade(grade) }),
    onSubmit: records.saveSettings,
  });
  const gradeField = form.bindField('grade');

  return (
    <Screen title="Your grade" footer={<FormFooter form={form} />}>
      <TextField
        label="Grade"
        hint="Type what your club awarded, or pick one. It shows on your share card and to your coach. Leave it empty for none."
        onSubmitEditing={form.submit}
        {...gradeField}
      />
      {user.sports.map((sport) => (
        <Field key={sport} label={getSportLabel(sport)}>
          <ChipGroup
            label={`${getSportLabel(sport)} grades`}
            options={listGradeSuggestions(sport).map((grade) => ({ value: grade, label: grade }))}
            value={gradeField.value}
            onChange={gradeField.onChange}
          />
        </Field>
      ))}
    </Screen>
  );
}

export default GradeScreen;
