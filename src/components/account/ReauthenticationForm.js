import { View } from 'react-native';
import { hasVerifiedEmail } from '../../domain/signInReview';
import { useReauthenticationForm } from '../../hooks/account/useReauthenticationForm';
import { useAccount } from '../../state/AccountContext';
import { useRecordState } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import Button from '../Button';
import Caption from '../Caption';
import FormStatus from '../form/FormStatus';
import Screen from '../screen/Screen';
import TabHeader from '../screen/TabHeader';
import Text from '../Text';
import LinkField from './LinkField';
import PasswordField from './PasswordField';

/** Renews the sign-in by password or by link, then awaits `onConfirmed`. `purpose` starts a sentence. */
function ReauthenticationForm({ purpose, submitLabel, submitVariant, onConfirmed, onCancel }) {
  const { email } = useAccount();
  const isVerified = useRecordState(({ user }) => Boolean(user) && hasVerifiedEmail(user, email));
  const form = useReauthenticationForm(onConfirmed);
  const { usesLink } = form.values;

  const header = (
    <TabHeader title="Confirm it’s you">
      <Button variant="quiet" label="Cancel" onPress={onCancel} />
    </TabHeader>
  );
  const footer = (
    <>
      <FormStatus form={form} />
      <Button
        variant={submitVariant}
        label={submitLabel}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  if (usesLink) {
    return (
      <Screen header={header} footer={footer}>
        <Text>{`We sent a link to ${email}. Open it on this phone, or paste it here.`}</Text>
        <LinkField {...form.bindField('link')} />
        {!isVerified && (
          <Caption>Unless your address is verified, using a link removes your password.</Caption>
        )}
        <View style={layout.wrappingRow}>
          <Button
            variant="link"
            label="Use my password"
            onPress={() => form.setField('usesLink', false)}
          />
          <Button
            variant="link"
            label="Get a new link"
            isBusy={form.isSendingLink}
            onPress={form.sendLink}
          />
        </View>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={footer}>
      <Text>{`${purpose}, sign in again as ${email}.`}</Text>
      <PasswordField autoComplete="current-password" {...form.bindField('password')} />
      <View style={layout.wrappingRow}>
        <Button
          variant="link"
          label="Email me a link"
          isBusy={form.isSendingLink}
          onPress={form.sendLink}
        />
      </View>
    </Screen>
  );
}

export default ReauthenticationForm;
