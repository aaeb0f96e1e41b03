import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../functions/domain/formatting';
import { FOCUS_LABELS } from '../../../functions/domain/labels';
import { useFocusProgress } from '../../state/useFocusProgress';
import { layout } from '../../theme/layout';
import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import Caption from '../Caption';
import Card from '../Card';
import StatusLabel from '../StatusLabel';
import Text from '../Text';
import FocusIcon from './FocusIcon';

/** One segment for each session of the target. */
function TargetSegments({ focus, target, sessionCount }) {
  const palette = usePalette();
  return (
    <View style={layout.tightRow}>
      {Array.from({ length: target }, (_, index) => {
        const backgroundColor = index < sessionCount ? palette.focus[focus] : palette.line;
        return <View key={index} style={[styles.segment, { backgroundColor }]} />;
      })}
    </View>
  );
}

function TargetRow({ focus, target, sessionCount }) {
  const isMet = sessionCount >= target;
  const countText = `${sessionCount} of ${target}`;
  const spokenCount = `${sessionCount} of ${formatCount(target, 'session')}`;
  return (
    <View
      accessible
      role="group"
      aria-label={`${FOCUS_LABELS[focus]}: ${spokenCount}${isMet ? ', target met' : ''}`}
      style={layout.row}
    >
      <FocusIcon focus={focus} />
      <View style={[layout.fill, layout.tightStack]}>
        <View style={layout.spacedRow}>
          <Text variant="bodyStrong">{FOCUS_LABELS[focus]}</Text>
          {isMet ? (
            <StatusLabel icon="checkmark-circle" tone="good">
              {countText}
            </StatusLabel>
          ) : (
            <Caption>{countText}</Caption>
          )}
        </View>
        <TargetSegments focus={focus} target={target} sessionCount={sessionCount} />
      </View>
    </View>
  );
}

/** This week's gym sessions against each focus target. Renders nothing without a target. */
function WeekTargets() {
  const targetItems = useFocusProgress().filter(({ target }) => target !== null);
  if (targetItems.length === 0) return null;

  return (
    <Card title="This week’s targets">
      {targetItems.map((progress) => (
        <TargetRow key={progress.focus} {...progress} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill },
});

export default WeekTargets;
