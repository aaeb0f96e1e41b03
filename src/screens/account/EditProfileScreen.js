import { parseDisplayName } from '../../../functions/domain/parsing';
import { combineResults } from '../../../functions/domain/validation';
import NameField from '../../components/account/NameField';
import Field from '../../components/form/Field';
import FormFooter from '../../components/form/FormFooter';
import Screen from '../../components/screen/Screen';
import Text from '../../components/Text';
import { useAccount } from '../../state/AccountContext';
import { useUser } from '../../state/useRecords';
import { useScreenForm } from '../../hooks/form/useScreenForm';

function EditProfileScreen() {
  const { records } = useAccount();
  const user = useUser();
  const form = useScreenForm({
    initialValues: { displayName: user.displayName },
    validate: ({ displayName }) => combineResults({ displayName: parseDisplayName(displayName) }),
    onSubmit: records.saveSettings,
  });

  return (
    <Screen title="Profile" footer={<FormFooter form={form} />}>
      <NameField onSubmitEditing={form.submit} {...form.bindField('displayName')} />
      <Field label="Email" hint="You sign in with it. No one else sees it.">
        <Text>{user.email}</Text>
      </Field>
    </Screen>
  );
}

export default EditProfileScreen;
