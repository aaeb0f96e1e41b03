import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../state/ServicesContext';
import { useServerAction } from '../../hooks/ui/useServerAction';
import ActionRow from '../ActionRow';
import Button from '../Button';
import Icon from '../Icon';
import ListRow from '../ListRow';

function MembershipRow({ profile }) {
  const navigation = useNavigation();
  const confirmation = {
    title: 'Leave this team?',
    message: `${profile.coachName} stops seeing your log at once. Their notes stay on your sessions, unless they delete their account.`,
    confirmLabel: 'Leave team',
  };
  const [leaveTeam, isLeaving] = useServerAction(confirmation, useServices().api.leaveTeam);

  if (!profile.teamId) {
    return (
      <ListRow
        icon="people-outline"
        title="Join a team"
        subtitle="With a code from your coach"
        onPress={() => navigation.navigate('JoinTeam')}
      />
    );
  }
  return (
    <ActionRow
      leading={<Icon name="people-outline" />}
      title={profile.teamName}
      subtitle={`Coached by ${profile.coachName}`}
    >
      <Button variant="link" label="Leave team" isBusy={isLeaving} onPress={leaveTeam} />
    </ActionRow>
  );
}

export default MembershipRow;
