import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { useFeedback } from '../../state/FeedbackContext';
import { useServices } from '../../state/ServicesContext';
import { useExclusiveAction } from '../../hooks/ui/useExclusiveAction';
import { layout } from '../../theme/layout';
import { formatInvitation } from '../../utils/teamText';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';

/** `children` are extra buttons. */
function TeamCodeCard({ team, children }) {
  const { sharing } = useServices();
  const { showToast } = useFeedback();
  const copyCode = useExclusiveAction(async () => {
    await setStringAsync(team.code);
    showToast({ message: 'Code copied', tone: 'good' });
  });
  const shareCode = useExclusiveAction(() => sharing.shareText(formatInvitation(team)));

  return (
    <Card title="Team code">
      <View accessible role="group" aria-label={`Team code: ${[...team.code].join(' ')}`}>
        <Text variant="timer" isCentered numberOfLines={1} adjustsFontSizeToFit style={styles.code}>
          {team.code}
        </Text>
      </View>
      <View style={layout.centeredRow}>
        <Button variant="compact" icon="copy-outline" label="Copy" onPress={copyCode} />
        <Button variant="compact" icon="share-outline" label="Share" onPress={shareCode} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 54, letterSpacing: 5 },
});

export default TeamCodeCard;
