// Predicts the fields of a past session that the athlete has not set yet.
import { MS_PER_MINUTE, toLocalDate } from '../../functions/domain/dates';
import { parseDurationMin } from '../../functions/domain/parsing';
import { getStart } from '../../functions/domain/records/session';
import { suggestDurations } from '../domain/durationSuggestions';
import { matchNearest } from '../domain/sessionSimilarity';
import {
  clampStartToDate,
  createStartAt,
  createStartEndingAt,
  moveStart,
} from '../domain/sessionTime';
import { endsInFuture } from '../domain/unlikelyValues';
import { listMissedSlots } from '../domain/usualSessions';
import { createSessionValues, pickKindChoices } from './sessionValues';

// Places the session in the week before its own duration is known.
const NOMINAL_DURATION_MIN = 60;

/**
 * Returns { getValues, listDurations } for a form that opened at `now`. Both take the athlete's
 * changes, in which `date` is a date chosen with no clock time. `template` may hold a kind, its
 * choices, a duration, a start and notes. `date` is the date that the form was opened for, if any.
 */
export function createPastSessionDefaults({ template = {}, date, now }, recordState) {
  const sessions = recordState.isDownloadingHistory ? [] : recordState.sessions;
  const today = toLocalDate(now);
  // Yesterday in the first hour after midnight.
  const recentDate = createStartEndingAt(now, NOMINAL_DURATION_MIN).localDate;
  const initialDate = template.localDate ?? date ?? recentDate;
  const [latestSlot] = listMissedSlots(sessions, initialDate, now);
  const initialKind = template.kind ?? latestSlot?.kind ?? sessions[0]?.kind ?? 'training';
  const lastValues = createSessionValues(initialKind, recordState);
  const predictionCache = new Map();

  /** The session ends now, as far as `localDate` allows. An earlier date takes the same clock time. */
  function createDefaultStart(localDate, durationMin) {
    const start = createStartEndingAt(now, durationMin);
    return moveStart(clampStartToDate(start, localDate === today ? today : recentDate), {
      localDate,
    });
  }

  function findSlot(kind, localDate, start) {
    const templateSlot = template.localDate === localDate ? template : undefined;
    if (templateSlot?.kind === kind) return templateSlot;
    const slots = listMissedSlots(sessions, localDate, now).filter((slot) => slot.kind === kind);
    const [nearestSlot] = start ? matchNearest([{ kind, ...start }], slots).values() : [];
    return nearestSlot ?? slots[0] ?? templateSlot;
  }

  function predictSession(kind, localDate, start) {
    const slot = findSlot(kind, localDate, start);
    const choices = { kind, ...(slot && pickKindChoices(slot)), ...pickKindChoices(template) };
    const slotStart = slot && getStart(slot);
    const likelyStart = slotStart ?? start ?? createDefaultStart(localDate, NOMINAL_DURATION_MIN);
    const durations = suggestDurations(sessions, { ...lastValues, ...choices, ...likelyStart });
    return { localDate, choices, slotStart, durations };
  }

  // Cached, because every keystroke in the form asks for it.
  function getPrediction({ kind = initialKind, date: chosenDate = initialDate, start }) {
    const localDate = start?.localDate ?? chosenDate;
    const key = `${kind} ${localDate} ${start?.startedAt}`;
    if (!predictionCache.has(key)) predictionCache.set(key, predictSession(kind, localDate, start));
    return predictionCache.get(key);
  }

  /** Just after midnight, the likeliest duration may not fit into today. */
  function fitDuration({ localDate, durations }) {
    const { startedAt } = createStartAt(localDate, 0);
    const elapsedMin = Math.max(1, Math.floor((now - startedAt) / MS_PER_MINUTE));
    const canFit = (durationMin) =>
      localDate !== today || !endsInFuture({ startedAt, durationMin }, now);
    return durations.find(canFit) ?? elapsedMin;
  }

  function getValues(changes) {
    const prediction = getPrediction(changes);
    const defaultMin = fitDuration(prediction);
    const durationText = changes.durationMin ?? String(template.durationMin ?? defaultMin);
    const durationMin = parseDurationMin(durationText).value ?? defaultMin;
    return {
      ...lastValues,
      ...prediction.choices,
      date: initialDate,
      start: prediction.slotStart ?? createDefaultStart(prediction.localDate, durationMin),
      durationMin: durationText,
      notes: template.notes ?? '',
    };
  }

  return { getValues, listDurations: (changes) => getPrediction(changes).durations };
}
