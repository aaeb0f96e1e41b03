import StackNavigator from './StackNavigator';

const SCREENS = {
  SignIn: () => require('../screens/account/SignInScreen').default,
  CreateAccount: () => require('../screens/account/CreateAccountScreen').default,
  RequestLink: () => require('../screens/account/RequestLinkScreen').default,
  PasteLink: () => require('../screens/account/PasteLinkScreen').default,
  OpenLink: () => require('../screens/account/OpenLinkScreen').default,
  ResetPassword: () => require('../screens/account/ResetPasswordScreen').default,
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
