import { View } from 'react-native';
import { DeleteAccountButton, SignOutButton } from '../../components/account/AccountActions';
import NameField from '../../components/account/NameField';
import SportsField from '../../components/account/SportsField';
import TeamCodeField from '../../components/account/TeamCodeField';
import StartingBeltField from '../../components/belt/StartingBeltField';
import FormFooter from '../../components/form/FormFooter';
import TileField from '../../components/form/TileField';
import Icon from '../../components/Icon';
import Screen from '../../components/screen/Screen';
import TabHeader from '../../components/screen/TabHeader';
import { useRoleSetupForm } from '../../hooks/form/useRoleSetupForm';
import { layout } from '../../theme/layout';

const ROLE_OPTIONS = [
  {
    value: 'athlete',
    label: 'Athlete',
    description: 'I log my training',
    leading: <Icon name="fitness" />,
  },
  {
    value: 'coach',
    label: 'Coach',
    description: 'I run a squad',
    leading: <Icon name="clipboard" />,
  },
];

function RoleSetupScreen({ onRolesChosen }) {
  const form = useRoleSetupForm(onRolesChosen);
  return (
    <Screen
      header={<TabHeader title="Welcome to Matside" />}
      footer={<FormFooter form={form} label="Continue" />}
    >
      {form.needsName && <NameField {...form.bindField('displayName')} />}
      <TileField
        label="Your role"
        hint="Pick one or both. You can add the other later."
        isMultiple
        options={ROLE_OPTIONS}
        {...form.bindField('roles')}
      />
      {form.values.roles.includes('athlete') && (
        <>
          <SportsField {...form.bindField('sports')} />
          <StartingBeltField {...form.bindField('startingBelt')} />
          <TeamCodeField label="Team code (optional)" {...form.bindField('code')} />
        </>
      )}
      <View style={layout.spacedRow}>
        <SignOutButton variant="quiet" />
        <DeleteAccountButton variant="quiet" />
      </View>
    </Screen>
  );
}

export default RoleSetupScreen;
