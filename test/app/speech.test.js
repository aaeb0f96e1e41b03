import { requireOptionalNativeModule } from 'expo';
import { getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import { createSpeechService } from '../../src/services/speech';
import { createFakeRecognizer } from './support/fakeRecognizer';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const RELEASE_DELAY_MS = 600;

let recognizer;
let speech;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.OS === 'ios' ? '18.0' : 33);
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  AppState.currentState = 'active';
  getLocales.mockReturnValue([{ languageCode: 'en', languageRegionCode: 'US', regionCode: 'US' }]);
  recognizer = createFakeRecognizer();
  requireOptionalNativeModule.mockReturnValue(recognizer);
  speech = createSpeechService();
});

afterEach(() => jest.useRealTimers());

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function holdMicrophone() {
  const callbacks = { onStart: jest.fn(), onText: jest.fn(), onEnd: jest.fn() };
  const { stop } = speech.startDictation(callbacks);
  await flushPromises();
  return { ...callbacks, stop };
}

async function startListening() {
  const dictation = await holdMicrophone();
  recognizer.emit('start');
  return dictation;
}

function emitResult(transcript, { isFinal = false } = {}) {
  recognizer.emit('result', { isFinal, results: [{ transcript }] });
}

function emitErrorAndEnd(error) {
  recognizer.emit('error', { error });
  recognizer.emit('end');
}

async function expectEnd(dictation, transcript, failure) {
  await flushPromises();
  expect(dictation.onEnd.mock.calls).toEqual([[{ transcript, failure }]]);
}

async function expectRefusal(dictation, failure) {
  await expectEnd(dictation, '', failure);
  expect(recognizer.start).not.toHaveBeenCalled();
}

describe('transcription', () => {
  test('requires on-device recognition in the phone locale and persists no audio', async () => {
    await holdMicrophone();
    expect(recognizer.start.mock.lastCall[0]).toMatchObject({
      lang: 'en-US',
      requiresOnDeviceRecognition: true,
      recordingOptions: { persist: false },
    });
  });

  test('passes the vocabulary to the recognizer', async () => {
    speech.startDictation({ vocabulary: ['southpaw'], onText: jest.fn(), onEnd: jest.fn() });
    await flushPromises();
    expect(recognizer.start.mock.lastCall[0].contextualStrings).toEqual(['southpaw']);
  });

  test('replaces interim text and appends to final text', async () => {
    const dictation = await startListening();
    emitResult('good');
    emitResult('Good grips.', { isFinal: true });
    emitResult(' Slow feet');
    expect(dictation.onText.mock.calls.flat()).toEqual([
      'good',
      'Good grips.',
      'Good grips. Slow feet',
    ]);
  });

  test('reports the start only once the microphone is open', async () => {
    const dictation = await holdMicrophone();
    expect(dictation.onStart).not.toHaveBeenCalled();
    recognizer.emit('start');
    expect(dictation.onStart).toHaveBeenCalledTimes(1);
  });

  test('listens for the end of the last word after release', async () => {
    const dictation = await startListening();
    dictation.stop();
    expect(recognizer.stop).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(RELEASE_DELAY_MS);
    expect(recognizer.stop).toHaveBeenCalledTimes(1);
  });

  test('includes the final result that arrives after release', async () => {
    const dictation = await startListening();
    emitResult('good');
    dictation.stop();
    emitResult('Good grips.', { isFinal: true });
    recognizer.emit('end');
    await expectEnd(dictation, 'Good grips.', null);
  });

  test('keeps the text when the final result is empty', async () => {
    const dictation = await startListening();
    emitResult('Good grips');
    recognizer.emit('result', { isFinal: true, results: [] });
    recognizer.emit('end');
    await expectEnd(dictation, 'Good grips', null);
  });

  test.each([
    { transcript: '', error: 'no-speech', failure: 'no-speech' },
    { transcript: 'Good grips', error: 'no-speech', failure: null },
    { transcript: 'Good grips', error: 'audio-capture', failure: 'failed' },
  ])('error $error after "$transcript" gives $failure', async ({ transcript, error, failure }) => {
    const dictation = await startListening();
    emitResult(transcript);
    emitErrorAndEnd(error);
    await expectEnd(dictation, transcript, failure);
  });
});

describe('locale', () => {
  test.each([
    ['en', 'NL', 'en-US'],
    ['en', 'GB', 'en-GB'],
    ['de', 'NL', 'de-DE'],
    ['sv', 'FI', 'sv-SE'],
  ])('%s-%s is recognized as %s, on the device', async (languageCode, regionCode, lang) => {
    const locales = ['de-AT', 'de-DE', 'en-AE', 'en-GB', 'en-US', 'sv-SE'];
    recognizer.getSupportedLocales.mockResolvedValue({ locales, installedLocales: locales });
    getLocales.mockReturnValue([{ languageCode, regionCode }]);
    await holdMicrophone();
    expect(recognizer.start.mock.calls).toMatchObject([
      [{ lang, requiresOnDeviceRecognition: true }],
    ]);
  });
});

