import EmailRequestForm from '../../components/account/EmailRequestForm';
import Button from '../../components/Button';
import { useAccountManager } from '../../state/AccountContext';
import { useServices } from '../../state/ServicesContext';

function RequestLinkScreen({ navigation, route }) {
  const { auth } = useServices();
  const { device } = useAccountManager();

  async function sendSignInLink(email) {
    await auth.sendSignInLink(email);
    await device.updateValue({ linkEmail: email });
  }

  return (
    <EmailRequestForm
      title="Sign in by email"
      hint="You get a one-time link, with no password to remember."
      initialEmail={route.params.email}
      sendEmail={sendSignInLink}
      describeSent={(email) =>
        `We sent a sign-in link to ${email}. Open it on this phone, or paste it here.`
      }
    >
      <Button
        variant="link"
        label="Paste a link"
        onPress={() => navigation.navigate('PasteLink')}
      />
    </EmailRequestForm>
  );
}

export default RequestLinkScreen;
