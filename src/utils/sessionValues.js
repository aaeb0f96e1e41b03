// Builds the form values that validateSession takes.
import { MS_PER_MINUTE } from '../../functions/domain/dates';
import { parseDurationMin } from '../../functions/domain/parsing';
import { getStart } from '../../functions/domain/records/session';
import { createStart, moveStart } from '../domain/sessionTime';

const DEFAULT_DURATION_MIN = 60;
const START_ROUNDING_MS = 5 * MS_PER_MINUTE;

/** The choices start as they were last time. `recordState` is the record store's state. */
export function createSessionValues(kind, recordState) {
  // A download delivers old sessions first, so "last time" is unknown until it ends.
  const sessions = recordState.isDownloadingHistory ? [] : recordState.sessions;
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

/** Returns the fields that "Log again" copies from `session`. */
export function toSessionTemplate({ kind, judoType, gymFocus, cardioMode, durationMin }) {
  return { kind, judoType, gymFocus, cardioMode, durationMin };
}

/** `template` holds any fields of a session, such as a usual slot or a toSessionTemplate result. */
export function createPastSessionValues(template, recordState) {
  const kind = template.kind ?? recordState.sessions[0]?.kind ?? 'training';
  return {
    ...createSessionValues(kind, recordState),
    ...template,
    durationMin: String(template.durationMin ?? DEFAULT_DURATION_MIN),
    start: template.startedAt ? getStart(template) : null,
  };
}

/** Until a start is chosen, the session ends at the clock time of `now`, on `date` if given. */
export function fillDefaultStart(values, { now, date }) {
  if (values.start) return values;
  const durationMin = parseDurationMin(values.durationMin).value ?? DEFAULT_DURATION_MIN;
  const startedAt = now - durationMin * MS_PER_MINUTE;
  const start = createStart(startedAt - (startedAt % START_ROUNDING_MS));
  return { ...values, start: date ? moveStart(start, { localDate: date }) : start };
}
