import { View } from 'react-native';
import { FOCUS_LABELS } from '../../../functions/domain/labels';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import { formatPace, getSessionTitle } from '../../utils/sessionText';
import FocusIcon from '../focus/FocusIcon';
import Text from '../Text';

function listTags(session) {
  if (session.kind === 'gym')
    return session.gymFocus.map((focus) => ({ focus, label: FOCUS_LABELS[focus] }));
  const cardioLabels = session.distanceKm ? [`${session.distanceKm} km`, formatPace(session)] : [];
  return [getSessionTitle(session), ...cardioLabels].map((label) => ({ label }));
}

function SessionTags({ session }) {
  const styles = useStyles(createStyles);
  return (
    <View style={layout.centeredRow}>
      {listTags(session).map(({ focus, label }) => (
        <View key={label} style={[layout.tightRow, styles.tag]}>
          {focus && <FocusIcon focus={focus} size={16} />}
          <Text variant="bodyStrong">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const createStyles = (palette) => ({
  tag: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.chip,
    backgroundColor: palette.raised,
  },
});

export default SessionTags;
