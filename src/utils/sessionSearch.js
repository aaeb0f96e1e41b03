// Caches by record identity, so that each keystroke does not normalize every note again.
const normalizedNotes = new WeakMap();

/** Removes letter case, Latin accents, apostrophe style and repeated spaces. */
function normalizeText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function getNormalizedNotes(session) {
  if (!normalizedNotes.has(session)) normalizedNotes.set(session, normalizeText(session.notes));
  return normalizedNotes.get(session);
}

/** Keeps the sessions of `kind` ('all' for any) whose notes contain every word of `searchText`. */
export function searchSessions(sessions, { kind, searchText }) {
  const words = normalizeText(searchText).split(' ').filter(Boolean);
  return sessions.filter(
    (session) =>
      (kind === 'all' || session.kind === kind) &&
      words.every((word) => getNormalizedNotes(session).includes(word)),
  );
}
