import Card from '../../components/Card';
import List from '../../components/screen/List';
import Screen from '../../components/screen/Screen';
import HistoryEmptyState from '../../components/sync/HistoryEmptyState';
import Text from '../../components/Text';
import { useToday } from '../../state/ClockContext';
import { useRecords, useSessions } from '../../state/useRecords';
import { formatWeekRange } from '../../utils/dateText';

function InsightCard({ insight: { weekStart, headline, body, isOutdated } }) {
  const today = useToday();
  const [figures, ...paragraphs] = body.split('\n\n');
  return (
    <Card title={formatWeekRange(weekStart, today)}>
      {headline && <Text variant="heading">{headline}</Text>}
      {isOutdated && (
        <Text variant="captionStrong" tone="caution">
          Your log has changed since this was written. Stats has the current figures.
        </Text>
      )}
      {body === '' ? (
        <Text tone="subtle">
          This insight couldn’t be written. The week’s figures are in Stats.
        </Text>
      ) : (
        <Text variant="bodyStrong">{figures}</Text>
      )}
      {paragraphs.map((paragraph, index) => (
        <Text key={index}>{paragraph}</Text>
      ))}
    </Card>
  );
}

function InsightsScreen({ navigation }) {
  const hasSessions = useSessions().length > 0;
  return (
    <Screen title="Insights" hasList>
      <List
        items={useRecords('insights')}
        renderItem={(insight) => <InsightCard insight={insight} />}
        emptyState={
          <HistoryEmptyState
            icon="bulb-outline"
            title="No insights yet"
            message="Your first insight arrives Sunday after you log a session."
            actionLabel={hasSessions ? 'Add a session' : 'Add first session'}
            onAction={() => navigation.navigate('SessionForm')}
          />
        }
      />
    </Screen>
  );
}

export default InsightsScreen;
