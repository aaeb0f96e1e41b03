import { View } from 'react-native';
import { KIND_LABELS } from '../../../functions/domain/labels';
import { isTimerPaused, resumeTimer } from '../../domain/timer';
import { useLiveSession, useLiveSessionActions } from '../../hooks/session/useLiveSession';
import { layout } from '../../theme/layout';
import { GUTTER, SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import Button from '../Button';
import Caption from '../Caption';
import ElapsedTime from './ElapsedTime';
import KindIcon from './KindIcon';

function LiveSessionBar({ onResume }) {
  const styles = useStyles(createStyles);
  const timer = useLiveSession((session) => session?.timer);
  const kind = useLiveSession((session) => session?.values.kind);
  const { updateTimer } = useLiveSessionActions();
  if (!timer) return null;

  function resumeSession() {
    updateTimer(resumeTimer);
    onResume();
  }

  return (
    <View style={[layout.row, styles.bar]}>
      <KindIcon kind={kind} />
      <View style={styles.status}>
        <ElapsedTime timer={timer} variant="figure" style={styles.time} />
        <Caption>{`${KIND_LABELS[kind]} ${isTimerPaused(timer) ? 'paused' : 'running'}`}</Caption>
      </View>
      <Button variant="compact" label="Resume" onPress={resumeSession} />
    </View>
  );
}

const createStyles = (palette) => ({
  bar: {
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  time: { fontVariant: ['tabular-nums'] },
});

export default LiveSessionBar;
