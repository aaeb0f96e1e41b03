import { CARDIO_MODE_LABELS, FOCUS_LABELS, KIND_LABELS } from '../../functions/domain/labels';
import {
  getSport,
  getSportLabel,
  getTrainingTypeLabel,
  listTrainingTypes,
} from '../../functions/domain/sports';
import { findExcerpt, listSearchTerms, normalizeText } from './textSearch';

function hasMatchingText(session, isMatchingText) {
  const sport = getSport(session);
  return (
    isMatchingText(KIND_LABELS[session.kind]) ||
    isMatchingText(sport && getSportLabel(sport)) ||
    isMatchingText(CARDIO_MODE_LABELS[session.cardioMode]) ||
    listTrainingTypes(session).some((type) => isMatchingText(getTrainingTypeLabel(sport, type))) ||
    session.gymFocus.some((focus) => isMatchingText(FOCUS_LABELS[focus])) ||
    isMatchingText(session.notes)
  );
}

function createTermMatcher(term, coachNotes, normalize) {
  const containsTerm = (text) => Boolean(text) && normalize(text).includes(term);
  const matchingNotes = coachNotes.filter((note) => containsTerm(note.body));
  const notedSessionIds = new Set(matchingNotes.map((note) => note.sessionId));
  return (session) => notedSessionIds.has(session.id) || hasMatchingText(session, containsTerm);
}

export function isFilterActive({ kind, searchText }) {
  return kind !== 'all' || listSearchTerms(searchText).length > 0;
}

/**
 * Returns a predicate for the sessions of `kind` ('all' for any) that have every word of
 * `searchText` in their notes, `coachNotes`, kind, sport, types or focuses.
 */
export function createSessionMatcher({ kind, searchText }, coachNotes, normalize = normalizeText) {
  const termMatchers = listSearchTerms(searchText).map((term) =>
    createTermMatcher(term, coachNotes, normalize),
  );
  return (session) =>
    (kind === 'all' || session.kind === kind) && termMatchers.every((hasTerm) => hasTerm(session));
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
