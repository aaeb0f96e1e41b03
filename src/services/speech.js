import { requireOptionalNativeModule } from 'expo';
import { AppState } from 'react-native';
import { downloadModel, isDictationSupported, resolveLocales } from './dictation/availability';
import { recognizeSpeech } from './dictation/recognition';

// On-device recognition needs no speech permission, whose iOS prompt says that speech goes to Apple.
async function obtainPermission(recognizer) {
  // On Android a request can pause the activity even when the permission is already granted.
  if ((await recognizer.getMicrophonePermissionsAsync()).granted) return true;
  return (await recognizer.requestMicrophonePermissionsAsync()).granted;
}

function createRefusal(failure) {
  return { transcript: '', failure };
}

/** iOS reports that a locale has no on-device model only when asked to start with it. */
async function recognizeInLocales(recognizer, locales, options) {
  // With Dictation turned off, every locale fails after its start, which can outlast the hold.
  let hasFailedAfterStart = false;
  for (const locale of locales) {
    const isReleased = options.stopSignal.aborted || AppState.currentState === 'background';
    const { hasStarted, ...result } = isReleased
      ? createRefusal('released-early')
      : await recognizeSpeech(recognizer, { ...options, locale });
    if (result.failure === 'released-early' && hasFailedAfterStart) break;
    if (result.failure !== 'language-missing' || result.transcript) return result;
    hasFailedAfterStart ||= hasStarted;
  }
  return createRefusal('language-missing');
}

async function runDictation(recognizer, options) {
  if (!isDictationSupported(recognizer)) return createRefusal('unsupported');
  if (!(await obtainPermission(recognizer))) return createRefusal('permission-denied');

  const { locales, failure } = await resolveLocales(recognizer);
  return failure ? createRefusal(failure) : recognizeInLocales(recognizer, locales, options);
}

/** Dictation that runs on the phone or not at all. No audio is stored or uploaded. */
export function createSpeechService() {
  // Importing expo-speech-recognition throws where its native module is absent, as in Expo Go.
  const recognizer = requireOptionalNativeModule('ExpoSpeechRecognition');
  let latestDictation = Promise.resolve();

  /**
   * `onStart()` is called when the microphone is open; earlier words are not heard.
   * `onText(transcript)` receives the whole transcript so far. `onEnd({ transcript, failure })` is
   * called once, asynchronously. `failure` is null, 'permission-denied', 'unsupported',
   * 'language-missing' (iOS), 'model-missing' (Android), 'released-early', 'no-speech' or 'failed'.
   * `vocabulary` lists unusual words for the recognizer to expect.
   */
  function startDictation({ onEnd, ...options }) {
    const stopController = new AbortController();
    // Recognizer events carry no session id, so a dictation waits for the previous one to end.
    latestDictation = latestDictation
      .then(() => runDictation(recognizer, { ...options, stopSignal: stopController.signal }))
      .catch((error) => {
        console.warn('Dictation failed to start.', error);
        return createRefusal('failed');
      });
    latestDictation.then(onEnd);
    return { stop: () => stopController.abort() };
  }

  return { startDictation, downloadLanguageModel: () => downloadModel(recognizer) };
}
