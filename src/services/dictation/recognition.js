import { AppState, Platform } from 'react-native';

// Bounds the wait for 'end' after a stop or an error. One iOS error path never emits it.
const END_TIMEOUT_MS = 3000;
// A finger lifts during the last word, and Android drops what it has not recognized by the stop.
const RELEASE_DELAY_MS = 600;

const RECOGNITION_OPTIONS = {
  requiresOnDeviceRecognition: true,
  recordingOptions: { persist: false },
  continuous: true,
  interimResults: true,
  addsPunctuation: true,
  maxAlternatives: 1,
  iosTaskHint: 'dictation',
};

const FAILURES_BY_ERROR_CODE = {
  'not-allowed': 'permission-denied',
  'no-speech': 'no-speech',
  'speech-timeout': 'no-speech',
  ...Platform.select({
    ios: {
      'language-not-supported': 'language-missing',
      'service-not-allowed': 'language-missing',
    },
    android: {
      'language-not-supported': 'model-missing',
      'service-not-allowed': 'permission-denied',
    },
  }),
};

function classifyFailure({ transcript, errorCode, wasReleasedEarly }) {
  if (errorCode === null) {
    if (wasReleasedEarly) return 'released-early';
    return transcript ? null : 'no-speech';
  }
  const failure = FAILURES_BY_ERROR_CODE[errorCode] ?? 'failed';
  return failure === 'no-speech' && transcript ? null : failure;
}

/** The library leaves the iOS audio session active, which keeps the athlete's music paused. */
function releaseAudioSession(recognizer) {
  if (Platform.OS !== 'ios') return;
  try {
    recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch (error) {
    console.warn('Failed to deactivate the audio session.', error);
  }
}

/**
 * Listens until `stopSignal` aborts, the app enters the background or the recognizer ends.
 * Resolves to { transcript, failure, hasStarted }. `hasStarted` is true if the microphone opened.
 */
export function recognizeSpeech(recognizer, { locale, vocabulary, onStart, onText, stopSignal }) {
  return new Promise((resolve) => {
    const outcome = { transcript: '', errorCode: null, wasReleasedEarly: false };
    let finalizedText = '';
    let hasStarted = false;
    let isStopping = false;
    let endTimeoutId = null;
    let releaseTimeoutId = null;

    function finishRecognition() {
      clearTimeout(endTimeoutId);
      clearTimeout(releaseTimeoutId);
      subscriptions.forEach((subscription) => subscription.remove());
      stopSignal.removeEventListener('abort', handleRelease);
      releaseAudioSession(recognizer);
      resolve({ transcript: outcome.transcript, failure: classifyFailure(outcome), hasStarted });
    }

    function startEndTimeout() {
      endTimeoutId ??= setTimeout(() => {
        recognizer.abort();
        finishRecognition();
      }, END_TIMEOUT_MS);
    }

    function requestStop() {
      if (isStopping) return;
      isStopping = true;
      startEndTimeout();
      // On iOS, a stop before 'start' can run first and leave the microphone open.
      if (hasStarted) recognizer.stop();
      else outcome.wasReleasedEarly = true;
    }

    function handleRelease() {
      if (hasStarted) releaseTimeoutId = setTimeout(requestStop, RELEASE_DELAY_MS);
      else requestStop();
    }

    function handleStart() {
      hasStarted = true;
      if (isStopping) recognizer.abort();
      else onStart();
    }

    // A result covers only the speech since the last final result.
    function handleResult({ isFinal, results }) {
      const segment = results[0]?.transcript.trim();
      if (segment) {
        outcome.transcript = `${finalizedText} ${segment}`.trim();
        onText(outcome.transcript);
      }
      if (isFinal) finalizedText = outcome.transcript;
    }

    function handleError({ error }) {
      // Android answers stop() in continuous mode with 'client' instead of a final result.
      if (error === 'aborted' || (error === 'client' && isStopping)) return;
      outcome.errorCode = error;
      startEndTimeout();
    }

    function handleEnd() {
      // An 'end' before any 'start' or error belongs to a previous recognition that timed out.
      if (hasStarted || outcome.errorCode !== null) finishRecognition();
    }

    // Events are asynchronous. Starting first leaves no subscription behind if start() throws.
    recognizer.start({ ...RECOGNITION_OPTIONS, lang: locale, contextualStrings: vocabulary });
    const subscriptions = [
      recognizer.addListener('start', handleStart),
      recognizer.addListener('result', handleResult),
      recognizer.addListener('error', handleError),
      recognizer.addListener('end', handleEnd),
      AppState.addEventListener('change', (appState) => {
        if (appState === 'background') requestStop();
      }),
    ];
    stopSignal.addEventListener('abort', handleRelease);
  });
}
