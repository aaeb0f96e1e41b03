import { createSession } from '../../domain/support/records';
import {
  expectNoText,
  expectText,
  fillInputs,
  launchApp,
  openTab,
  tapControls,
} from './support/app';
import { advanceTime, changeAppState, dispatchEvent } from './support/device';
import { ATHLETE, COACH, toSessionDocument } from './support/documents';
import { server } from './support/fakeFirestore';

const SETTLE_MS = 1000;

function buildNotedAthlete(sessionDate) {
  const writtenAt = new Date('2026-03-05T09:00:00Z');
  return {
    ...ATHLETE,
    'sessions/noted': toSessionDocument(createSession(sessionDate)),
    'coachNotes/note': {
      athleteId: 'aiko',
      sessionId: 'noted',
      coachId: 'elena',
      coachName: 'Elena Petrova',
      body: 'Chest up.',
      createdAt: writtenAt,
      writtenAt,
    },
  };
}

test('Home shows a note on a two-year-old session until it is opened', async () => {
  await launchApp({ documents: buildNotedAthlete('2024-03-05') });
  await tapControls(/New note from Elena/);
  expectText('Coach notes');

  await tapControls('Back');
  await advanceTime(SETTLE_MS);
  expectNoText('New note from Elena');
});

describe('a note that arrives while its session is open', () => {
  const { 'coachNotes/note': note, ...documents } = buildNotedAthlete('2026-03-05');
  const deliverNote = () => dispatchEvent(() => server.writeDocuments({ 'coachNotes/note': note }));

  beforeEach(async () => {
    await launchApp({ documents });
    await openTab('Calendar');
    await tapControls(/Randori/);
  });

  test('is labelled as new', async () => {
    await deliverNote();
    await advanceTime(SETTLE_MS);
    expectText('New');
  });

  test('stays unread until the app is in the foreground', async () => {
    await changeAppState('background');
    await deliverNote();
    await advanceTime(SETTLE_MS);
    expect(server.getDocument('users/aiko').readNoteKeys).toBeUndefined();

    await changeAppState('active');
    await advanceTime(SETTLE_MS);
    expect(server.getDocument('users/aiko').readNoteKeys).toHaveLength(1);
  });
});

test('a Calendar row marks an unread note', async () => {
  await launchApp({ documents: buildNotedAthlete('2026-03-05') });
  await openTab('Calendar');
  expectText('New coach note');
});

test('the question before deleting a session mentions its note', async () => {
  await launchApp({ documents: buildNotedAthlete('2026-03-03') });
  await tapControls(/New note from Elena/, 'Delete');
  expectText(/^This also deletes its coach note\./);
});

test('the question before leaving a team says when its notes are lost', async () => {
  const team = { teamId: 'team', teamName: 'Riverside', coachId: 'elena', coachName: 'Elena' };
  const profile = { ...ATHLETE['athleteProfiles/aiko'], ...team };
  await launchApp({ documents: { ...ATHLETE, 'athleteProfiles/aiko': profile } });
  await tapControls('Settings', 'Leave team');
  expectText(/unless they delete their account/);
});

test('a double tap on Add note gives one note and no error', async () => {
  await launchApp({ documents: COACH });
  await tapControls(/^Ben/);
  await advanceTime(SETTLE_MS);
  await tapControls(/Randori/);
  await advanceTime(SETTLE_MS);
  await fillInputs({ Note: 'Chest up.' });
  await tapControls('Add note', 'Add note');
  await advanceTime(SETTLE_MS);

  expect(server.listDocuments('coachNotes')).toHaveLength(1);
  expectNoText('Write a note first.');
});
