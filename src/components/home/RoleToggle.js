import { StyleSheet, View } from 'react-native';
import { usePreference } from '../../state/AccountContext';
import { useRoles } from '../../state/useRecords';
import { GUTTER, SPACING } from '../../theme/metrics';
import { toOptions } from '../../utils/options';
import SegmentedControl from '../SegmentedControl';

const OPTIONS = toOptions({ training: 'Training', coaching: 'Coaching' });

/** Shown only to someone with both roles. */
function RoleToggle() {
  const { isAthlete, isCoach } = useRoles();
  const [homeMode, setHomeMode] = usePreference('homeMode');
  if (!isAthlete || !isCoach) return null;
  return (
    <View style={styles.container}>
      <SegmentedControl label="Role" options={OPTIONS} value={homeMode} onChange={setHomeMode} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
});

export default RoleToggle;
