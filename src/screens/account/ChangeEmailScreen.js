import { useState } from 'react';
import { validateEmailForm } from '../../../functions/domain/validation';
import EmailField from '../../components/account/EmailField';
import ReauthenticationForm from '../../components/account/ReauthenticationForm';
import Button from '../../components/Button';
import EmptyState from '../../components/feedback/EmptyState';
import FormFooter from '../../components/form/FormFooter';
import Screen from '../../components/screen/Screen';
import { useForm } from '../../hooks/form/useForm';
import { useAccount } from '../../state/AccountContext';
import { useServices } from '../../state/ServicesContext';

const TITLE = 'Change email';

function validateNewEmail(values, currentEmail) {
  const result = validateEmailForm(values);
  return result.value?.email === currentEmail
    ? { errors: { email: 'This is already your address.' } }
    : result;
}

function ChangeEmailScreen({ navigation }) {
  const { auth } = useServices();
  const account = useAccount();
  // { email, isSent } once the form has been submitted. An unsent request awaits a new sign-in.
  const [request, setRequest] = useState(null);

  async function requestChange({ email }) {
    try {
      await auth.requestEmailChange(email);
      setRequest({ email, isSent: true });
    } catch (error) {
      if (error.code !== 'auth/requires-recent-login') throw error;
      setRequest({ email, isSent: false });
    }
  }

  const form = useForm({
    initialValues: { email: account.email },
    validate: (values) => validateNewEmail(values, account.email),
    onSubmit: requestChange,
  });

  if (request?.isSent) {
    return (
      <Screen title={TITLE} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <EmptyState
          icon="mail-outline"
          title="Check your email"
          message={`Unless ${request.email} already has an account, a link is on its way. Open it, then sign in with that address. Your log stays as it is.`}
        />
      </Screen>
    );
  }
  if (request) {
    return (
      <ReauthenticationForm
        purpose="To change your email"
        submitLabel="Continue"
        onConfirmed={() => requestChange(request)}
        onCancel={() => setRequest(null)}
      />
    );
  }
  return (
    <Screen title={TITLE} footer={<FormFooter form={form} label="Send link" />}>
      <EmailField
        label="New email"
        hint="Your address changes when you open the link that we send to the new one."
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submit}
        {...form.bindField('email')}
      />
    </Screen>
  );
}

export default ChangeEmailScreen;
