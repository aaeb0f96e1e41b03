import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMinuteOfDay } from '../../domain/sessionTime';
import { correctTimerStart, isTimerPaused, pauseTimer, resumeTimer } from '../../domain/timer';
import { playSelectionHaptic } from '../../services/haptics';
import { useToday } from '../../state/ClockContext';
import { useFeedback } from '../../state/FeedbackContext';
import { useLiveSessionActions } from '../../hooks/session/useLiveSession';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { formatDaysAgo } from '../../utils/dateText';
import { formatStartTime } from '../../utils/sessionText';
import Caption from '../Caption';
import Card from '../Card';
import TimePicker from '../form/TimePicker';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import ElapsedTime from './ElapsedTime';

function describeStart(start, today) {
  const day =
    start.localDate < today ? `${formatDaysAgo(start.localDate, today).toLowerCase()}, ` : '';
  return `Started ${day}${formatStartTime(start)}`;
}

function TimerCard({ timer }) {
  const today = useToday();
  const { showToast } = useFeedback();
  const { updateTimer } = useLiveSessionActions();
  const [isPickingStart, setIsPickingStart] = useState(false);
  const isPaused = isTimerPaused(timer);
  const status = `${isPaused ? 'Paused · ' : ''}${describeStart(timer.start, today)}`;

  function togglePause() {
    playSelectionHaptic();
    updateTimer(isPaused ? resumeTimer : pauseTimer);
  }

  function correctStart(minuteOfDay) {
    const { value, error } = correctTimerStart(timer, minuteOfDay, Date.now());
    if (error) showToast({ message: error, tone: 'bad' });
    else updateTimer(() => value);
  }

  return (
    <Card style={[layout.row, styles.card]}>
      <View style={layout.fill}>
        <ElapsedTime
          timer={timer}
          variant="timer"
          tone={isPaused ? 'subtle' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
        />
        <Touchable
          label={`${status}. Change the start time`}
          style={[layout.tightRow, styles.start]}
          onPress={() => setIsPickingStart(true)}
        >
          <Caption>{status}</Caption>
          <Icon name="pencil" size={13} />
        </Touchable>
      </View>
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        variant={isPaused ? 'active' : 'raised'}
        size={56}
        label={isPaused ? 'Resume timer' : 'Pause timer'}
        onPress={togglePause}
      />
      {isPickingStart && (
        <TimePicker
          minuteOfDay={getMinuteOfDay(timer.start)}
          onPick={correctStart}
          onDismiss={() => setIsPickingStart(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  start: { alignSelf: 'flex-start', marginTop: -SPACING.lg },
});

export default TimerCard;
