import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import FeedbackProvider from '../../src/components/feedback/FeedbackProvider';
import Overlay from '../../src/components/Overlay';
import TouchGuard from '../../src/components/TouchGuard';
import { useFeedback } from '../../src/state/FeedbackContext';
import ThemeProvider from '../../src/theme/ThemeProvider';

const CONFIRMATION = { title: 'Remove?', message: 'It is final.', confirmLabel: 'Remove' };

function Providers({ children }) {
  return (
    <ThemeProvider theme="navy" setColorScheme={jest.fn()}>
      <FeedbackProvider>{children}</FeedbackProvider>
    </ThemeProvider>
  );
}

function isDialogGuarded() {
  return screen.UNSAFE_getByType(Overlay).findByType(TouchGuard).children.length > 0;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a queued dialog ignores touches as it opens, even with the same title', () => {
  const { result } = renderHook(useFeedback, { wrapper: Providers });
  act(() => {
    result.current.confirmAction(CONFIRMATION);
    result.current.confirmAction(CONFIRMATION);
  });
  act(() => jest.advanceTimersByTime(1000));
  expect(isDialogGuarded()).toBe(false);

  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(isDialogGuarded()).toBe(true);
});
