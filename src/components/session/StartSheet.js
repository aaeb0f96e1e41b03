import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { SESSION_KINDS } from '../../../functions/domain/constants';
import { KIND_LABELS } from '../../../functions/domain/labels';
import { playSelectionHaptic } from '../../services/haptics';
import { useSports } from '../../state/useRecords';
import { useLiveSessionActions } from '../../hooks/session/useLiveSession';
import { layout } from '../../theme/layout';
import { LARGE_TOUCH_TARGET } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import { describeTraining } from '../../utils/sportText';
import Button from '../Button';
import Caption from '../Caption';
import Card from '../Card';
import Icon from '../Icon';
import Sheet from '../Sheet';
import Text from '../Text';
import KindIcon from './KindIcon';

const KIND_DESCRIPTIONS = {
  gym: 'Strength, power, mobility',
  cardio: 'Run, bike, row, swim',
};

function StartSheet({ onClose }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { startSession } = useLiveSessionActions();
  const descriptions = { ...KIND_DESCRIPTIONS, training: describeTraining(useSports()) };

  function openScreen(screenName) {
    onClose();
    navigation.navigate(screenName);
  }

  function startKind(kind) {
    playSelectionHaptic();
    // In this order, Home has lost focus when the session starts, so it does not re-render.
    openScreen('LiveSession');
    startSession(kind);
  }

  return (
    <Sheet title="Start a session" onClose={onClose}>
      {SESSION_KINDS.map((kind) => (
        <Card key={kind} style={[layout.row, styles.option]} onPress={() => startKind(kind)}>
          <KindIcon kind={kind} width={44} />
          <View style={layout.fill}>
            <Text variant="heading">{KIND_LABELS[kind]}</Text>
            <Caption>{descriptions[kind]}</Caption>
          </View>
          <Icon name="play-circle" size={32} />
        </Card>
      ))}
      <Button
        variant="outline"
        label="Log a past session"
        style={styles.pastButton}
        onPress={() => openScreen('SessionForm')}
      />
    </Sheet>
  );
}

const createStyles = (palette) => ({
  option: { backgroundColor: palette.raised },
  pastButton: { minHeight: LARGE_TOUCH_TARGET },
});

export default StartSheet;
