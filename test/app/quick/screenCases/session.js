import {
  expectNoText,
  expectText,
  fillInputs,
  finishLiveSession,
  openTab,
  slideRpe,
  tapControls,
} from '../support/app';
import { ATHLETE, COACH, NEW_ATHLETE } from '../support/documents';
import { server } from '../support/fakeFirestore';

const BOTH_ROLES = {
  ...ATHLETE,
  ...COACH,
  'users/aiko': { ...ATHLETE['users/aiko'], isCoach: true },
};

export const SESSION_CASES = {
  HomeScreen: {
    launchOptions: { documents: BOTH_ROLES },
    async runMainAction() {
      await tapControls('Coaching');
      expectText('Ben');
    },
  },
  AthleteHomeScreen: {
    async runMainAction() {
      await tapControls('Start', /^Cardio/);
      expectText('00:00');
    },
  },
  LiveSessionScreen: {
    launchOptions: { documents: NEW_ATHLETE },
    controlNames: ['Start', /^Gym/],
    async runMainAction() {
      await finishLiveSession({ durationMin: 45, rpe: 7 });
      expect(server.listDocuments('sessions')).toMatchObject([{ kind: 'gym', load: 315 }]);
    },
  },
  SessionSavedScreen: {
    launchOptions: { documents: NEW_ATHLETE },
    async setUp() {
      await tapControls('Start', /^Gym/);
      await finishLiveSession({ durationMin: 45, rpe: 7 });
    },
    async runMainAction() {
      await tapControls('Decrease duration', 'Done');
      expect(server.listDocuments('sessions')).toMatchObject([{ durationMin: 44 }]);
    },
  },
  SessionFormScreen: {
    launchOptions: { documents: NEW_ATHLETE },
    controlNames: ['Log a session'],
    async runMainAction() {
      await tapControls(/Newaza/, '60 minutes');
      await slideRpe(6);
      await tapControls('Save');
      expect(server.listDocuments('sessions')).toMatchObject([{ judoType: 'newaza', load: 360 }]);
    },
  },
  LogScreen: {
    setUp: () => openTab('Log'),
    async runMainAction() {
      await fillInputs({ 'Search notes': 'hypertrophy' });
      expectText(/Hypertrophy/);
      expectNoText('Randori');
    },
  },
  SessionDetailScreen: {
    setUp: () => openTab('Log'),
    controlNames: [/Randori/],
    async runMainAction() {
      await tapControls('Delete', 'Delete');
      expect(server.getDocument('sessions/randori')).toBeUndefined();
    },
  },
};
