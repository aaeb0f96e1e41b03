// Combines an entry's date, start time, end and duration. A "moment" is { date, timeMs, utcOffsetMin }
// as written: `timeMs` counts from midnight, and the last two can be null.
import { MS_PER_MINUTE, toDateAtOffset } from '../../../../functions/domain/dates.js';
import { sumBy } from '../../../../functions/domain/math.js';
import { createStart, createUntimedStart } from '../../sessionTime.js';
import { isWrittenDate, MS_PER_SECOND, parseClockTime, parseTimeRange } from '../cells/dates.js';
import { countSecondsBetween } from '../cells/durations.js';
import { parseNumber } from '../cells/numbers.js';
import { isMissing, memoizeByText, refuseCell, toExcerpt } from '../cells/text.js';
import { SECONDS_PER_UNIT } from '../vocabulary/units.js';
import { createDateReader } from './dateReader.js';
import { createDurationReader, roundDuration } from './durationReader.js';

// '3:30' and '3:30-5:30'. Hardly any session starts after 10 PM, so '10:00' is not ambiguous.
const AMBIGUOUS_TIME_PATTERN = /^[1-9][:.]\d\d([\d :.–-]|to)*$/;
const TWENTY_FOUR_HOUR_PATTERN = /(^|[ –-])(0\d|1[3-9]|2[0-3])/;
const NOON_MS = 12 * 60 * MS_PER_MINUTE;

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

/** True if whole hours and the remaining minutes are in adjacent columns. */
function hasSplitDuration(entries, columns) {
  return (
    columns.hours !== null &&
    columns.hours + 1 === columns.duration &&
    entries.every(({ hours, duration }) => /^\d?$/.test(hours) && parseNumber(duration) < 60)
  );
}

/** True if start times such as '3:30' are PM. Asks unless `entries` use the 24-hour clock. */
function hasPmStarts(entries, { askQuestion }) {
  const entry = entries.find(({ startTime }) => AMBIGUOUS_TIME_PATTERN.test(startTime));
  const isTwentyFourHour = ({ startTime, end }) =>
    TWENTY_FOUR_HOUR_PATTERN.test(`${startTime} ${end}`);
  if (!entry || entries.some(isTwentyFourHour)) return false;
  const answer = askQuestion({
    id: 'dayPeriod',
    text: `Are start times such as "${toExcerpt(entry.startTime)}" AM or PM?`,
    options: [
      { value: 'am', label: 'AM' },
      { value: 'pm', label: 'PM' },
    ],
  });
  return answer === 'pm';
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
    entries.flatMap(({ duration, exerciseDurations }) => exerciseDurations ?? duration),
    headers[columns.duration],
    context,
  );

  const isSplitDuration = hasSplitDuration(entries, columns);
  const isPm = hasPmStarts(entries, context);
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
    if (timeMs === null) return refuseCell(name, cell);
    const periodStartMs = isPm && AMBIGUOUS_TIME_PATTERN.test(cell) ? NOON_MS : 0;
    return { value: { ...defaultMoment, timeMs: periodStartMs + timeMs } };
  }

  function readSeconds(entry, start, end) {
    if (entry.exerciseDurations) {
      const results = entry.exerciseDurations.map(readDuration);
      const unreadResult = results.find(({ value }) => value === undefined);
      return unreadResult ?? { value: sumBy(results, ({ value }) => value) };
    }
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
