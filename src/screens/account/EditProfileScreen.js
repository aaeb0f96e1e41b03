import { parseDisplayName } from '../../../functions/domain/parsing';
import { combineResults } from '../../../functions/domain/validation';
import EmailCard from '../../components/account/EmailCard';
import NameField from '../../components/account/NameField';
import FormFooter from '../../components/form/FormFooter';
import Screen from '../../components/screen/Screen';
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
      <EmailCard />
    </Screen>
  );
}

export default EditProfileScreen;
