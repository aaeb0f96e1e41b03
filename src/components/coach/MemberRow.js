import { toLocalDate } from '../../../functions/domain/dates';
import { useServices } from '../../state/ServicesContext';
import { useServerAction } from '../../hooks/ui/useServerAction';
import { formatDate } from '../../utils/dateText';
import BeltIcon from '../belt/BeltIcon';
import ActionRow from '../ActionRow';
import Button from '../Button';

function MemberRow({ member }) {
  const { api } = useServices();
  const confirmation = {
    title: 'Remove this athlete?',
    message: `${member.displayName} keeps their log, and you stop seeing it at once. They can rejoin with the current code unless you regenerate it.`,
    confirmLabel: 'Remove',
  };
  const [removeMember, isRemoving] = useServerAction(confirmation, () =>
    api.removeMember({ athleteId: member.id }),
  );

  return (
    <ActionRow
      leading={<BeltIcon belt={member.belt} width={38} />}
      title={member.displayName}
      subtitle={`Joined ${formatDate(toLocalDate(member.joinedAt))}`}
    >
      <Button
        variant="link"
        label="Remove"
        accessibleLabel={`Remove ${member.displayName}`}
        isBusy={isRemoving}
        onPress={removeMember}
      />
    </ActionRow>
  );
}

export default MemberRow;
