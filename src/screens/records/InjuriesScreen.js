import AddButton from '../../components/AddButton';
import InjuryList from '../../components/records/InjuryList';
import Screen from '../../components/screen/Screen';
import HistoryEmptyState from '../../components/sync/HistoryEmptyState';
import { useRecords } from '../../state/useRecords';

function InjuriesScreen({ navigation }) {
  const openForm = (recordId) => navigation.navigate('InjuryForm', { recordId });
  return (
    <Screen
      title="Injuries"
      headerAction={<AddButton label="Add injury" onPress={openForm} />}
      hasList
    >
      <InjuryList
        injuries={useRecords('injuries')}
        emptyState={
          <HistoryEmptyState
            icon="bandage-outline"
            title="No injuries"
            message="If you get hurt, note it here to track your way back."
            actionLabel="Add first injury"
            onAction={openForm}
          />
        }
        onOpen={openForm}
      />
    </Screen>
  );
}

export default InjuriesScreen;
