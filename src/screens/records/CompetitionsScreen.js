import AddButton from '../../components/AddButton';
import CompetitionList from '../../components/records/CompetitionList';
import Screen from '../../components/screen/Screen';
import HistoryEmptyState from '../../components/sync/HistoryEmptyState';
import { useRecords } from '../../state/useRecords';

function CompetitionsScreen({ navigation }) {
  const openForm = (recordId) => navigation.navigate('CompetitionForm', { recordId });
  return (
    <Screen
      title="Competitions"
      headerAction={<AddButton label="Add competition" onPress={openForm} />}
      hasList
    >
      <CompetitionList
        competitions={useRecords('competitions')}
        emptyState={
          <HistoryEmptyState
            icon="podium-outline"
            title="No competitions yet"
            message="Every event builds your competitive history and earns belt points."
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
