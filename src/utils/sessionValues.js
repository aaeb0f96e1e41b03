// Builds the form values that validateSession takes.
import { getChoices, toSessionValues } from '../../functions/domain/records/session';
import { applySettingDefaults } from '../../functions/domain/records/settings';
import { getSport, listTrainingTypes, toTypeFields } from '../../functions/domain/sports';

/** Returns `sport` with the types of its latest session. `sessions` are newest first. */
export function findLastTrainingChoices(sessions, sport) {
  const latestSession = sessions.find((session) => getSport(session) === sport);
  return { sport, ...toTypeFields(latestSession ? listTrainingTypes(latestSession) : []) };
}

/** Returns the choices of the latest session of each kind. Training is in one of `sports`. */
function findLastChoices(sessions, sports) {
  const findLatest = (kind) => sessions.find((session) => session.kind === kind);
  const latestTraining = sessions.find((session) => sports.includes(getSport(session)));
  return {
    ...findLastTrainingChoices(sessions, latestTraining ? getSport(latestTraining) : sports[0]),
    gymFocus: findLatest('gym')?.gymFocus ?? [],
    cardioMode: findLatest('cardio')?.cardioMode ?? null,
  };
}

/** Returns the choices of `session` for its own kind only, or none if it has none yet. */
export function pickKindChoices(session) {
  const { sport, judoType, extraTypes, gymFocus, cardioMode } = getChoices(session);
  if (judoType) return { sport, judoType, extraTypes };
  if (gymFocus.length > 0) return { gymFocus };
  return cardioMode ? { cardioMode } : {};
}

/** The choices start as they were last time. `recordState` is the record store's state. */
export function createSessionValues(kind, recordState) {
  return {
    kind,
    ...createChoiceValues({}, recordState),
    rounds: '',
    distanceKm: '',
    durationMin: '',
    durationSec: null,
    rpe: null,
    notes: '',
  };
}

/** Returns the choices of `session` for its kind, and last time's for the other kinds. */
function createChoiceValues(session, { sessions, user, isDownloadingHistory }) {
  const { sports } = applySettingDefaults(user);
  // A download delivers old sessions first, so "last time" is unknown until it ends.
  const lastChoices = findLastChoices(isDownloadingHistory ? [] : sessions, sports);
  return { ...lastChoices, ...pickKindChoices(session) };
}

/** Returns the values for editing `session`, in which a change of kind finds last time's choices. */
export function createEditedSessionValues(session, recordState) {
  return { ...toSessionValues(session), ...createChoiceValues(session, recordState) };
}

/** Returns the fields that "Log again" copies from `session`. */
export function toSessionTemplate(session) {
  return { ...getChoices(session), durationMin: session.durationMin };
}

/** Returns the template of the session that holds the effort of `competition`: sparring in its name. */
export function createCompetitionTemplate(competition, recordState) {
  const { sport } = createChoiceValues({}, recordState);
  return { kind: 'training', sport, ...toTypeFields(['randori']), notes: competition.name };
}
