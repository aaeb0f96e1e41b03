// A name is one line with a visible character. isSingleLine in firestore.rules has the same sets.

// An embedding, override or isolate would also reorder the text around the name.
const BIDI_CONTROL_PATTERN = /[\u202a-\u202e\u2066-\u2069]/g;
const GAP_PATTERN = /[\p{Z}\p{Cc}]{2,}|[\p{Cc}\u2028\u2029]/gu;
// The Hangul fillers and the blank Braille cell are letters or symbols that draw nothing.
const VISIBLE_PATTERN = /[^\p{Z}\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

// For each collection's names, what shows in place of a stored one that is invisible.
const NAME_PLACEHOLDERS = {
  users: { displayName: 'Unnamed' },
  athleteProfiles: { displayName: 'Unnamed', teamName: 'Unnamed team', coachName: 'Unnamed' },
  teams: { name: 'Unnamed team' },
  competitions: { name: 'Unnamed event', weightClass: '' },
  coachNotes: { coachName: 'Unnamed' },
};

/** Returns `text` as one trimmed line, or '' if none of it is visible. */
export function toSingleLine(text) {
  if (!VISIBLE_PATTERN.test(text)) return '';
  return text.replace(BIDI_CONTROL_PATTERN, '').replace(GAP_PATTERN, ' ').trim();
}

/** Returns `document` with each name as one visible line. Release 1.0.0 stored any text. */
export function normalizeNames(collection, document) {
  if (!NAME_PLACEHOLDERS[collection]) return document;
  const names = Object.entries(NAME_PLACEHOLDERS[collection])
    .filter(([field]) => typeof document[field] === 'string')
    .map(([field, placeholder]) => [field, toSingleLine(document[field]) || placeholder]);
  return { ...document, ...Object.fromEntries(names) };
}
