import { requireOptionalNativeModule } from 'expo';
import { getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import { createSpeechService } from '../../src/services/speech';
import { createFakeRecognizer } from './support/fakeRecognizer';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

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
  const callbacks = { onText: jest.fn(), onEnd: jest.fn() };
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

describe('permission', () => {
  test('is not requested once granted', async () => {
    await holdMicrophone();
    expect(recognizer.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('refuses to listen when denied', async () => {
    recognizer.getPermissionsAsync.mockResolvedValue({ granted: false });
    recognizer.requestPermissionsAsync.mockResolvedValue({ granted: false });
    await expectRefusal(await holdMicrophone(), 'permission-denied');
  });

  test('does not listen after a release during the prompt', async () => {
    let answerPrompt;
    recognizer.getPermissionsAsync.mockResolvedValue({ granted: false });
    recognizer.requestPermissionsAsync.mockReturnValue(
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
    await jest.advanceTimersByTimeAsync(3000);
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
    recognizer.getPermissionsAsync.mockRejectedValue(new Error('Permissions module not found'));
    await expectRefusal(await holdMicrophone(), 'failed');
  });
});

if (Platform.OS === 'ios') {
  describe('iOS', () => {
    test('refuses a language without an on-device model', async () => {
      recognizer.supportsOnDeviceRecognition.mockReturnValue(false);
      await expectRefusal(await holdMicrophone(), 'language-missing');
    });

    test('reports uninstalled dictation assets as a missing language', async () => {
      const dictation = await holdMicrophone();
      emitErrorAndEnd('service-not-allowed');
      await expectEnd(dictation, '', 'language-missing');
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
      emitErrorAndEnd('client');
      await expectEnd(dictation, 'Good grips', null);
    });
  });
}
