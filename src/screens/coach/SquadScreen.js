import { useNavigation } from '@react-navigation/native';
import ChipGroup from '../../components/ChipGroup';
import CoachLoadingState from '../../components/coach/CoachLoadingState';
import ConnectionNotice from '../../components/coach/ConnectionNotice';
import SquadDashboard from '../../components/coach/SquadDashboard';
import TeamCodeCard from '../../components/coach/TeamCodeCard';
import EmptyState from '../../components/feedback/EmptyState';
import HomeBar from '../../components/home/HomeBar';
import IconButton from '../../components/IconButton';
import Screen from '../../components/screen/Screen';
import SyncNotice from '../../components/sync/SyncNotice';
import { usePreference } from '../../state/AccountContext';
import { useConnectionStatus } from '../../hooks/coach/useConnection';
import { useSquadQuery } from '../../hooks/coach/useSquad';

/** The coach dashboard. */
function SquadScreen() {
  const navigation = useNavigation();
  const [selectedTeamId, setSelectedTeamId] = usePreference('selectedTeamId');
  const { data, error, retry } = useSquadQuery(selectedTeamId);
  const isConnected = useConnectionStatus() === 'connected';

  if (!data?.team) {
    return (
      <Screen header={<HomeBar title="Your squad" />}>
        {data ? (
          <EmptyState
            icon="people-outline"
            title="No team yet"
            message="Create a team to get a code that your athletes join with."
            actionLabel="Add first team"
            onAction={() => navigation.navigate('TeamForm')}
          />
        ) : (
          <CoachLoadingState error={error} onRetry={retry} />
        )}
      </Screen>
    );
  }

  const { teams, team, members } = data;
  const header = (
    <>
      <HomeBar title={team.name}>
        <IconButton
          icon="people-outline"
          tone="subtle"
          label="Manage team"
          onPress={() => navigation.navigate('Team', { teamId: team.id })}
        />
      </HomeBar>
      <ConnectionNotice />
    </>
  );
  const controls = (
    <>
      {isConnected && <SyncNotice />}
      {teams.length > 1 && (
        <ChipGroup
          label="Team"
          options={teams.map(({ id, name }) => ({ value: id, label: name }))}
          value={team.id}
          onChange={setSelectedTeamId}
        />
      )}
    </>
  );

  if (members.length === 0) {
    return (
      <Screen header={header}>
        {controls}
        <EmptyState
          icon="people-outline"
          title="No athletes yet"
          message="Share the team code. Athletes enter it when they sign up, or in Settings."
        />
        <TeamCodeCard team={team} />
      </Screen>
    );
  }
  return (
    <Screen header={header} hasList>
      <SquadDashboard members={members}>{controls}</SquadDashboard>
    </Screen>
  );
}

export default SquadScreen;
