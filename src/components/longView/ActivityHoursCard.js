import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { listActivityRows } from '../../utils/longViewText';
import Card from '../Card';
import ProgressBar from '../ProgressBar';
import Text from '../Text';

function ActivityHoursCard({ summary }) {
  const rows = listActivityRows(summary);
  return (
    <Card title="Where the time went">
      {rows.map(({ activity, label, minutes, timeText }) => (
        <View
          key={activity}
          accessible
          role="group"
          aria-label={`${label}: ${timeText}`}
          style={layout.row}
        >
          <Text style={styles.label}>{label}</Text>
          <View style={layout.fill}>
            <ProgressBar progress={minutes / rows[0].minutes} />
          </View>
          <Text variant="bodyStrong" style={styles.time}>
            {timeText}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 80, maxWidth: '45%' },
  time: { minWidth: 70, textAlign: 'right' },
});

export default ActivityHoursCard;
