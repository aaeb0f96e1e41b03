import { View } from 'react-native';
import { formatCount } from '../../../functions/domain/formatting';
import { FOCUS_LABELS } from '../../../functions/domain/labels';
import { useUnits } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import { formatDistance, formatPace } from '../../utils/distanceText';
import { getSessionTitle } from '../../utils/sessionText';
import FocusIcon from '../focus/FocusIcon';
import Text from '../Text';

function listTags(session, units) {
  if (session.kind === 'gym')
    return session.gymFocus.map((focus) => ({ focus, label: FOCUS_LABELS[focus] }));
  const labels = [getSessionTitle(session)];
  if (session.rounds) labels.push(formatCount(session.rounds, 'round'));
  if (session.distanceKm) labels.push(formatDistance(session, units), formatPace(session, units));
  return labels.map((label) => ({ label }));
}

function SessionTags({ session }) {
  const units = useUnits();
  const styles = useStyles(createStyles);
  return (
    <View style={layout.centeredRow}>
      {listTags(session, units).map(({ focus, label }) => (
        <View key={label} style={[layout.tightRow, styles.tag]}>
          {focus && <FocusIcon focus={focus} size={16} />}
          <Text variant="bodyStrong" isCentered>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const createStyles = (palette) => ({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.chip,
    backgroundColor: palette.raised,
  },
});

export default SessionTags;
