import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/screen/Screen';

function DeletingAccountScreen() {
  return (
    <Screen>
      <EmptyState
        icon="hourglass-outline"
        title="Deleting your account"
        message="A long history can take a minute. Keep Matside open."
      />
    </Screen>
  );
}

export default DeletingAccountScreen;
