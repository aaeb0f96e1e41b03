import { LIMITS } from '../../../functions/domain/constants';
import { parseDisplayName, parseEmail, parseNewPassword } from '../../../functions/domain/parsing';
import { combineResults } from '../../../functions/domain/validation';
import EmailField from '../../components/account/EmailField';
import NameField from '../../components/account/NameField';
import PasswordField from '../../components/account/PasswordField';
import FormFooter from '../../components/form/FormFooter';
import Screen from '../../components/screen/Screen';
import { useAccountManager } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';
import { useServices } from '../../state/ServicesContext';
import { useForm } from '../../hooks/form/useForm';

function validateDetails({ displayName, email, password }) {
  return combineResults({
    displayName: parseDisplayName(displayName),
    email: parseEmail(email),
    password: parseNewPassword(password),
  });
}

function CreateAccountScreen({ route }) {
  const { auth } = useServices();
  const { device } = useAccountManager();
  const { showToast } = useFeedback();

  async function createAccount({ displayName, email, password }) {
    await auth.signUp({ email, password });
    device.updateValue({ signUpDetails: { email, displayName } });
    await auth.sendVerificationEmail().catch(() =>
      showToast({
        message: 'Your account is ready, but the verification email couldn’t be sent.',
        tone: 'bad',
      }),
    );
  }

  const form = useForm({
    initialValues: { displayName: '', email: route.params.email, password: '' },
    validate: validateDetails,
    onSubmit: createAccount,
  });

  return (
    <Screen title="Create an account" footer={<FormFooter form={form} label="Create account" />}>
      <NameField {...form.bindField('displayName')} />
      <EmailField hint="We’ll send you an email to verify it." {...form.bindField('email')} />
      <PasswordField
        hint={`At least ${LIMITS.password.min} characters.`}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
        {...form.bindField('password')}
      />
    </Screen>
  );
}

export default CreateAccountScreen;
