import { useEffect, useEffectEvent, useState } from 'react';
import { validateEmailForm } from '../../../functions/domain/validation';
import EmailField from '../../components/account/EmailField';
import Button from '../../components/Button';
import FormFooter from '../../components/form/FormFooter';
import Screen from '../../components/screen/Screen';
import Text from '../../components/Text';
import { readLinkRecipient } from '../../services/signInLinks';
import { useAccountManager } from '../../state/AccountContext';
import { useForm } from '../../hooks/form/useForm';

/** Completes an email-link sign-in. It asks for the address if another device requested the link. */
function OpenLinkScreen({ navigation, route }) {
  const { url } = route.params;
  const { device, signInWithLink } = useAccountManager();
  const [linkEmail] = useState(() => device.getValue().linkEmail);
  const recipient = readLinkRecipient(url);
  const isRequestedHere = linkEmail !== null && (recipient === null || recipient === linkEmail);
  const form = useForm({
    initialValues: { email: isRequestedHere ? linkEmail : '' },
    validate: validateEmailForm,
    onSubmit: ({ email }) => signInWithLink({ email, url }),
  });

  const submitForm = useEffectEvent(() => form.submit());
  useEffect(() => {
    if (isRequestedHere) submitForm();
  }, [isRequestedHere, url]);

  return (
    <Screen title="Finish signing in" footer={<FormFooter form={form} label="Continue" />}>
      {recipient && <Text>{`This link is for ${recipient}.`}</Text>}
      <EmailField
        hint="Enter your own address, to confirm that the link is yours."
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.bindField('email')}
      />
      <Button
        variant="link"
        label="Get a new link"
        onPress={() => navigation.replace('RequestLink', { email: form.values.email })}
      />
    </Screen>
  );
}

export default OpenLinkScreen;
