import { expectText, fillInputs, tapControls } from '../support/app';
import { COACH } from '../support/documents';
import { server } from '../support/fakeFirestore';
import { callFunction } from '../support/fakeFunctions';

const launchOptions = { documents: COACH };

export const COACH_CASES = {
  SquadScreen: {
    launchOptions,
    async runMainAction() {
      await tapControls(/^Sort/, 'Last session');
      expectText('Sort: Last session');
    },
  },
  AthleteScreen: {
    launchOptions,
    controlNames: [/^Ben/],
    async runMainAction() {
      await tapControls('Calendar');
      expectText('March 2026');
    },
  },
  AthleteSessionScreen: {
    launchOptions,
    controlNames: [/^Ben/, /Randori/],
    async runMainAction() {
      await fillInputs({ Note: 'Good grips.' });
      await tapControls('Add note');
      expect(server.listDocuments('coachNotes')).toMatchObject([
        { athleteId: 'ben', body: 'Good grips.' },
      ]);
    },
  },
  EditNoteScreen: {
    launchOptions,
    async setUp() {
      await tapControls(/^Ben/, /Randori/);
      await fillInputs({ Note: 'Good grips.' });
      await tapControls('Add note');
    },
    controlNames: ['Edit note'],
    async runMainAction() {
      await fillInputs({ Note: 'Good sweep.' });
      await tapControls('Save');
      expect(server.listDocuments('coachNotes')).toMatchObject([{ body: 'Good sweep.' }]);
    },
  },
  TeamScreen: {
    launchOptions,
    controlNames: ['Manage team'],
    async runMainAction() {
      await tapControls('Regenerate', 'Regenerate');
      expect(callFunction).toHaveBeenCalledWith('regenerateTeamCode', { teamId: 'riverside' });
    },
  },
  TeamFormScreen: {
    launchOptions,
    controlNames: ['Manage team', 'Rename team'],
    async runMainAction() {
      await fillInputs({ 'Team name': 'Hillside' });
      await tapControls('Save');
      expect(callFunction).toHaveBeenCalledWith('renameTeam', {
        teamId: 'riverside',
        name: 'Hillside',
      });
    },
  },
};
