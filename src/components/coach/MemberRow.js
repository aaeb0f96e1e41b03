import { toLocalDate } from '../../../functions/domain/dates';
import { useServices } from '../../state/ServicesContext';
import { useServerAction } from '../../hooks/ui/useServerAction';
import { formatDate } from '../../utils/dateText';
import BeltIcon from '../belt/BeltIcon';
import ActionRow from '../ActionRow';
import Button from '../Button';

function RemoveButton({ member }) {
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
    <Button
      variant="link"
      label="Remove"
      accessibleLabel={`Remove ${member.displayName}`}
      isBusy={isRemoving}
      onPress={removeMember}
    />
  );
}

function MemberRow({ member }) {
  return (
    <ActionRow
      leading={<BeltIcon belt={member.belt} width={38} />}
      title={member.displayName}
      subtitle={`Joined ${formatDate(toLocalDate(member.joinedAt))}`}
    >
      {/* The key keeps a recycled row from inheriting another member's busy state. */}
      <RemoveButton key={member.id} member={member} />
    </ActionRow>
  );
}

export default MemberRow;
