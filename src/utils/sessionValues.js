// Builds the form values that validateSession takes.
import { MS_PER_MINUTE } from '../../functions/domain/dates';
import { createStart, moveStart } from '../../functions/domain/sessionTime';
import { isTooLong, toDurationMin } from '../../functions/domain/timer';

const DEFAULT_DURATION_MIN = 60;
const START_ROUNDING_MS = 5 * MS_PER_MINUTE;

/** The choices start as they were last time. `sessions` is ordered newest first. */
export function createSessionValues(kind, sessions) {
  const findLatest = (latestKind) => sessions.find((session) => session.kind === latestKind);
  return {
    kind,
    judoType: findLatest('training')?.judoType ?? null,
    gymFocus: findLatest('gym')?.gymFocus ?? [],
    cardioMode: findLatest('cardio')?.cardioMode ?? null,
    distanceKm: '',
    durationMin: '',
    rpe: null,
    notes: '',
  };
}

function getStart({ startedAt, localDate, utcOffsetMin }) {
  return { startedAt, localDate, utcOffsetMin };
}

/** Returns the fields that "Log again" copies from `session`. */
export function toSessionTemplate({ kind, judoType, gymFocus, cardioMode, durationMin }) {
  return { kind, judoType, gymFocus, cardioMode, durationMin };
}

/**
 * `template` holds any fields of a session, such as a usual slot or a toSessionTemplate result.
 * Without a start in it, the session ends at the clock time of `now`, on `date` if that is given.
 */
export function createPastSessionValues({ template = {}, date, sessions, now }) {
  const kind = template.kind ?? sessions[0]?.kind ?? 'training';
  const durationMin = template.durationMin ?? DEFAULT_DURATION_MIN;
  const startedAt = now - durationMin * MS_PER_MINUTE;
  const start = template.startedAt
    ? getStart(template)
    : createStart(startedAt - (startedAt % START_ROUNDING_MS));
  return {
    ...createSessionValues(kind, sessions),
    ...template,
    durationMin: String(durationMin),
    start: date ? moveStart(start, { localDate: date }) : start,
  };
}

/** Returns the duration text of a live session. After 4 hours only a typed duration counts. */
export function getLiveDurationText(values, elapsedMs) {
  return isTooLong(elapsedMs) ? values.durationMin : String(toDurationMin(elapsedMs));
}

export function toSessionValues(session) {
  return {
    ...toSessionTemplate(session),
    start: getStart(session),
    durationMin: String(session.durationMin),
    distanceKm: String(session.distanceKm ?? ''),
    rpe: session.rpe,
    notes: session.notes,
  };
}
