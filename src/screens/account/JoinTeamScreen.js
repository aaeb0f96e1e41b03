import { useEffect, useEffectEvent } from 'react';
import { parseTeamCode } from '../../../functions/domain/parsing';
import { combineResults } from '../../../functions/domain/validation';
import TeamCodeField from '../../components/account/TeamCodeField';
import Button from '../../components/Button';
import Screen from '../../components/screen/Screen';
import { useFeedback } from '../../state/FeedbackContext';
import { useServices } from '../../state/ServicesContext';
import { useProfile } from '../../state/useRecords';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useScreenForm } from '../../hooks/form/useScreenForm';
import { describeJoin } from '../../utils/teamText';

function JoinTeamScreen() {
  const { api } = useServices();
  const { showToast } = useFeedback();
  const profile = useProfile();
  const joinedTeamName = profile?.teamName;
  const announceTeam = (team) => showToast({ message: describeJoin(team), tone: 'good' });
  const form = useScreenForm({
    initialValues: { code: '' },
    validate: ({ code }) => combineResults({ code: parseTeamCode(code) }),
    async onSubmit({ code }) {
      announceTeam(await api.joinTeam({ code }));
    },
  });
  const error = form.errors.code ?? form.submitError;
  useAnnouncement(error);

  // The profile's listener reports a join whose reply is late or lost.
  const finishJoin = useEffectEvent(() => {
    announceTeam(profile);
    form.leaveScreen();
  });
  useEffect(() => {
    if (joinedTeamName) finishJoin();
  }, [joinedTeamName]);

  return (
    <Screen
      title="Join a team"
      footer={<Button label="Join team" isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      <TeamCodeField
        {...form.bindField('code')}
        error={error}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}

export default JoinTeamScreen;
