import { useEffect, useEffectEvent, useState } from 'react';
import { validateEmailForm } from '../../../functions/domain/validation';
import EmailField from '../../components/account/EmailField';
import Button from '../../components/Button';
import EmptyState from '../../components/feedback/EmptyState';
import FormFooter from '../../components/form/FormFooter';
import Screen from '../../components/screen/Screen';
import Text from '../../components/Text';
import { isUnusableLinkError, readLinkRecipient } from '../../services/signInLinks';
import { useAccountManager } from '../../state/AccountContext';
import { useForm } from '../../hooks/form/useForm';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { describeError } from '../../utils/errorMessages';

const TITLE = 'Finish signing in';

/** Completes an email-link sign-in. It asks for the address if another device requested the link. */
function OpenLinkScreen({ navigation, route }) {
  const { url } = route.params;
  const { device, signInWithLink } = useAccountManager();
  const [linkEmail] = useState(() => device.getValue().linkEmail);
  const recipient = readLinkRecipient(url);
  const isRequestedHere = linkEmail !== null && (recipient === null || recipient === linkEmail);
  const [linkErrorMessage, setLinkErrorMessage] = useState(null);
  useAnnouncement(linkErrorMessage);

  async function signIn({ email }) {
    try {
      await signInWithLink({ email, url });
    } catch (error) {
      if (!isUnusableLinkError(error)) throw error;
      setLinkErrorMessage(describeError(error));
    }
  }

  const form = useForm({
    initialValues: { email: isRequestedHere ? linkEmail : '' },
    validate: validateEmailForm,
    onSubmit: signIn,
  });
  const requestNewLink = () => navigation.replace('RequestLink', { email: form.values.email });

  const submitForm = useEffectEvent(() => form.submit());
  useEffect(() => {
    if (isRequestedHere) submitForm();
  }, [isRequestedHere, url]);

  if (linkErrorMessage) {
    return (
      <Screen title={TITLE} footer={<Button label="Get a new link" onPress={requestNewLink} />}>
        <EmptyState
          icon="alert-circle-outline"
          title="You’re not signed in"
          message={linkErrorMessage}
        />
      </Screen>
    );
  }
  const isAutomaticSignIn = isRequestedHere && !form.submitError && !('email' in form.changes);
  if (isAutomaticSignIn) {
    return (
      <Screen title={TITLE}>
        <EmptyState isBusy title="Signing you in" message={linkEmail} />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} footer={<FormFooter form={form} label="Continue" />}>
      {recipient && <Text>{`This link is for ${recipient}.`}</Text>}
      <EmailField
        hint="Enter your own address, to confirm that the link is yours."
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.bindField('email')}
      />
      <Button variant="link" label="Get a new link" onPress={requestNewLink} />
    </Screen>
  );
}

export default OpenLinkScreen;
