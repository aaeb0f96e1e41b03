import { expectNoText, expectText, launchApp, slideRpe, tapControls } from './support/app';
import { server } from './support/fakeFirestore';

const TOAST_MESSAGE = 'Your session didn’t sync. Nothing is lost.';

beforeEach(async () => {
  await launchApp();
  await tapControls('Start', 'Log a past session', 'Cardio', 'Run');
  await slideRpe(6);
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  server.setWritesRefused(true);
  await tapControls('Save');
  server.setWritesRefused(false);
  warnSpy.mockRestore();
  expectText(TOAST_MESSAGE);
});

describe('the toast of a failed sync closes', () => {
  test('when it is dismissed', async () => {
    await tapControls('Dismiss message');
    expectNoText(TOAST_MESSAGE);
  });

  test('when the remedy is opened', async () => {
    await tapControls('Done', 'Your session didn’t sync');
    expectNoText(TOAST_MESSAGE);
  });

  test('when no failure is left', async () => {
    await tapControls('Discard', 'Discard');
    expectNoText(TOAST_MESSAGE);
  });
});
