import EmailRequestForm from '../../components/account/EmailRequestForm';
import { useServices } from '../../state/ServicesContext';

function ResetPasswordScreen({ route }) {
  return (
    <EmailRequestForm
      title="Reset password"
      hint="You get a link for choosing a new password."
      initialEmail={route.params.email}
      sendEmail={useServices().auth.sendPasswordReset}
      describeSent={(email) => `If ${email} has an account, a reset link is on its way.`}
    />
  );
}

export default ResetPasswordScreen;
