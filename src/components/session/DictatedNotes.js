import { StyleSheet, View } from 'react-native';
import { useFeedback } from '../../state/FeedbackContext';
import { useServices } from '../../state/ServicesContext';
import { useSports } from '../../state/useRecords';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import { useDictation } from '../../hooks/session/useDictation';
import { useHasLargeText } from '../../hooks/ui/useHasLargeText';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { listDictationVocabulary } from '../../utils/sportText';
import Button from '../Button';
import NotesInput from '../form/NotesInput';
import IconButton from '../IconButton';
import PhoneSettingsButton from '../PhoneSettingsButton';
import { useScrollControls } from '../screen/ScrollBody';
import StatusLabel from '../StatusLabel';

const FAILURE_MESSAGES = {
  'permission-denied':
    'Dictation needs the microphone, which is turned off for Matside. You can still type.',
  unsupported:
    'This phone can’t transcribe without sending your voice to a server, so dictation is off. You can still type.',
  'language-missing':
    'Your language isn’t installed for on-device dictation. Turn on Dictation in the phone’s keyboard settings. You can still type.',
  'model-missing': 'Your language isn’t installed for on-device dictation yet. You can still type.',
  'released-early': 'Hold the mic while you speak, then let go.',
  'no-speech': 'No words were heard. Hold the mic and try again.',
  failed: 'Dictation stopped. Hold the mic to try again, or type.',
};

const PLACEHOLDERS = {
  idle: 'Notes: type, or hold the mic',
  starting: 'Starting the mic…',
  listening: 'Listening…',
};
const LARGE_TEXT_PLACEHOLDERS = { ...PLACEHOLDERS, idle: 'Notes' };

// Neither a drifting finger nor the enclosing ScrollView may end the hold.
const HOLD_PROPS = { cancelable: false, blockNativeResponder: true, pressRetentionOffset: 200 };

function DictationFailure({ failure }) {
  const { speech } = useServices();
  const { showToast } = useFeedback();
  const [downloadModel, isDownloading] = useAsyncAction(async () => {
    await speech.downloadLanguageModel();
    showToast({ message: 'Try the mic again once the download has finished.', tone: 'good' });
  });
  const { scrollToEnd } = useScrollControls();

  return (
    <View style={[layout.stack, styles.failure]} onLayout={scrollToEnd}>
      <StatusLabel icon="mic-off" tone="caution">
        {FAILURE_MESSAGES[failure]}
      </StatusLabel>
      {failure === 'permission-denied' && <PhoneSettingsButton />}
      {failure === 'model-missing' && (
        <Button
          variant="compact"
          label="Download language"
          isBusy={isDownloading}
          onPress={downloadModel}
        />
      )}
    </View>
  );
}

function DictatedNotes({ value, error, onChange }) {
  const vocabulary = listDictationVocabulary(useSports());
  const { status, failure, startListening, stopListening } = useDictation(
    value,
    onChange,
    vocabulary,
  );
  useAnnouncement(FAILURE_MESSAGES[failure]);
  const placeholders = useHasLargeText() ? LARGE_TEXT_PLACEHOLDERS : PLACEHOLDERS;
  const isHeld = status !== 'idle';

  // A screen reader cannot hold a button, so its activation toggles instead.
  const toggleDictation = isHeld ? stopListening : startListening;

  const micButton = (
    <IconButton
      icon="mic"
      tone="brand"
      size={52}
      variant={status === 'listening' ? 'active' : 'raised'}
      label={isHeld ? 'Stop dictating' : 'Dictate'}
      onPressIn={startListening}
      onPressOut={stopListening}
      {...HOLD_PROPS}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={toggleDictation}
      onAccessibilityTap={toggleDictation}
    />
  );

  return (
    <>
      <NotesInput
        placeholder={placeholders[status]}
        value={value}
        error={error}
        trailing={micButton}
        style={styles.notes}
        onChange={onChange}
      />
      {failure && <DictationFailure failure={failure} />}
    </>
  );
}

const styles = StyleSheet.create({
  notes: { paddingRight: SPACING.md },
  failure: { alignItems: 'flex-start' },
});

export default DictatedNotes;
