import { useShallow } from 'zustand/react/shallow';
import { computeBeltStanding } from '../../../functions/domain/belts';
import { formatCount } from '../../../functions/domain/formatting';
import StartingBeltField from '../../components/belt/StartingBeltField';
import FormFooter from '../../components/form/FormFooter';
import Screen from '../../components/screen/Screen';
import Text from '../../components/Text';
import { selectBeltTotals } from '../../state/beltTotals';
import { useServices } from '../../state/ServicesContext';
import { useProfile, useRecordState } from '../../state/useRecords';
import { useScreenForm } from '../../hooks/form/useScreenForm';

/** Corrects an athlete's starting belt. For a coach without that role, it adds the role. */
function StartingBeltScreen() {
  const { api } = useServices();
  const profile = useProfile();
  const totals = useRecordState(useShallow(selectBeltTotals));
  const form = useScreenForm({
    initialValues: { startingBelt: profile?.startingBelt ?? 'white' },
    validate: (values) => ({ value: values }),
    onSubmit: (values) =>
      profile ? api.setStartingBelt(values) : api.addRole({ role: 'athlete', ...values }),
  });
  const { belt, points } = computeBeltStanding({ ...form.values, ...totals });

  return (
    <Screen
      title={profile ? 'Training belt' : 'Become an athlete'}
      footer={<FormFooter form={form} />}
    >
      <StartingBeltField {...form.bindField('startingBelt')} />
      {profile && (
        <Text tone="subtle">{`You keep every point you’ve earned. Your training belt will be ${belt}, with ${formatCount(points, 'point')}.`}</Text>
      )}
    </Screen>
  );
}

export default StartingBeltScreen;
