import EmptyState from '../feedback/EmptyState';
import Screen from '../screen/Screen';

function MissingSession() {
  return (
    <Screen title="Session">
      <EmptyState
        icon="trash-outline"
        title="Session deleted"
        message="It’s no longer in the log."
      />
    </Screen>
  );
}

export default MissingSession;
