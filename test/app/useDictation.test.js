import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';
import { ServicesContext } from '../../src/state/ServicesContext';
import { useDictation } from '../../src/hooks/session/useDictation';

const speech = { startDictation: jest.fn(() => ({ stop: jest.fn() })) };

let result;

function useDictatedText() {
  const [text, setText] = useState('Typed.');
  return { text, setText, ...useDictation(text, setText) };
}

/** Returns the { onText, onEnd } callbacks of the hold. */
function holdAndRelease(interimTranscript) {
  act(() => result.current.startListening());
  const [callbacks] = speech.startDictation.mock.lastCall;
  act(() => callbacks.onText(interimTranscript));
  act(() => result.current.stopListening());
  return callbacks;
}

beforeEach(() => {
  const Wrapper = ({ children }) => (
    <ServicesContext value={{ speech }}>{children}</ServicesContext>
  );
  ({ result } = renderHook(useDictatedText, { wrapper: Wrapper }));
});

test('the final transcript replaces the interim one and keeps text typed since', () => {
  const { onEnd } = holdAndRelease('good grip');
  act(() => result.current.setText('Typed. good grip!'));
  act(() => onEnd({ transcript: 'Good grips', failure: null }));

  expect(result.current.text).toBe('Typed. Good grips!');
});

test('a second hold can begin before the first has ended', () => {
  const firstHold = holdAndRelease('first');
  holdAndRelease('second');
  act(() => firstHold.onEnd({ transcript: 'first round,', failure: null }));

  expect(result.current.text).toBe('Typed. first round, second');
});
