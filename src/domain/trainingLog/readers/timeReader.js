// Combines an entry's date, start time, end and duration. A "moment" is { date, timeMs, utcOffsetMin }
// as written: `timeMs` counts from midnight, and the last two can be null.
import { LIMITS } from '../../../../functions/domain/constants.js';
import { MS_PER_MINUTE, toDateAtOffset } from '../../../../functions/domain/dates.js';
import { formatCount, formatMinutes } from '../../../../functions/domain/formatting.js';
import { createStart, createUntimedStart } from '../../sessionTime.js';
import { isWrittenDate, MS_PER_SECOND, parseClockTime, parseTimeRange } from '../cells/dates.js';
import { countSecondsBetween } from '../cells/durations.js';
import { parseNumber } from '../cells/numbers.js';
import { isMissing, memoizeByText, refuseCell } from '../cells/text.js';
import { SECONDS_PER_UNIT } from '../vocabulary/units.js';
import { createDateReader } from './dateReader.js';
import { createDurationReader } from './durationReader.js';

/** A moment with no offset is in the time zone of this process. */
export function toInstant({ date, timeMs, utcOffsetMin }) {
  if (utcOffsetMin !== null) return Date.parse(date) + timeMs - utcOffsetMin * MS_PER_MINUTE;
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 0, 0, 0, timeMs).getTime();
}

/** UTC does not say where the athlete was, so it gets the time zone of this process. */
function toStart(startedAt, utcOffsetMin) {
  if (!utcOffsetMin) return createStart(startedAt);
  return { startedAt, localDate: toDateAtOffset(startedAt, utcOffsetMin), utcOffsetMin };
}

/** True if whole hours and the remaining minutes have a column each. */
function hasSplitDuration(entries, columns) {
  return (
    columns.hours !== null &&
    columns.hours !== columns.duration &&
    entries.every(({ hours, duration }) => /^\d?$/.test(hours) && parseNumber(duration) < 60)
  );
}

/** Returns { value: { durationMin, durationSec } } or { error }. Whole minutes have no `durationSec`. */
function roundDuration(seconds) {
  const { min, max } = LIMITS.durationMin;
  // Rounding to milliseconds removes the binary error of decimal hours.
  const exactSeconds = Math.round(seconds * MS_PER_SECOND) / MS_PER_SECOND;
  const durationMin = Math.round(exactSeconds / 60);
  if (seconds < 0) return { error: 'it ends before it starts' };
  if (durationMin < min) return { error: 'the duration is under a minute' };
  if (durationMin > max) {
    return {
      error: `the duration is ${formatCount(durationMin, 'minute')}, and the limit is ${formatMinutes(max)}`,
    };
  }
  // 26:29.6 is 26 minutes, so its seconds must not round up to 26:30.
  const durationSec = Math.min(Math.round(exactSeconds), durationMin * 60 + 29);
  return { value: { durationMin, durationSec: durationSec % 60 === 0 ? null : durationSec } };
}

/**
 * Returns a function from one of `entries` to { error }, PENDING_RESULT or
 * { value: { start, hasTimeZone, durationMin, durationSec } }.
 */
export function createTimeReader(entries, context) {
  const { headers, columns, format, today } = context;
  const isDateCell = memoizeByText((cell) => /^\d{5}[.,]/.test(cell) || isWrittenDate(cell));
  const readDate = createDateReader(
    [
      ...entries.map(({ date }) => date),
      ...entries.map(({ startTime }) => startTime).filter(isDateCell),
      ...entries.map(({ end }) => end).filter(isDateCell),
    ],
    context,
  );
  const readDuration = createDurationReader(
    entries.map(({ duration }) => duration),
    context,
  );

  const isSplitDuration = hasSplitDuration(entries, columns);
  const dateWords = headers[columns.date].words;
  const isUtc = format.isUtc || dateWords.includes('utc') || dateWords.includes('gmt');

  function applyTimeZone({ date, timeMs, utcOffsetMin }) {
    if (dateWords.includes('local')) return { date, timeMs, utcOffsetMin: null };
    return { date, timeMs, utcOffsetMin: utcOffsetMin ?? (isUtc ? 0 : null) };
  }

  /** Reads a start or end cell. One with no figure, such as 'evening', gives `defaultMoment`. */
  function readMoment(cell, name, defaultMoment) {
    if (!/\d/.test(cell)) return { value: defaultMoment };
    if (isDateCell(cell)) return readDate(cell);
    const timeMs = parseClockTime(cell) ?? parseTimeRange(cell)?.startMs ?? null;
    return timeMs === null ? refuseCell(name, cell) : { value: { ...defaultMoment, timeMs } };
  }

  function readSeconds(entry, start, end) {
    if (isSplitDuration) {
      const minutes = isMissing(entry.duration) ? 0 : parseNumber(entry.duration);
      if (minutes === null) return refuseCell('duration', entry.duration);
      return { value: entry.hours * SECONDS_PER_UNIT.hours + minutes * SECONDS_PER_UNIT.minutes };
    }
    const hasStartAndEnd = start.timeMs !== null && end.timeMs !== null;
    if (!hasStartAndEnd || !isMissing(entry.duration)) return readDuration(entry.duration);
    if (!isDateCell(entry.end)) return { value: countSecondsBetween(start.timeMs, end.timeMs) };
    return { value: (toInstant(end) - toInstant(start)) / MS_PER_SECOND };
  }

  function locateStart(start, end, seconds) {
    if (start.timeMs !== null) return toStart(toInstant(start), start.utcOffsetMin);
    if (end.timeMs === null) return createUntimedStart(start.date);
    return toStart(toInstant(end) - Math.round(seconds) * MS_PER_SECOND, end.utcOffsetMin);
  }

  return (entry) => {
    const dateResult = readDate(entry.date);
    if (!dateResult.value) return dateResult;
    const untimedMoment = { ...dateResult.value, timeMs: null };
    const defaultStart = columns.date === columns.end ? untimedMoment : dateResult.value;
    const startResult = readMoment(entry.startTime, 'start time', defaultStart);
    if (!startResult.value) return startResult;
    const endResult = readMoment(entry.end, 'end time', untimedMoment);
    if (!endResult.value) return endResult;

    const startMoment = applyTimeZone(startResult.value);
    const endMoment = applyTimeZone(endResult.value);
    const secondsResult = readSeconds(entry, startMoment, endMoment);
    if (secondsResult.value === undefined) return secondsResult;
    const { value: duration, error } = roundDuration(secondsResult.value);
    if (error) return { error };

    const start = locateStart(startMoment, endMoment, secondsResult.value);
    if (start.localDate > today) return refuseCell('date', entry.date, 'which is in the future');
    const { durationMin, durationSec } = duration;
    return {
      value: { start, hasTimeZone: startMoment.utcOffsetMin !== null, durationMin, durationSec },
    };
  };
}
