import { expectText, tapControls } from '../support/app';
import { chooseFile } from '../support/documentPicker';
import { server } from '../support/fakeFirestore';

const LOG_TEXT = `Date,Activity,Minutes,RPE
2026-02-25,Gym,60,7
2026-02-26,Judo,90,6
2026-02-27,Judo,DNF,6`;

async function previewLog() {
  await tapControls('Settings', /^Import a log/);
  await chooseFile(LOG_TEXT);
}

export const IMPORT_CASES = {
  ImportScreen: {
    setUp: previewLog,
    async runMainAction() {
      await tapControls('Import 1 session');
      expect(server.listDocuments('sessions')).toContainEqual(
        expect.objectContaining({ localDate: '2026-02-26', load: 540 }),
      );
    },
  },
  RefusedRowsScreen: {
    setUp: previewLog,
    controlNames: [/^1 row can’t be read/],
    runMainAction: () => expectText(/^Row 4: the duration is .DNF./),
  },
  SkippedRowsScreen: {
    setUp: previewLog,
    controlNames: [/^1 is already in your log/],
    runMainAction: () => expectText('Row 2: Gym'),
  },
};
