import CreateAccountScreen from '../screens/CreateAccountScreen';
import OpenLinkScreen from '../screens/OpenLinkScreen';
import RequestLinkScreen from '../screens/RequestLinkScreen';
import ResetPasswordScreen from '../screens/ResetPasswordScreen';
import SignInScreen from '../screens/SignInScreen';
import StackNavigator from './StackNavigator';

const SCREENS = {
  SignIn: SignInScreen,
  CreateAccount: CreateAccountScreen,
  RequestLink: RequestLinkScreen,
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
