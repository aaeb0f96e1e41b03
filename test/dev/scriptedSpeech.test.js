import { createScriptedSpeech } from '../../dev/browser/scriptedSpeech';

function startDictation(script) {
  const listeners = { onStart: jest.fn(), onText: jest.fn(), onEnd: jest.fn() };
  return { ...listeners, ...createScriptedSpeech(() => script).startDictation(listeners) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('scripted speech', () => {
  test('gives the whole transcript so far with each word', () => {
    const { onText } = startDictation({ transcript: 'Good grips' });
    jest.advanceTimersByTime(1000);
    expect(onText.mock.calls).toEqual([['Good'], ['Good grips']]);
  });

  test('ends with the transcript when stopped', () => {
    const { onEnd, stop } = startDictation({ transcript: 'Good grips' });
    jest.advanceTimersByTime(1000);
    stop();
    jest.runAllTimers();
    expect(onEnd.mock.calls).toEqual([[{ transcript: 'Good grips', failure: null }]]);
  });

  test('ends exactly once when stopped after a scripted failure', () => {
    const { onEnd, stop } = startDictation({ failure: 'permission-denied' });
    jest.runAllTimers();
    stop();
    jest.runAllTimers();
    expect(onEnd.mock.calls).toEqual([[{ transcript: '', failure: 'permission-denied' }]]);
  });
});
