import { useRef } from 'react';
import { View } from 'react-native';
import { parseEmail, parsePassword } from '../../../functions/domain/parsing';
import { combineResults } from '../../../functions/domain/validation';
import EmailField from '../../components/account/EmailField';
import PasswordField from '../../components/account/PasswordField';
import RetainedEntries from '../../components/account/RetainedEntries';
import Wordmark from '../../components/account/Wordmark';
import Button from '../../components/Button';
import FormFooter from '../../components/form/FormFooter';
import Screen from '../../components/screen/Screen';
import { useAccountManager } from '../../state/AccountContext';
import { useForm } from '../../hooks/form/useForm';
import { layout } from '../../theme/layout';

function validateCredentials({ email, password }) {
  return combineResults({
    email: parseEmail(email),
    password: parsePassword(password),
  });
}

function SignInScreen({ navigation }) {
  const { signInWithPassword } = useAccountManager();
  const passwordRef = useRef(null);
  const form = useForm({
    initialValues: { email: '', password: '' },
    validate: validateCredentials,
    onSubmit: signInWithPassword,
  });
  const openScreen = (screenName) => navigation.navigate(screenName, { email: form.values.email });

  return (
    <Screen footer={<FormFooter form={form} label="Sign in" />}>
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
      <View style={layout.spacedRow}>
        <Button variant="link" label="Email me a link" onPress={() => openScreen('RequestLink')} />
        <Button
          variant="link"
          label="Forgot password?"
          onPress={() => openScreen('ResetPassword')}
        />
      </View>
      <Button
        variant="link"
        label="Create an account"
        onPress={() => openScreen('CreateAccount')}
      />
    </Screen>
  );
}

export default SignInScreen;
