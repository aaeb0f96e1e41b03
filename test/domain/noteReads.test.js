import {
  combineReadNoteKeys,
  getNoteKey,
  isNoteUnread,
  MAX_READ_NOTE_KEYS,
} from '../../functions/domain/noteReads';
import { applyRecordDefaults } from '../../functions/domain/records/recordTypes';

const NOTE = { id: 'note', coachId: 'coach', writtenAt: Date.parse('2026-03-05T18:00Z') };

function createReader(readNotes) {
  return { id: 'athlete', readNoteKeys: combineReadNoteKeys([], readNotes.map(getNoteKey)) };
}

function createLaterNotes(count) {
  return Array.from({ length: count }, (_, index) => ({
    ...NOTE,
    id: `later${index}`,
    writtenAt: NOTE.writtenAt + index + 1,
  }));
}

test('an opened note is read', () => {
  expect(isNoteUnread(NOTE, createReader([NOTE]))).toBe(false);
});

test('a note stays unread when later ones are opened', () => {
  expect(isNoteUnread(NOTE, createReader(createLaterNotes(MAX_READ_NOTE_KEYS - 1)))).toBe(true);
});

test('an edited note is unread again', () => {
  expect(isNoteUnread({ ...NOTE, writtenAt: NOTE.writtenAt + 1 }, createReader([NOTE]))).toBe(true);
});

test('a note that 1.0.0 stored is read', () => {
  const storedNote = applyRecordDefaults('coachNotes', { id: 'note', coachId: 'coach' });
  expect(isNoteUnread(storedNote, createReader([]))).toBe(false);
});

test("a coach's note on their own session is read", () => {
  expect(isNoteUnread({ ...NOTE, coachId: 'athlete' }, createReader([]))).toBe(false);
});

test('the list is bounded', () => {
  expect(createReader(createLaterNotes(500)).readNoteKeys).toHaveLength(MAX_READ_NOTE_KEYS);
});

test('the notes that the list drops stay read', () => {
  const notes = createLaterNotes(500);
  const reader = createReader(notes);
  expect(notes.filter((note) => isNoteUnread(note, reader))).toEqual([]);
});
