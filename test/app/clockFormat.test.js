import { act, render, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { ClockProvider, useToday } from '../../src/state/ClockContext';
import { ServicesContext } from '../../src/state/ServicesContext';
import { formatClockTime } from '../../src/utils/dateText';

function StartLabel() {
  return <Text>{`${useToday()} ${formatClockTime(1110)}`}</Text>;
}

test('a mounted time follows a change of the clock setting on return to the app', () => {
  const readUses24HourClock = jest.fn(() => true);
  render(
    <ServicesContext value={{ readUses24HourClock }}>
      <ClockProvider>
        <StartLabel />
      </ClockProvider>
    </ServicesContext>,
  );
  expect(screen.getByText(/18:30$/)).toBeOnTheScreen();

  readUses24HourClock.mockReturnValue(false);
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(screen.getByText(/6:30 PM$/)).toBeOnTheScreen();
});
