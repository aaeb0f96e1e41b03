import { View } from 'react-native';
import JourneyRow from '../../components/records/JourneyRow';
import List from '../../components/screen/List';
import Screen from '../../components/screen/Screen';
import HistoryEmptyState from '../../components/sync/HistoryEmptyState';
import { useJourneyEvents } from '../../state/useJourneyEvents';
import { useStyles } from '../../theme/ThemeContext';

function TimelineConnector() {
  return <View style={useStyles(createStyles).connector} />;
}

function JourneyScreen({ navigation }) {
  const events = useJourneyEvents() ?? [];
  return (
    <Screen title="Journey" hasList>
      <List
        items={events}
        renderItem={(event) => <JourneyRow event={event} />}
        getItemType={({ type }) => type}
        Separator={TimelineConnector}
        emptyState={
          <HistoryEmptyState
            icon="trail-sign-outline"
            title="It starts with one session"
            message="First sessions, training belts, milestones, competitions and comebacks are marked here."
            actionLabel="Add first session"
            onAction={() => navigation.navigate('SessionForm')}
          />
        }
      />
    </Screen>
  );
}

const createStyles = (palette) => ({
  // Centred under the icon of a JourneyRow.
  connector: { width: 2, height: 16, marginLeft: 38, backgroundColor: palette.control },
});

export default JourneyScreen;
