import { useServerAction } from '../../hooks/ui/useServerAction';
import { useAccount } from '../../state/AccountContext';
import { useServices } from '../../state/ServicesContext';
import { useLiveQuery } from '../../state/useLiveQuery';
import { useRoles } from '../../state/useRecords';
import { joinSentences } from '../../utils/commonText';
import ActionRow from '../ActionRow';
import Button from '../Button';
import Icon from '../Icon';

/** Lets a coach with no team drop the role. An account with no other role becomes an athlete's. */
function StopCoachingRow() {
  const { api, queries } = useServices();
  const { isAthlete } = useRoles();
  const { data: teams } = useLiveQuery(queries.watchTeams, { coachId: useAccount().uid });
  const confirmation = {
    title: 'Stop coaching?',
    message: joinSentences([
      isAthlete ? 'Your own log stays as it is.' : 'You’ll use Matside as an athlete instead.',
      'You can become a coach again at any time.',
    ]),
    confirmLabel: 'Stop coaching',
    variant: 'primary',
  };
  const [stopCoaching, isStopping] = useServerAction(confirmation, async () => {
    if (!isAthlete) await api.addRole({ role: 'athlete', startingBelt: null });
    await api.removeCoachRole();
  });

  if (teams?.length !== 0) return null;
  return (
    <ActionRow leading={<Icon name="exit-outline" />} title="Coach" subtitle="You have no team">
      <Button variant="link" label="Stop coaching" isBusy={isStopping} onPress={stopCoaching} />
    </ActionRow>
  );
}

export default StopCoachingRow;
