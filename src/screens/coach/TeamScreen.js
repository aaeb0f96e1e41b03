import { StyleSheet } from 'react-native';
import { formatCount } from '../../../functions/domain/formatting';
import Button from '../../components/Button';
import MemberRow from '../../components/coach/MemberRow';
import TeamCodeCard from '../../components/coach/TeamCodeCard';
import EmptyState from '../../components/feedback/EmptyState';
import LoadingState from '../../components/feedback/LoadingState';
import IconButton from '../../components/IconButton';
import Overline from '../../components/Overline';
import List from '../../components/screen/List';
import Screen from '../../components/screen/Screen';
import Text from '../../components/Text';
import { compareDisplayNames } from '../../domain/squad';
import { useServices } from '../../state/ServicesContext';
import { useServerAction } from '../../hooks/ui/useServerAction';
import { useSquadQuery } from '../../hooks/coach/useSquad';
import { SPACING } from '../../theme/metrics';

const REGENERATE_CONFIRMATION = {
  title: 'Regenerate the code?',
  message: 'The current code stops working at once. Athletes who have joined stay in the team.',
  confirmLabel: 'Regenerate',
  variant: 'primary',
};

const DELETE_CONFIRMATION = {
  title: 'Delete this team?',
  message:
    'Its code stops working, and you stop seeing its athletes’ logs at once. They are told, and keep their logs and your notes. You can’t undo it.',
  confirmLabel: 'Delete team',
};

function TeamScreen({ navigation, route }) {
  const { teamId } = route.params;
  const { api } = useServices();
  const { data, error, retry } = useSquadQuery(teamId);
  const [regenerateCode, isRegenerating] = useServerAction(REGENERATE_CONFIRMATION, () =>
    api.regenerateTeamCode({ teamId }),
  );
  const [deleteTeam, isDeleting] = useServerAction(DELETE_CONFIRMATION, async () => {
    await api.deleteTeam({ teamId });
    if (navigation.isFocused()) navigation.goBack();
  });

  if (data?.team?.id !== teamId) {
    return (
      <Screen title="Team">
        {data ? (
          <EmptyState
            icon="people-outline"
            title="Team deleted"
            message="Its athletes keep their own logs."
          />
        ) : (
          <LoadingState error={error} onRetry={retry} />
        )}
      </Screen>
    );
  }

  const { team, members } = data;
  const renameButton = (
    <IconButton
      icon="pencil"
      tone="subtle"
      label="Rename team"
      onPress={() => navigation.navigate('TeamForm', { teamId, name: team.name })}
    />
  );
  return (
    <Screen title={team.name} headerAction={renameButton} hasList>
      <List
        items={[...members].sort(compareDisplayNames)}
        renderItem={(member) => <MemberRow member={member} />}
        header={
          <>
            <TeamCodeCard team={team}>
              <Button
                variant="link"
                icon="refresh"
                label="Regenerate"
                isBusy={isRegenerating}
                onPress={regenerateCode}
              />
            </TeamCodeCard>
            <Overline role="heading">{formatCount(members.length, 'member')}</Overline>
            {members.length === 0 && (
              <Text tone="subtle">Share the code to add your first athlete.</Text>
            )}
          </>
        }
        footer={
          <Button
            variant="danger"
            label="Delete team"
            isBusy={isDeleting}
            style={styles.deleteButton}
            onPress={deleteTeam}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginTop: SPACING.xl },
});

export default TeamScreen;
