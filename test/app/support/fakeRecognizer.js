import { EventEmitter } from 'node:events';

/** A test double for the ExpoSpeechRecognition native module. Tests emit its events. */
export function createFakeRecognizer() {
  const emitter = new EventEmitter();
  return {
    supportsOnDeviceRecognition: jest.fn(() => true),
    getMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
    getSupportedLocales: jest.fn(async () => ({
      locales: ['de-DE', 'en-GB', 'en-US'],
      installedLocales: ['en-GB', 'en-US'],
    })),
    androidTriggerOfflineModelDownload: jest.fn(async () => ({ status: 'download_success' })),
    setAudioSessionActiveIOS: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    emit: (eventName, payload) => emitter.emit(eventName, payload),
    listSubscribedEvents: () => emitter.eventNames(),
  };
}
