import { useEffect, useEffectEvent, useState } from 'react';
import { validateEmailForm } from '../../../functions/domain/validation';
import EmailField from '../../components/account/EmailField';
import Button from '../../components/Button';
import FormFooter from '../../components/form/FormFooter';
import Screen from '../../components/screen/Screen';
import { useAccountManager } from '../../state/AccountContext';
import { useServices } from '../../state/ServicesContext';
import { useForm } from '../../hooks/form/useForm';

/** Completes an email-link sign-in. It asks for the address if another device requested the link. */
function OpenLinkScreen({ navigation, route }) {
  const { url } = route.params;
  const { auth } = useServices();
  const { device } = useAccountManager();
  const [linkEmail] = useState(() => device.getValue().linkEmail);
  const form = useForm({
    initialValues: { email: linkEmail ?? '' },
    validate: validateEmailForm,
    onSubmit: ({ email }) => auth.signInWithLink({ email, url }),
  });

  const submitForm = useEffectEvent(() => form.submit());
  useEffect(() => {
    if (linkEmail) submitForm();
  }, [linkEmail, url]);

  return (
    <Screen title="Finish signing in">
      <EmailField
        hint="Confirm the address that the link was sent to."
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.bindField('email')}
      />
      <FormFooter form={form} label="Continue" />
      <Button
        variant="link"
        label="Get a new link"
        onPress={() => navigation.replace('RequestLink', { email: form.values.email })}
      />
    </Screen>
  );
}

export default OpenLinkScreen;
