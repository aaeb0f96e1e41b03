import { getSport, listTrainingTypes } from '../../functions/domain/sports.js';

/** Returns the types, gym focuses or cardio mode that apply to the kind of `session`. */
function listKindChoices(session) {
  if (session.kind === 'training') return listTrainingTypes(session);
  return session.kind === 'gym' ? session.gymFocus : [session.cardioMode];
}

/**
 * Returns the latest other session that has notes and shares its kind, its sport and a type or
 * focus with `draft`, or undefined. `sessions` are newest first.
 */
export function findLastNotedSession(sessions, draft) {
  const draftChoices = listKindChoices(draft);
  return sessions.find(
    (session) =>
      session.notes !== '' &&
      session.id !== draft.id &&
      session.kind === draft.kind &&
      getSport(session) === getSport(draft) &&
      listKindChoices(session).some((choice) => draftChoices.includes(choice)),
  );
}

/** Adds `note` to `text` on a new line, unless `text` already contains it. */
export function appendNote(text, note) {
  if (text.includes(note)) return text;
  return text.trim() === '' ? note : `${text.trimEnd()}\n${note}`;
}
