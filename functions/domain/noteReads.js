// The `readNoteKeys` setting lists the latest versions of coach notes that an athlete has opened.

// firestore.rules has the same limit.
export const MAX_READ_NOTE_KEYS = 200;

/** Keys sort by time. An edit changes the key, so the note is unread again. */
export function getNoteKey({ id, writtenAt }) {
  return `${writtenAt}_${id}`;
}

/** The result is the same in whichever order two phones upload. */
export function combineReadNoteKeys(keys, addedKeys) {
  return [...new Set([...keys, ...addedKeys])].sort().slice(-MAX_READ_NOTE_KEYS);
}

/** A note that is older than every key of a full list counts as read. */
export function isNoteUnread(note, { id: uid, readNoteKeys }) {
  if (note.writtenAt === null || note.coachId === uid) return false;
  const key = getNoteKey(note);
  const isEvicted = readNoteKeys.length >= MAX_READ_NOTE_KEYS && key < readNoteKeys[0];
  return !isEvicted && !readNoteKeys.includes(key);
}
