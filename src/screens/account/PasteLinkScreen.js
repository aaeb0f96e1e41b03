import { combineResults } from '../../../functions/domain/validation';
import LinkField from '../../components/account/LinkField';
import FormFooter from '../../components/form/FormFooter';
import Screen from '../../components/screen/Screen';
import { useForm } from '../../hooks/form/useForm';
import { parseSignInUrl } from '../../services/signInLinks';

function PasteLinkScreen({ navigation }) {
  const form = useForm({
    initialValues: { link: '' },
    validate: ({ link }) => combineResults({ link: parseSignInUrl(link) }),
    onSubmit: ({ link }) => navigation.navigate('OpenLink', { url: link }),
  });

  return (
    <Screen title="Paste a link" footer={<FormFooter form={form} label="Use this link" />}>
      <LinkField returnKeyType="go" onSubmitEditing={form.submit} {...form.bindField('link')} />
    </Screen>
  );
}

export default PasteLinkScreen;
