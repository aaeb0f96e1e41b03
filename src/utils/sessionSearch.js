import { CARDIO_MODE_LABELS, FOCUS_LABELS, KIND_LABELS } from '../../functions/domain/labels';
import {
  getSport,
  getSportLabel,
  getTrainingTypeLabel,
  listTrainingTypes,
} from '../../functions/domain/sports';
import { findExcerpt, listSearchTerms, normalizeText } from './textSearch';

// Caches by record identity, so that each keystroke does not normalize every note again.
const searchableTexts = new WeakMap();

function listSessionTexts(session) {
  const sport = getSport(session);
  return [
    session.notes,
    KIND_LABELS[session.kind],
    sport && getSportLabel(sport),
    ...listTrainingTypes(session).map((type) => getTrainingTypeLabel(sport, type)),
    ...session.gymFocus.map((focus) => FOCUS_LABELS[focus]),
    CARDIO_MODE_LABELS[session.cardioMode],
  ].filter(Boolean);
}

function listCoachNoteTexts(note) {
  return [note.body];
}

function containsTerm(record, listTexts, term) {
  // No term contains a line break, so none can match across two texts.
  if (!searchableTexts.has(record)) {
    searchableTexts.set(record, listTexts(record).map(normalizeText).join('\n'));
  }
  return searchableTexts.get(record).includes(term);
}

function filterByTerm(sessions, coachNotes, term) {
  const matchingNotes = coachNotes.filter((note) => containsTerm(note, listCoachNoteTexts, term));
  const notedSessionIds = new Set(matchingNotes.map((note) => note.sessionId));
  return sessions.filter(
    (session) => notedSessionIds.has(session.id) || containsTerm(session, listSessionTexts, term),
  );
}

/**
 * Keeps the sessions of `kind` ('all' for any) that have every word of `searchText` in their notes,
 * coach notes, kind, sport, types or focuses.
 */
export function searchSessions({ sessions, coachNotes }, { kind, searchText }) {
  let matches = sessions.filter((session) => kind === 'all' || session.kind === kind);
  for (const term of listSearchTerms(searchText)) matches = filterByTerm(matches, coachNotes, term);
  return matches;
}

/**
 * Returns { prefix, match, suffix, isCoachNote } for the first match of `searchText` in a session's
 * `notes` or `coachNotes`, or null. The whole phrase is preferred to one of its words.
 */
export function findNoteMatch({ notes, coachNotes }, searchText) {
  const terms = listSearchTerms(searchText);
  if (terms.length === 0) return null;

  for (const term of new Set([terms.join(''), ...terms])) {
    for (const text of [notes, ...coachNotes.map((note) => note.body)]) {
      const excerpt = findExcerpt(text, term);
      if (excerpt) return { ...excerpt, isCoachNote: text !== notes };
    }
  }
  return null;
}
