import { View } from 'react-native';
import { SignOutButton } from '../../components/account/AccountActions';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Screen from '../../components/screen/Screen';
import TabHeader from '../../components/screen/TabHeader';
import Text from '../../components/Text';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import { useAccount, useAccountManager } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';
import { useServices } from '../../state/ServicesContext';
import { useProfile, useUser } from '../../state/useRecords';
import { layout } from '../../theme/layout';

function TeamCard({ profile }) {
  return (
    <Card title="This account is in a team">
      <View>
        <Text variant="heading">{profile.teamName}</Text>
        <Text variant="bodyStrong">{`Coached by ${profile.coachName}`}</Text>
      </View>
      <Text tone="subtle">
        This coach sees everything you log. If you didn’t join this team yourself, leave it.
      </Text>
    </Card>
  );
}

function PasswordCard() {
  const { auth } = useServices();
  const { email } = useAccount();
  const { showToast } = useFeedback();
  const [sendResetLink, isSending] = useAsyncAction(async () => {
    await auth.sendPasswordReset(email);
    showToast({ message: `Password link sent to ${email}`, tone: 'good' });
  });

  return (
    <Card title="Password">
      <Text tone="subtle">
        Any old password is gone, unless you had already verified this address. Sign in by link next
        time, or set a new one.
      </Text>
      <View style={layout.wrappingRow}>
        <Button
          variant="compact"
          label="Set a new password"
          isBusy={isSending}
          onPress={sendResetLink}
        />
      </View>
    </Card>
  );
}

function TeamChoice() {
  const { api } = useServices();
  const { finishReview } = useAccountManager();
  const [leaveTeam, isLeaving] = useAsyncAction(async () => {
    await api.leaveTeam();
    await finishReview();
  });

  return (
    <View style={layout.row}>
      {!isLeaving && (
        <Button variant="outline" label="Stay" style={layout.fill} onPress={finishReview} />
      )}
      <Button label="Leave team" isBusy={isLeaving} style={layout.fill} onPress={leaveTeam} />
    </View>
  );
}

/** Shown before an account opens that someone else may have registered with this address. */
function SignInReviewScreen({ signIn }) {
  const { finishReview } = useAccountManager();
  const profile = useProfile();
  const hasTeam = Boolean(profile?.teamId);
  // Unknown before role setup and for an account of release 1.0.0, which a link may have created.
  const isEmailStatusKnown = useUser()?.isEmailVerified !== undefined;
  const verb = isEmailStatusKnown ? 'was' : 'may have been';
  const header = (
    <TabHeader title="Before you start">
      <SignOutButton variant="quiet" />
    </TabHeader>
  );

  return (
    <Screen
      header={header}
      footer={hasTeam ? <TeamChoice /> : <Button label="Continue" onPress={finishReview} />}
    >
      <Text>{`This account ${verb} made before ${signIn.email} was verified.`}</Text>
      {hasTeam && <TeamCard profile={profile} />}
      {signIn.isLink && <PasswordCard />}
    </Screen>
  );
}

export default SignInReviewScreen;
