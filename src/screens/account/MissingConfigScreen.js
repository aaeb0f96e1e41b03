import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/screen/Screen';

function MissingConfigScreen({ variables }) {
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        title="Matside isn’t set up"
        message={`This build lacks its Firebase settings. Set these and build again:\n\n${variables.join('\n')}`}
      />
    </Screen>
  );
}

export default MissingConfigScreen;
