import { requireOptionalNativeModule } from 'expo';
import { AppState } from 'react-native';
import { downloadModel, isDictationSupported, resolveLocale } from './dictation/availability';
import { recognizeSpeech } from './dictation/recognition';

async function obtainPermission(recognizer) {
  // On Android a request can pause the activity even when the permission is already granted.
  if ((await recognizer.getPermissionsAsync()).granted) return true;
  return (await recognizer.requestPermissionsAsync()).granted;
}

function createRefusal(failure) {
  return { transcript: '', failure };
}

async function runDictation(recognizer, { vocabulary, onText, stopSignal }) {
  if (!isDictationSupported(recognizer)) return createRefusal('unsupported');
  if (!(await obtainPermission(recognizer))) return createRefusal('permission-denied');

  const { locale, failure } = await resolveLocale(recognizer);
  if (failure) return createRefusal(failure);
  if (stopSignal.aborted || AppState.currentState === 'background') {
    return createRefusal('released-early');
  }
  return recognizeSpeech(recognizer, { locale, vocabulary, onText, stopSignal });
}

/** Dictation that runs on the phone or not at all. No audio is stored or uploaded. */
export function createSpeechService() {
  // Importing expo-speech-recognition throws where its native module is absent, as in Expo Go.
  const recognizer = requireOptionalNativeModule('ExpoSpeechRecognition');
  let latestDictation = Promise.resolve();

  /**
   * `onText(transcript)` receives the whole transcript so far. `onEnd({ transcript, failure })` is
   * called once, asynchronously. `failure` is null, 'permission-denied', 'unsupported',
   * 'language-missing' (iOS), 'model-missing' (Android), 'released-early', 'no-speech' or 'failed'.
   * `vocabulary` lists unusual words for the recognizer to expect.
   */
  function startDictation({ vocabulary, onText, onEnd }) {
    const stopController = new AbortController();
    // Recognizer events carry no session id, so a dictation waits for the previous one to end.
    latestDictation = latestDictation
      .then(() =>
        runDictation(recognizer, { vocabulary, onText, stopSignal: stopController.signal }),
      )
      .catch((error) => {
        console.warn('Dictation failed to start.', error);
        return createRefusal('failed');
      });
    latestDictation.then(onEnd);
    return { stop: () => stopController.abort() };
  }

  return { startDictation, downloadLanguageModel: () => downloadModel(recognizer) };
}
