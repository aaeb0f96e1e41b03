import { useRef } from 'react';
import { View } from 'react-native';
import { parseEmail } from '../../../functions/domain/parsing';
import { combineResults } from '../../../functions/domain/validation';
import EmailField from '../../components/account/EmailField';
import PasswordField from '../../components/account/PasswordField';
import RetainedEntries from '../../components/account/RetainedEntries';
import Wordmark from '../../components/account/Wordmark';
import Button from '../../components/Button';
import FormFooter from '../../components/form/FormFooter';
import Screen from '../../components/screen/Screen';
import { useServices } from '../../state/ServicesContext';
import { useForm } from '../../hooks/form/useForm';
import { layout } from '../../theme/layout';

function validateCredentials({ email, password }) {
  return combineResults({
    email: parseEmail(email),
    password: password === '' ? { error: 'Enter your password.' } : { value: password },
  });
}

function SignInScreen({ navigation }) {
  const { auth } = useServices();
  const passwordRef = useRef(null);
  const form = useForm({
    initialValues: { email: '', password: '' },
    validate: validateCredentials,
    onSubmit: auth.signIn,
  });
  const openScreen = (screenName) => navigation.navigate(screenName, { email: form.values.email });

  return (
    <Screen>
      <Wordmark />
      <RetainedEntries />
      <EmailField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
        {...form.bindField('email')}
      />
      <PasswordField
        ref={passwordRef}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.bindField('password')}
      />
      <FormFooter form={form} label="Sign in" />
      <View style={layout.spacedRow}>
        <Button variant="link" label="Email me a link" onPress={() => openScreen('RequestLink')} />
        <Button
          variant="link"
          label="Forgot password?"
          onPress={() => openScreen('ResetPassword')}
        />
      </View>
      <Button
        variant="outline"
        label="Create an account"
        onPress={() => openScreen('CreateAccount')}
      />
    </Screen>
  );
}

export default SignInScreen;
