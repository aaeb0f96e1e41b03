import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { expectText, fillInputs, openTab, tapControls } from '../support/app';
import { server } from '../support/fakeFirestore';
import { callFunction } from '../support/fakeFunctions';

const BELT_CARD = /^(Belt progress|Training belt)/;

export const PROGRESS_CASES = {
  BeltScreen: {
    controlNames: [BELT_CARD],
    runMainAction: () => expectText('White · 62 points'),
  },
  StartingBeltScreen: {
    controlNames: [BELT_CARD, 'Correct starting belt'],
    async runMainAction() {
      await tapControls(/Green/, 'Save');
      expect(callFunction).toHaveBeenCalledWith('setStartingBelt', { startingBelt: 'green' });
    },
  },
  GradeScreen: {
    controlNames: [BELT_CARD, /grade/i],
    async runMainAction() {
      await fillInputs({ Grade: '1st kyu' });
      await tapControls('Save');
      expect(server.getDocument('users/aiko').grade).toBe('1st kyu');
    },
  },
  CalendarScreen: {
    setUp: () => openTab('Calendar'),
    async runMainAction() {
      await tapControls(/\b4 March/);
      expectText('Randori');
    },
  },
  StatsScreen: {
    setUp: () => openTab('Stats'),
    async runMainAction() {
      await tapControls('Previous week');
      expectText('420');
      await tapControls('Year');
      expectText('Where the time went');
    },
  },
  FocusBalanceScreen: {
    controlNames: [/Focus\s+balance/],
    async runMainAction() {
      await tapControls('4 weeks', /^Hypertrophy/);
      expectText('Last 4 weeks');
    },
  },
  FocusScreen: {
    controlNames: [/Focus\s+balance/, /^Hypertrophy/],
    async runMainAction() {
      await tapControls('Increase weekly target');
      expect(server.getDocument('users/aiko').focusTargets).toEqual({ hypertrophy: 1 });
    },
  },
  InsightsScreen: {
    controlNames: ['Insights'],
    runMainAction: () => expectText(/a load of 420/),
  },
  JourneyScreen: {
    controlNames: ['Journey'],
    async runMainAction() {
      await tapControls(/First training session/);
      expectText('Late on the sweep');
    },
  },
  TrophyRoomScreen: {
    controlNames: [/Trophy\s+room/],
    async runMainAction() {
      await tapControls(/City Open/);
      expectText('Edit competition');
    },
  },
  ShareCardScreen: {
    controlNames: [/Share\s+card/],
    async runMainAction() {
      captureRef.mockResolvedValue('file:///cache/card.png');
      await tapControls('Share');
      expect(shareAsync).toHaveBeenCalledTimes(1);
    },
  },
};
