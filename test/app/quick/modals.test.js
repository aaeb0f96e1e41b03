import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Scrim from '../../../src/components/modal/Scrim';
import TouchGuard from '../../../src/components/TouchGuard';
import { createSession } from '../../domain/support/records';
import {
  expectNoText,
  expectText,
  fillInputs,
  launchApp,
  pickDate,
  slideRpe,
  tapControls,
} from './support/app';
import { advanceTime, dispatchEvent, pressHardwareBack } from './support/device';
import { toSessionDocument } from './support/documents';
import { server } from './support/fakeFirestore';

const SHEET_TITLE = 'Start a session';
const PROMOTION_TITLE = /^Yellow .*earned/;
const SHEET_HEIGHT = 400;

const countModals = () => screen.UNSAFE_queryAllByType(Scrim).length;

function areTouchesBlocked() {
  return screen.UNSAFE_getAllByType(TouchGuard).some((guard) => guard.children.length > 0);
}

function receiveSession(session) {
  return dispatchEvent(() => server.writeDocuments({ 'sessions/new': toSessionDocument(session) }));
}

const receivePromotion = () => receiveSession(createSession('2026-03-03', { durationMin: 400 }));

async function releaseSheet(gestureEvent) {
  const layout = { height: SHEET_HEIGHT };
  const getDetector = () => screen.UNSAFE_getAllByType(GestureDetector)[0];
  fireEvent(getDetector(), 'layout', { nativeEvent: { layout } });
  await dispatchEvent(() => getDetector().props.gesture.handlers.onEnd(gestureEvent, true));
}

beforeEach(() => launchApp());

describe('the modal host', () => {
  test('shows a promotion after "Save anyway", with no native Modal', async () => {
    const startedAt = Date.now() - 370 * 60_000;
    await receiveSession(createSession('2026-03-05', { startedAt, durationMin: 370 }));
    await tapControls('Log a session', '60 minutes', /^Start time/);
    await pickDate(new Date(2024, 0, 10, 18));
    await slideRpe(5);

    await tapControls('Save', 'Save anyway');

    expectText(PROMOTION_TITLE);
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });

  test('queues a promotion behind an open sheet', async () => {
    await tapControls('Start');
    await receivePromotion();
    expect(countModals()).toBe(1);
    expectText(SHEET_TITLE);

    await tapControls('Close');

    expectText(PROMOTION_TITLE);
  });

  test('guards a queued dialog from touches as it opens, not as it is queued', async () => {
    await tapControls('Start');
    await receivePromotion();
    expect(areTouchesBlocked()).toBe(false);

    await tapControls('Close');

    expect(areTouchesBlocked()).toBe(true);
  });

  test('guards the screen beneath a dialog that has just closed', async () => {
    await receivePromotion();
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Continue' })));
    expect(areTouchesBlocked()).toBe(true);
  });

  test('hides the screen behind a modal from a screen reader', async () => {
    await tapControls('Start');
    expectNoText(/, Aiko$/);
  });

  test('moves the screen reader to the title', async () => {
    await tapControls('Start');
    fireEvent(screen.getByText(SHEET_TITLE), 'layout');
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      expect.anything(),
      'focus',
    );
  });
});

describe('a sheet', () => {
  beforeEach(() => tapControls('Start'));

  test.each([
    ['closes on a short flick down', { translationY: 30, velocityY: 900 }, 0],
    ['closes on a slow drag past half its height', { translationY: 220, velocityY: 0 }, 0],
    ['stays after a short, slow drag', { translationY: 100, velocityY: 50 }, 1],
    ['stays after a flick back up', { translationY: 220, velocityY: -900 }, 1],
  ])('%s', async (_name, gestureEvent, expectedModalCount) => {
    await releaseSheet(gestureEvent);
    expect(countModals()).toBe(expectedModalCount);
  });

  test('gives way at once to a dialog that opens while it slides out', async () => {
    await act(async () => fireEvent.press(screen.getByRole('button', { name: /^Gym/ })));
    fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
    expectText('Discard this session?');
  });

  test('stays until it has slid out', async () => {
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Close' })));
    expect(countModals()).toBe(1);
    await advanceTime(300);
    expect(countModals()).toBe(0);
  });
});

describe('the date picker', () => {
  const getPicker = () => screen.UNSAFE_getByType(DateTimePicker);
  beforeEach(() => tapControls('Injuries', /Knee/, /^Onset date/));

  test('offers no day after today', () => {
    expect(getPicker().props.maximumDate).toEqual(new Date(2026, 2, 5, 23, 59));
  });

  test('gives the picked date to the form', async () => {
    await pickDate(new Date(2026, 1, 3, 12));
    await tapControls('Save');
    expect(server.getDocument('injuries/knee').onsetDate).toBe('2026-02-03');
  });

  test('keeps the date when cancelled', async () => {
    if (Platform.OS === 'ios') await tapControls('Cancel');
    else await dispatchEvent(getPicker().props.onDismiss);
    expect(screen.UNSAFE_queryAllByType(DateTimePicker)).toHaveLength(0);
    expectText(/20 Feb/);
  });
});

if (Platform.OS === 'android') {
  describe('hardware Back', () => {
    test('closes a dialog and keeps its screen', async () => {
      await tapControls('Settings', 'Delete account');
      await pressHardwareBack();
      expect(countModals()).toBe(0);
      expectText('Delete account');
    });

    test('leaves a screen', async () => {
      await tapControls('Settings');
      await pressHardwareBack();
      expectNoText('Delete account');
    });

    test('asks before it discards typed text', async () => {
      await tapControls('Injuries', 'Add injury');
      await fillInputs({ Notes: 'Twisted it' });
      await pressHardwareBack();
      expectText('Leave without saving?');
    });
  });
}

if (Platform.OS === 'ios') {
  test('the VoiceOver escape gesture closes a sheet', async () => {
    await tapControls('Start');
    await dispatchEvent(() => fireEvent(screen.getByText(SHEET_TITLE), 'accessibilityEscape'));
    expect(countModals()).toBe(0);
  });
}
