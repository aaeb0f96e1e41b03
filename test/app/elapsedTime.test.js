import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { startTimer } from '../../src/domain/timer';
import ElapsedTime from '../../src/components/session/ElapsedTime';
import LiveLoadPreview from '../../src/components/session/LiveLoadPreview';

jest.mock('../../src/state/useRecords', () => ({ useUnits: () => 'metric' }));

const START_INSTANT = Date.parse('2026-03-05T18:00:00Z');
const TIMER = startTimer(START_INSTANT);

function advanceSeconds(secondCount) {
  for (let index = 0; index < secondCount; index += 1) act(() => jest.advanceTimersByTime(1000));
}

beforeEach(() => jest.useFakeTimers({ now: START_INSTANT }));
afterEach(() => jest.useRealTimers());

test('the timer ticks every second', () => {
  render(<ElapsedTime timer={TIMER} />);
  advanceSeconds(61);

  expect(screen.getByText('01:01')).toBeOnTheScreen();
});

test('the timer reads zero after the clock moves back', () => {
  render(<ElapsedTime timer={TIMER} />);
  jest.setSystemTime(START_INSTANT - 3_600_000);
  advanceSeconds(2);

  expect(screen.getByText('00:00')).toBeOnTheScreen();
});

test('the load preview re-renders only when the rounded minute changes', () => {
  const handleRender = jest.fn();
  render(
    <Profiler id="preview" onRender={handleRender}>
      <LiveLoadPreview
        session={{ timer: TIMER, values: { kind: 'gym', rpe: 7, durationMin: '' } }}
      />
    </Profiler>,
  );
  advanceSeconds(120);

  expect(screen.getByText('2 min × RPE 7 = 14 load')).toBeOnTheScreen();
  expect(handleRender).toHaveBeenCalledTimes(2);
});
