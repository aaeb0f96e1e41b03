import { useNavigation } from '@react-navigation/native';
import ChipGroup from '../../components/ChipGroup';
import SquadTable from '../../components/coach/SquadTable';
import TeamCodeCard from '../../components/coach/TeamCodeCard';
import EmptyState from '../../components/feedback/EmptyState';
import LoadingState from '../../components/feedback/LoadingState';
import HomeBar from '../../components/home/HomeBar';
import IconButton from '../../components/IconButton';
import Screen from '../../components/screen/Screen';
import SyncNotice from '../../components/sync/SyncNotice';
import { usePreference } from '../../state/AccountContext';
import { useSquadQuery } from '../../hooks/coach/useSquad';

/** The coach dashboard. */
function SquadScreen() {
  const navigation = useNavigation();
  const [selectedTeamId, setSelectedTeamId] = usePreference('selectedTeamId');
  const { data, error, retry } = useSquadQuery(selectedTeamId);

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
          <LoadingState error={error} onRetry={retry} />
        )}
      </Screen>
    );
  }

  const { teams, team, members } = data;
  const header = (
    <HomeBar title={team.name}>
      <IconButton
        icon="people-outline"
        tone="subtle"
        label="Manage team"
        onPress={() => navigation.navigate('Team', { teamId: team.id })}
      />
    </HomeBar>
  );
  const controls = (
    <>
      <SyncNotice offlineMessage="Offline. These figures may be out of date." />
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
      <SquadTable members={members}>{controls}</SquadTable>
    </Screen>
  );
}

export default SquadScreen;
