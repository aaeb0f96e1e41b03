import CreateAccountScreen from '../screens/account/CreateAccountScreen';
import OpenLinkScreen from '../screens/account/OpenLinkScreen';
import PasteLinkScreen from '../screens/account/PasteLinkScreen';
import RequestLinkScreen from '../screens/account/RequestLinkScreen';
import ResetPasswordScreen from '../screens/account/ResetPasswordScreen';
import SignInScreen from '../screens/account/SignInScreen';
import StackNavigator from './StackNavigator';

const SCREENS = {
  SignIn: SignInScreen,
  CreateAccount: CreateAccountScreen,
  RequestLink: RequestLinkScreen,
  PasteLink: PasteLinkScreen,
  OpenLink: OpenLinkScreen,
  ResetPassword: ResetPasswordScreen,
};

function SignedOutStack({ signInUrl }) {
  return (
    <StackNavigator
      screens={SCREENS}
      pushedRoute={signInUrl && { name: 'OpenLink', params: { url: signInUrl } }}
    />
  );
}

export default SignedOutStack;
