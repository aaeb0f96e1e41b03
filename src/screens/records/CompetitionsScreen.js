import AddButton from '../../components/AddButton';
import CompetitionList from '../../components/records/CompetitionList';
import CompetitionRecord from '../../components/records/CompetitionRecord';
import Screen from '../../components/screen/Screen';
import HistoryEmptyState from '../../components/sync/HistoryEmptyState';
import { useIsHistoryComplete, useRecords } from '../../state/useRecords';

function CompetitionsScreen({ navigation }) {
  const competitions = useRecords('competitions');
  const isHistoryComplete = useIsHistoryComplete();
  const openForm = (recordId) => navigation.navigate('CompetitionForm', { recordId });
  return (
    <Screen
      title="Competitions"
      headerAction={<AddButton label="Add competition" onPress={openForm} />}
      hasList
    >
      <CompetitionList
        competitions={competitions}
        header={isHistoryComplete && <CompetitionRecord competitions={competitions} />}
        emptyState={
          <HistoryEmptyState
            icon="podium-outline"
            title="No competitions yet"
            message="Add the one you’re training for, or a past result to build your record."
            actionLabel="Add first competition"
            onAction={openForm}
          />
        }
        onOpen={openForm}
      />
    </Screen>
  );
}

export default CompetitionsScreen;
