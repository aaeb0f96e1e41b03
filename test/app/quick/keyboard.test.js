import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import KeyboardSafeView from '../../../src/components/screen/KeyboardSafeView';
import { launchApp, openTab, tapControls } from './support/app';
import { hideKeyboard, KEYBOARD_HEIGHT, showKeyboard, WINDOW_HEIGHT } from './support/device';

const getScrollView = () => screen.UNSAFE_getAllByType(ScrollView).at(-1);

function reportHeight(view, height) {
  fireEvent(view, 'layout', { nativeEvent: { layout: { height } } });
}

function measureBottomPadding() {
  const frame = screen.UNSAFE_getAllByType(KeyboardSafeView).at(-1).findByType(View);
  reportHeight(frame, WINDOW_HEIGHT);
  return StyleSheet.flatten(frame.props.style).paddingBottom;
}

/** Jest has no layout, so this gives the focused input a position in the scroll content. */
function setFocusedInputTop(top) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_contentView, onMeasure) => onMeasure(0, top, 300, 50),
  });
}

describe('the main button', () => {
  beforeEach(() => launchApp({ user: null }));

  test('follows the keyboard up and down', async () => {
    await showKeyboard();
    expect(measureBottomPadding()).toBe(KEYBOARD_HEIGHT);
    await hideKeyboard();
    expect(measureBottomPadding()).toBe(0);
  });

  test('clears a keyboard that was open before its screen', async () => {
    await showKeyboard();
    await tapControls('Email me a link');
    expect(measureBottomPadding()).toBe(KEYBOARD_HEIGHT);
  });
});

describe('a form', () => {
  beforeEach(async () => {
    await launchApp();
    await tapControls('Start', /^Cardio/);
    await showKeyboard();
  });

  test('scrolls to a focused field that the keyboard would hide', () => {
    setFocusedInputTop(400);
    reportHeight(getScrollView(), 200);
    expect(getScrollView().instance.scrollTo.mock.calls).toEqual([[{ y: 290 }]]);
  });

  test('does not scroll to a field that is in view', () => {
    setFocusedInputTop(60);
    reportHeight(getScrollView(), 200);
    expect(getScrollView().instance.scrollTo).not.toHaveBeenCalled();
  });

  test('scrolls when the focus moves under an open keyboard', () => {
    setFocusedInputTop(60);
    reportHeight(getScrollView(), 200);
    setFocusedInputTop(180);
    fireEvent(getScrollView(), 'focus');
    expect(getScrollView().instance.scrollTo.mock.calls).toEqual([[{ y: 70 }]]);
  });

  test('closes the keyboard on a drag', () => {
    expect(getScrollView().props.keyboardDismissMode).toBe('on-drag');
  });

  test('closes the keyboard for a dialog', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await tapControls('Discard');
    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

test('the search list closes the keyboard on a drag', async () => {
  await launchApp();
  await openTab('Log');
  expect(getScrollView().props.keyboardDismissMode).toBe('on-drag');
});
