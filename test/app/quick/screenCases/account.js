import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { notificationCenter } from '../../support/fakeNotifications';
import { expectText, fillInputs, openTab, tapControls } from '../support/app';
import { changeNetwork, dispatchEvent, NO_NETWORK, WIFI } from '../support/device';
import { auth, library, USER } from '../support/fakeAuth';
import { server } from '../support/fakeFirestore';
import { callFunction } from '../support/fakeFunctions';

async function editNotesOffline() {
  await changeNetwork(NO_NETWORK);
  await openTab('Log');
  await tapControls(/Randori/, 'Edit');
  await fillInputs({ Notes: 'Edited here' });
  await tapControls('Save');
}

export const ACCOUNT_CASES = {
  AccountSettingsScreen: {
    controlNames: ['Settings'],
    async runMainAction() {
      await tapControls(/Forest/);
      expect(server.getDocument('users/aiko').theme).toBe('forest');
    },
  },
  EditProfileScreen: {
    controlNames: ['Settings', /@matside/],
    async runMainAction() {
      await fillInputs({ Name: 'Aiko Mori' });
      await tapControls('Save');
      expect(server.getDocument('users/aiko').displayName).toBe('Aiko Mori');
    },
  },
  ChangeEmailScreen: {
    controlNames: ['Settings', /@matside/, 'Change email'],
    async runMainAction() {
      await fillInputs({ 'New email': 'mori@matside.test' });
      await tapControls('Send link');
      expect(library.verifyBeforeUpdateEmail).toHaveBeenCalledWith(USER, 'mori@matside.test');
    },
  },
  JoinTeamScreen: {
    controlNames: ['Settings', /^Join a team/],
    async runMainAction() {
      callFunction.mockResolvedValue({ teamName: 'Riverside', coachName: 'Elena' });
      await fillInputs({ 'Team code': 'wq9klw' });
      await tapControls('Join team');
      expectText('You joined Riverside, coached by Elena');
    },
  },
  RemindersScreen: {
    controlNames: ['Settings', /^Reminders/],
    async runMainAction() {
      await tapControls(/Daily check-in/);
      expect(notificationCenter.listPending()[0].identifier).toMatch(/^checkIn/);
    },
  },
  ExportScreen: {
    controlNames: ['Settings', /^Export your data/],
    async runMainAction() {
      await tapControls(/^Sessions/);
      expect(await new File(shareAsync.mock.lastCall[0]).text()).toContain('Late on the sweep');
    },
  },
  PrivacyScreen: {
    controlNames: ['Settings', /^Privacy/],
    runMainAction: () => expectText(/No audio is recorded/),
  },
  OutboxScreen: {
    async setUp() {
      await editNotesOffline();
      await tapControls('Back');
      await openTab('Home');
    },
    controlNames: ['Settings', /^Sync/],
    async runMainAction() {
      expectText('Edited here');
      await changeNetwork(WIFI);
      expectText('All synced');
    },
  },
  ConflictScreen: {
    async setUp() {
      await editNotesOffline();
      await dispatchEvent(() => server.writeDocuments({ 'sessions/randori': { notes: 'Other' } }));
      await changeNetwork(WIFI);
    },
    controlNames: ['Choose a version'],
    async runMainAction() {
      await tapControls(/This phone/, 'Save');
      expect(server.getDocument('sessions/randori').notes).toBe('Edited here');
    },
  },
  AccountLoadingScreen: {
    launchOptions: { connectionState: 'dead' },
    async runMainAction() {
      await tapControls('Sign out');
      expect(auth.currentUser).toBeNull();
    },
  },
  DeletingAccountScreen: {
    setUp() {
      callFunction.mockRejectedValueOnce({ code: 'functions/deadline-exceeded' });
    },
    controlNames: ['Settings', 'Delete account', 'Delete everything'],
    async runMainAction() {
      await tapControls('Try again');
      expectText('Create an account');
    },
  },
  AccountDeletedScreen: {
    setUp: () => dispatchEvent(() => server.writeDocuments({ 'users/aiko': null })),
    async runMainAction() {
      await tapControls('Erase from this phone');
      expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(USER.uid))).toEqual([]);
    },
  },
};
