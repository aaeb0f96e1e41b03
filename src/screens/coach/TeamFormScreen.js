import { useState } from 'react';
import { parseTeamName } from '../../../functions/domain/parsing';
import { combineResults } from '../../../functions/domain/validation';
import FormFooter from '../../components/form/FormFooter';
import TextField from '../../components/form/TextField';
import Screen from '../../components/screen/Screen';
import { useAccount } from '../../state/AccountContext';
import { useServices } from '../../state/ServicesContext';
import { useRoles } from '../../state/useRecords';
import { useScreenForm } from '../../hooks/form/useScreenForm';

/** Creates a team, or renames the one in the route. */
function TeamFormScreen({ navigation, route }) {
  const { teamId, name: currentName = '' } = route.params ?? {};
  const { api } = useServices();
  const { preferences, records } = useAccount();
  const [requestId] = useState(records.createId);
  const { isCoach } = useRoles();

  async function createTeam({ name }) {
    if (!isCoach) await api.addRole({ role: 'coach', startingBelt: null });
    const team = await api.createTeam({ name, requestId });
    preferences.updateValue({ selectedTeamId: team.teamId, homeMode: 'coaching' });
  }

  const form = useScreenForm({
    initialValues: { name: currentName },
    validate: ({ name }) => combineResults({ name: parseTeamName(name) }),
    onSubmit: teamId ? ({ name }) => api.renameTeam({ teamId, name }) : createTeam,
    onDone: teamId ? navigation.goBack : navigation.popToTop,
  });

  return (
    <Screen
      title={teamId ? 'Rename team' : 'Create a team'}
      footer={<FormFooter form={form} label={teamId ? 'Save' : 'Create team'} />}
    >
      <TextField
        label="Team name"
        hint={teamId ? undefined : 'You’ll get a code that your athletes join with.'}
        placeholder="Your club or squad"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={form.submit}
        {...form.bindField('name')}
      />
    </Screen>
  );
}

export default TeamFormScreen;
