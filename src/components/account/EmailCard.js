import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useEmailStatusRefresh } from '../../hooks/account/useEmailStatusRefresh';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import { useAccount } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';
import { useServices } from '../../state/ServicesContext';
import { useUser } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import Button from '../Button';
import Caption from '../Caption';
import Card from '../Card';
import StatusLabel from '../StatusLabel';
import Text from '../Text';

function EmailCard() {
  const navigation = useNavigation();
  const { auth } = useServices();
  const { showToast } = useFeedback();
  const { email } = useAccount();
  // Undefined until an account of release 1.0.0 has been online.
  const { isEmailVerified } = useUser();
  useEmailStatusRefresh();

  const [resendEmail, isResending] = useAsyncAction(async () => {
    await auth.sendVerificationEmail();
    showToast({ message: `Verification email sent to ${email}`, tone: 'good' });
  });

  return (
    <Card title="Email">
      <Text variant="bodyStrong">{email}</Text>
      {isEmailVerified === true && (
        <StatusLabel icon="checkmark-circle" tone="good">
          Verified
        </StatusLabel>
      )}
      {isEmailVerified === false && (
        <StatusLabel icon="alert-circle" tone="caution">
          Not verified
        </StatusLabel>
      )}
      <Caption>You sign in with it. No one else sees it.</Caption>
      <View style={layout.wrappingRow}>
        {isEmailVerified === false && (
          <Button
            variant="compact"
            label="Resend verification"
            isBusy={isResending}
            onPress={resendEmail}
          />
        )}
        <Button
          variant="compact"
          label="Change email"
          onPress={() => navigation.navigate('ChangeEmail')}
        />
      </View>
    </Card>
  );
}

export default EmailCard;
