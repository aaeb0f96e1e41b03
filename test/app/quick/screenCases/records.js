import { expectText, fillInputs, pickDate, tapControls } from '../support/app';
import { server } from '../support/fakeFirestore';

export const RECORD_CASES = {
  CheckInScreen: {
    controlNames: [/^How are you today/],
    async runMainAction() {
      await tapControls('Sleep 4', 'Energy 4', 'Soreness 2', 'Mood 4', 'Stress 2', 'Save');
      expect(server.getDocument('checkIns/aiko_2026-03-05')).toMatchObject({ sleep: 4, stress: 2 });
    },
  },
  CheckInsScreen: {
    controlNames: ['Check-ins'],
    async runMainAction() {
      await tapControls(/Fill in a missed day/);
      await pickDate(new Date(2026, 2, 2, 12));
      expectText('Monday 2 March');
    },
  },
  InjuriesScreen: {
    controlNames: ['Injuries'],
    async runMainAction() {
      await tapControls(/Knee/);
      expectText('Edit injury');
    },
  },
  InjuryFormScreen: {
    controlNames: ['Injuries', 'Add injury'],
    async runMainAction() {
      await tapControls('Shoulder', 'Moderate', 'Save');
      expect(server.listDocuments('injuries')).toContainEqual(
        expect.objectContaining({ bodyPart: 'shoulder', severity: 'moderate' }),
      );
    },
  },
  CompetitionsScreen: {
    controlNames: ['Competitions'],
    async runMainAction() {
      await tapControls(/City Open/);
      expectText('Edit competition');
    },
  },
  CompetitionFormScreen: {
    controlNames: ['Competitions', /City Open/],
    async runMainAction() {
      await fillInputs({ 'Event name': 'County Open' });
      await tapControls('Regional', 'Save');
      expect(server.getDocument('competitions/open')).toMatchObject({
        name: 'County Open',
        level: 'regional',
      });
    },
  },
};
