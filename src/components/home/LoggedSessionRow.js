import { useNavigation } from '@react-navigation/native';
import { formatInteger } from '../../../functions/domain/formatting';
import { formatLoadFactors } from '../../utils/sessionText';
import ActionRow from '../ActionRow';
import Button from '../Button';
import Icon from '../Icon';
import IconButton from '../IconButton';

/** Confirms a one-tap save. Unlike a toast, it outlasts a promotion and a screen reader's pace. */
function LoggedSessionRow({ session, onUndo }) {
  const navigation = useNavigation();
  return (
    <ActionRow
      leading={<Icon name="checkmark-circle" tone="good" />}
      title={`Saved · ${formatInteger(session.load)} load`}
      subtitle={formatLoadFactors(session)}
    >
      <Button variant="link" label="Undo" onPress={onUndo} />
      <IconButton
        icon="create-outline"
        tone="subtle"
        label="Edit saved session"
        onPress={() => navigation.navigate('SessionForm', { recordId: session.id })}
      />
    </ActionRow>
  );
}

export default LoggedSessionRow;