describe('permission', () => {
  test('is not requested once granted', async () => {
    await holdMicrophone();
    expect(recognizer.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
  });

  test('refuses to listen when denied', async () => {
    recognizer.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
    recognizer.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
    await expectRefusal(await holdMicrophone(), 'permission-denied');
  });

  test('does not listen after a release during the prompt', async () => {
    let answerPrompt;
    recognizer.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
    recognizer.requestMicrophonePermissionsAsync.mockReturnValue(
      new Promise((resolve) => (answerPrompt = resolve)),
    );
    const dictation = await holdMicrophone();
    dictation.stop();
    answerPrompt({ granted: true });
    await expectRefusal(dictation, 'released-early');
  });
});

describe('lifecycle', () => {
  test('is unsupported in Expo Go, which lacks the native module', async () => {
    requireOptionalNativeModule.mockReturnValue(null);
    speech = createSpeechService();
    await expectRefusal(await holdMicrophone(), 'unsupported');
  });

  test('aborts a recognizer that starts after release', async () => {
    const dictation = await holdMicrophone();
    dictation.stop();
    recognizer.emit('start');
    expect(recognizer.abort).toHaveBeenCalledTimes(1);
    emitErrorAndEnd('aborted');
    await expectEnd(dictation, '', 'released-early');
  });

  test('stops and keeps the text when the app enters the background', async () => {
    const dictation = await startListening();
    emitResult('Good grips');
    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
    handleAppStateChange('background');
    expect(recognizer.stop).toHaveBeenCalledTimes(1);
    recognizer.emit('end');
    await expectEnd(dictation, 'Good grips', null);
  });

  test('does not start in the background', async () => {
    AppState.currentState = 'background';
    await expectRefusal(await holdMicrophone(), 'released-early');
  });

  test('aborts a recognizer that does not end within the timeout', async () => {
    const dictation = await startListening();
    emitResult('Good grips');
    dictation.stop();
    await jest.advanceTimersByTimeAsync(RELEASE_DELAY_MS + 3000);
    expect(recognizer.abort).toHaveBeenCalledTimes(1);
    await expectEnd(dictation, 'Good grips', null);
  });

  test('does not give the final result of one hold to the next', async () => {
    const firstDictation = await startListening();
    firstDictation.stop();
    const secondDictation = await holdMicrophone();
    emitResult('First', { isFinal: true });
    recognizer.emit('end');
    await flushPromises();
    expect(secondDictation.onText).not.toHaveBeenCalled();
    expect(recognizer.start).toHaveBeenCalledTimes(2);
  });

  test('ignores the late end of an aborted recognition', async () => {
    const dictation = await holdMicrophone();
    emitErrorAndEnd('aborted');
    await flushPromises();
    expect(dictation.onEnd).not.toHaveBeenCalled();
  });

  test('removes its listeners at the end', async () => {
    await startListening();
    recognizer.emit('end');
    expect(recognizer.listSubscribedEvents()).toEqual([]);
  });

  test('reports a rejected native call as a failure', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    recognizer.getMicrophonePermissionsAsync.mockRejectedValue(
      new Error('Permissions module not found'),
    );
    await expectRefusal(await holdMicrophone(), 'failed');
  });
});

if (Platform.OS === 'ios') {
  describe('iOS', () => {
    test('tries the next region if the first has no on-device model', async () => {
      await holdMicrophone();
      emitErrorAndEnd('language-not-supported');
      await flushPromises();
      expect(recognizer.start.mock.calls).toMatchObject([[{ lang: 'en-US' }], [{ lang: 'en-GB' }]]);
    });

    test('reports a missing language if no region has a model or its assets', async () => {
      const dictation = await holdMicrophone();
      emitErrorAndEnd('language-not-supported');
      await flushPromises();
      emitErrorAndEnd('service-not-allowed');
      await expectEnd(dictation, '', 'language-missing');
    });

    test('reports that Dictation is off after a release during a later region', async () => {
      const dictation = await startListening();
      emitErrorAndEnd('service-not-allowed');
      await flushPromises();
      dictation.stop();
      recognizer.emit('start');
      emitErrorAndEnd('aborted');
      await expectEnd(dictation, '', 'language-missing');
    });

    test('reports an early release if no region has opened the microphone', async () => {
      const dictation = await holdMicrophone();
      dictation.stop();
      emitErrorAndEnd('language-not-supported');
      await expectEnd(dictation, '', 'released-early');
    });

    test('deactivates the audio session at the end', async () => {
      await startListening();
      recognizer.emit('end');
      expect(recognizer.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, {
        notifyOthersOnDeactivation: true,
      });
    });
  });
}

if (Platform.OS === 'android') {
  describe('Android', () => {
    test.each([31, 32])('refuses API level %i although the support check passes', async (level) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
      await expectRefusal(await holdMicrophone(), 'unsupported');
    });

    test('refuses a phone without an on-device recognizer', async () => {
      recognizer.supportsOnDeviceRecognition.mockReturnValue(false);
      await expectRefusal(await holdMicrophone(), 'unsupported');
    });

    test('refuses a language whose model is not installed', async () => {
      getLocales.mockReturnValue([{ languageCode: 'de', languageRegionCode: 'DE' }]);
      await expectRefusal(await holdMicrophone(), 'model-missing');
    });

    test('offers no download for a language without a model', async () => {
      getLocales.mockReturnValue([{ languageCode: 'is', languageRegionCode: 'IS' }]);
      await expectRefusal(await holdMicrophone(), 'unsupported');
    });

    test('downloads the closest model of the phone language', async () => {
      getLocales.mockReturnValue([{ languageCode: 'de', languageRegionCode: 'AT' }]);
      await speech.downloadLanguageModel();
      expect(recognizer.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({
        locale: 'de-DE',
      });
    });

    test('keeps the interim text when stop() loses the final result', async () => {
      const dictation = await startListening();
      emitResult('Good grips');
      dictation.stop();
      await jest.advanceTimersByTimeAsync(RELEASE_DELAY_MS);
      emitErrorAndEnd('client');
      await expectEnd(dictation, 'Good grips', null);
    });
  });
}
