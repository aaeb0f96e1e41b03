import { MEDAL_LABELS } from '../../../functions/domain/labels';
import AddButton from '../../components/AddButton';
import JourneyRow from '../../components/records/JourneyRow';
import PlacingIcon from '../../components/records/PlacingIcon';
import List from '../../components/screen/List';
import Screen from '../../components/screen/Screen';
import StatTiles from '../../components/StatTiles';
import HistoryEmptyState from '../../components/sync/HistoryEmptyState';
import { listTrophyEvents } from '../../domain/trophies';
import { useJourneyEvents } from '../../state/useJourneyEvents';
import { useRecords } from '../../state/useRecords';

function TrophyRoomScreen({ navigation }) {
  const competitions = useRecords('competitions');
  const trophyEvents = listTrophyEvents(useJourneyEvents() ?? [], competitions);
  const medalCounts = Object.entries(MEDAL_LABELS).map(([placing, label]) => ({
    label,
    value: competitions.filter((competition) => competition.placing === placing).length,
    icon: <PlacingIcon placing={placing} size={40} />,
  }));
  const addCompetition = () => navigation.navigate('CompetitionForm');

  return (
    <Screen
      title="Trophy room"
      headerAction={<AddButton label="Add competition" onPress={addCompetition} />}
      hasList
    >
      <List
        items={trophyEvents}
        renderItem={(event) => <JourneyRow event={event} />}
        getItemType={({ type }) => type}
        header={trophyEvents.length > 0 && <StatTiles stats={medalCounts} />}
        emptyState={
          <HistoryEmptyState
            icon="trophy-outline"
            title="Room for your first medal"
            message="Podium finishes, training belts and milestones are kept here."
            actionLabel={competitions.length > 0 ? 'Add a competition' : 'Add first competition'}
            onAction={addCompetition}
          />
        }
      />
    </Screen>
  );
}

export default TrophyRoomScreen;
