import { fireEvent, screen } from '@testing-library/react-native';
import { requireOptionalNativeModule } from 'expo';
import { Linking } from 'react-native';
import { createFakeRecognizer } from '../support/fakeRecognizer';
import { expectText, fillInputs, getInput, launchApp, tapControls } from './support/app';
import { changeAppState, dispatchEvent } from './support/device';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: jest.fn(),
}));

let recognizer;

const holdMicrophone = () =>
  dispatchEvent(() => fireEvent(screen.getByLabelText('Dictate'), 'pressIn'));
const emitEvent = (eventName, payload) => dispatchEvent(() => recognizer.emit(eventName, payload));
const emitResult = (transcript) => emitEvent('result', { results: [{ transcript }] });

beforeEach(async () => {
  recognizer = createFakeRecognizer();
  requireOptionalNativeModule.mockReturnValue(recognizer);
  await launchApp();
  await tapControls('Start', /^Gym/);
});

test('says "Listening…" only once the microphone is open', async () => {
  await holdMicrophone();
  expect(getInput('Notes')).toHaveProp('placeholder', 'Starting the mic…');
  await emitEvent('start');
  expect(getInput('Notes')).toHaveProp('placeholder', 'Listening…');
});

test('keeps a last word that ends after the release', async () => {
  await holdMicrophone();
  await emitEvent('start');
  await emitResult('Good');
  await dispatchEvent(() => fireEvent(screen.getByLabelText('Stop dictating'), 'pressOut'));
  expect(recognizer.stop).not.toHaveBeenCalled();

  await emitResult('Good grips');

  expect(getInput('Notes')).toHaveDisplayValue('Good grips');
});

test('closes the microphone in the background', async () => {
  await holdMicrophone();
  await emitEvent('start');
  await changeAppState('background');
  expect(recognizer.stop).toHaveBeenCalledTimes(1);
});

describe('with the microphone denied', () => {
  beforeEach(() => {
    recognizer.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
    recognizer.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
    return holdMicrophone();
  });

  test('explains it, and typing still works', async () => {
    expectText(/^Dictation needs the microphone/);
    await fillInputs({ Notes: 'Typed' });
    expect(getInput('Notes')).toHaveDisplayValue('Typed');
  });

  test('offers the phone settings', async () => {
    await tapControls('Open phone settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
