import { screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet, View } from 'react-native';
import ToastHost from '../../../src/components/feedback/ToastHost';
import { TOUCH_TARGET } from '../../../src/theme/metrics';
import { expectNoText, launchApp, tapControls } from './support/app';
import { advanceTime } from './support/device';
import { COACH } from './support/documents';

const TOAST_PAGE_Y = 500;
const TOAST_HEIGHT = 60;

const getHost = () => screen.UNSAFE_getAllByType(ToastHost).at(-1);

function getToastStyle() {
  const styles = getHost()
    .findAllByType(View)
    .map((view) => StyleSheet.flatten(view.props.style));
  return styles.findLast((style) => style?.position === 'absolute');
}

function getToastPosition() {
  return getToastStyle().top === 0 ? 'header' : 'bottom';
}

/** Jest has no layout, so this gives the press a position on the screen. */
async function copyCodeAt(pageY) {
  getHost().findByType(View).props.onStartShouldSetResponderCapture({ nativeEvent: { pageY } });
  await tapControls('Copy');
}

beforeEach(async () => {
  await launchApp({ documents: COACH });
  await tapControls('Manage team');
  View.prototype.measure.mockImplementation((onMeasure) =>
    onMeasure(0, 0, 300, TOAST_HEIGHT, 0, TOAST_PAGE_Y),
  );
});

describe('a toast', () => {
  test('sits at the bottom of the body', async () => {
    await copyCodeAt(200);
    expect(getToastPosition()).toBe('bottom');
  });

  test('moves to the header rather than cover the pressed control', async () => {
    await copyCodeAt(TOAST_PAGE_Y + 10);
    expect(getToastPosition()).toBe('header');
  });

  test('leaves Back uncovered when it is over the header', async () => {
    await copyCodeAt(TOAST_PAGE_Y + 10);
    expect(getToastStyle().left).toBeGreaterThan(TOUCH_TARGET);
  });

  test('lets the end of the body scroll clear of it', async () => {
    await copyCodeAt(200);
    const { contentContainerStyle } = getHost().findByType(ScrollView).props;
    expect(StyleSheet.flatten(contentContainerStyle).paddingBottom).toBeGreaterThan(TOAST_HEIGHT);
  });

  test('follows the user to the next screen', async () => {
    await tapControls('Copy', 'Rename team');
    expect(screen.queryAllByText('Code copied', { includeHiddenElements: true }).length).toBe(1);
    expect(getHost().findAllByProps({ role: 'alert' }).length).toBeGreaterThan(0);
  });

  test('closes by itself', async () => {
    await tapControls('Copy');
    await advanceTime(3000);
    expectNoText('Code copied');
  });
});
