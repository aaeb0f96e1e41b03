import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import { formatDate } from '../../utils/dateText';
import { describeUsualSlot } from '../../utils/sessionText';
import Caption from '../Caption';
import Card from '../Card';
import FieldError from '../form/FieldError';
import IconButton from '../IconButton';
import Overline from '../Overline';
import DurationPicker from '../session/DurationPicker';
import RpeGrid from '../session/RpeGrid';
import Text from '../Text';

/** Logs the offered slot with one tap. `quickLog` is the result of useQuickLog. */
function UsualSessionCard({ quickLog }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrow();
  const { slot, durationText, error } = quickLog;

  function openForm() {
    navigation.navigate('SessionForm', { template: { ...slot, durationMin: durationText } });
  }

  return (
    <Card isCompact style={[styles.card, isNarrow && styles.narrowCard]}>
      <View style={styles.header}>
        <View style={layout.fill}>
          <Overline role="heading">{`Your usual ${formatDate(slot.localDate, 'EEEE')}`}</Overline>
          <Text variant="bodyStrong">{describeUsualSlot(slot)}</Text>
        </View>
        <IconButton
          icon="create-outline"
          tone="subtle"
          label="Edit usual session"
          onPress={openForm}
        />
        <IconButton
          icon="close"
          tone="subtle"
          label="Dismiss usual session"
          onPress={quickLog.dismissSlot}
        />
      </View>
      <DurationPicker
        suggestions={quickLog.durations}
        value={durationText}
        isInvalid={Boolean(error)}
        onChange={quickLog.setDurationText}
      />
      {error ? (
        <FieldError message={error} />
      ) : (
        <Caption isCentered style={styles.prompt}>
          How hard was it? One tap saves.
        </Caption>
      )}
      <RpeGrid onSave={quickLog.saveSlot} />
    </Card>
  );
}

const createStyles = (palette) => ({
  card: { borderColor: palette.brand },
  narrowCard: { paddingHorizontal: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  prompt: { marginTop: -SPACING.sm },
});

export default UsualSessionCard;
