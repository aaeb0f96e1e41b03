// Splits date and time cells into numbers. What an ambiguous date means is decided for its column.
import { toUtcOffsetMin } from '../../sessionTime.js';
import { findMonth } from '../vocabulary/months.js';
import { parseNumber } from './numbers.js';
import { normalizeCell, toWords } from './text.js';

export const MS_PER_SECOND = 1000;
const MS_PER_DAY = 86_400_000;

// An earlier '1:30' is likelier a duration than the start of a class.
export const MIN_CLASS_START_MS = 3 * 3_600_000;

// The serial number that spreadsheets give 1 January 1970.
const EPOCH_SERIAL = 25_569;
const ISO_PATTERN = /^(\d{4})-(\d\d)-(\d\d)(?:[ T]([01]\d|2[0-3]):([0-5]\d):([0-5]\d))?$/;
const SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const NUMERIC_DATE_PATTERN = /\d ?[./ -] ?\d\d? ?[./ -] ?\d/;
// '3-4 Jan' and 'Jan 15-16' are several days, not a day and a year.
const DAY_RANGE_PATTERN = /\d ?[-–/&] ?\d\d?\b/;
const TIME_PATTERN = /(\d{1,2}):(\d\d)(?::(\d\d(?:[.,]\d+)?))?/;
// '18h30', '18.30', '18h' and the '6' of '6 pm' or '6 Uhr': alone, or after a year.
const INFORMAL_TIME_PATTERN =
  /(^|(?:\d{4}\D{0,6}|[-/]\d\d) )(\d{1,2})(?:(?:\.| ?h ?)(\d\d)(?:\.(\d\d))?|h|(?= ?(?:[ap]m|uhr)))(?=\D*$)/;
const PM_PATTERN = /(^|[\d ])p\.? ?m\b|\d ?p$|下午|午後|오후/;
const AM_PATTERN = /(^|[\d ])a\.? ?m\b|\d ?a$|上午|午前|오전/;
const UTC_OFFSET_PATTERN = /^ ?(?:[ap]m ?)?(z\b|utc|gmt)? ?(?:([+-])(\d\d?):?([0-5]\d)?\b)?/;
const TIME_RANGE_PATTERN = / ?(?:[-–—]| to ) ?/;

function formalizeTime(_, prefix, hours, minutes = '00', seconds = '00') {
  return `${prefix}${hours}:${minutes}:${seconds}`;
}

/** Returns milliseconds after midnight, or null. `text` may say AM or PM. */
function toTimeMs([, hoursText, minutesText, secondsText = '0'], text) {
  const [minutes, seconds] = [Number(minutesText), Number(secondsText.replace(',', '.'))];
  let hours = Number(hoursText);
  if (hours < 12 && PM_PATTERN.test(text)) hours += 12;
  else if (hours === 12 && AM_PATTERN.test(text)) hours = 0;
  if (hours > 23 || minutes > 59 || seconds >= 60) return null;
  return Math.floor(((hours * 60 + minutes) * 60 + seconds) * MS_PER_SECOND);
}

/** Returns minutes east of Greenwich, or null. `suffix` is the text after a clock time. */
function parseUtcOffset(suffix) {
  const [, utcName, sign, hours, minutes = 0] = suffix.match(UTC_OFFSET_PATTERN);
  if (!sign) return utcName ? 0 : null;
  return toUtcOffsetMin(sign, Number(hours), Number(minutes));
}

/** Returns the milliseconds after midnight of a cell that has only a clock time, or null. */
export function parseClockTime(cell) {
  const text = normalizeCell(cell)
    .replace(/^(\d\d?)(\d\d)$/, '$1:$2')
    .replace(INFORMAL_TIME_PATTERN, formalizeTime);
  const match = text.match(TIME_PATTERN);
  return match && !/\d/.test(text.replace(match[0], '')) ? toTimeMs(match, text) : null;
}

/** '18:00-19:30' → { startMs, endMs } after midnight. Other text gives null. */
export function parseTimeRange(cell) {
  const parts = normalizeCell(cell).split(TIME_RANGE_PATTERN);
  if (parts.length !== 2) return null;
  const [startMs, endMs] = parts.map(parseClockTime);
  if (startMs === null || endMs === null) return null;
  // In '6:00-7:30 pm', the 'pm' covers both times.
  const afternoonStartMs = startMs + MS_PER_DAY / 2;
  const isPmShared = PM_PATTERN.test(parts[1]) && !AM_PATTERN.test(parts[0]);
  return { startMs: isPmShared && afternoonStartMs < endMs ? afternoonStartMs : startMs, endMs };
}

function splitIsoDate(match) {
  const getNumber = (index) => Number(match[index]);
  const seconds = (getNumber(4) * 60 + getNumber(5)) * 60 + getNumber(6);
  return {
    year: getNumber(1),
    month: getNumber(2),
    day: getNumber(3),
    timeMs: match[4] ? seconds * MS_PER_SECOND : null,
    utcOffsetMin: null,
  };
}

function splitSerialDate(serial) {
  const seconds = Math.round(((serial - EPOCH_SERIAL) * MS_PER_DAY) / MS_PER_SECOND);
  const date = new Date(seconds * MS_PER_SECOND);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    timeMs: Number.isInteger(serial) ? null : date.getTime() % MS_PER_DAY,
    utcOffsetMin: null,
  };
}

function splitCalendarDate(text) {
  const digitGroups = text.trim().match(COMPACT_DATE_PATTERN)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const numbers = digitGroups.map(Number);
  const [first, second, third] = numbers;
  const isYearFirst = digitGroups[0]?.length === 4;
  if (numbers.length === 3) {
    if (isYearFirst) return { year: first, month: second, day: third };
    return NUMERIC_DATE_PATTERN.test(text) ? { numbers } : null;
  }
  if (numbers.length === 0 || numbers.length > 3) return null;

  // A weekday comes first, and can look like a month: 'mar. 4 août'.
  const month = toWords(text.replace(/\d/g, ' ')).split(' ').map(findMonth).findLast(Boolean);
  if (!month) return /^\D*\d\d?[./-]\d\d?\D*$/.test(text) ? { numbers } : null;
  if (isYearFirst) return second === undefined ? null : { year: first, month, day: second };
  const isOneDay = !DAY_RANGE_PATTERN.test(text) && digitGroups[1]?.length !== 1;
  return isOneDay ? { year: second, month, day: first } : null;
}

/**
 * Returns { year, month, day, timeMs, utcOffsetMin }, or null. Where the cell does not tell day
 * from month, `numbers` in their written order replace the first three. `year` may be undefined or
 * have two digits, and the last two are null unless written.
 */
export function splitDate(cell) {
  // The commonest form takes the shortest path.
  const isoMatch = cell.match(ISO_PATTERN);
  if (isoMatch) return splitIsoDate(isoMatch);

  const normalizedCell = normalizeCell(cell);
  if (SERIAL_PATTERN.test(normalizedCell)) return splitSerialDate(parseNumber(normalizedCell));

  const mayHaveInformalTime = !normalizedCell.includes(':') && /\d\D* \d/.test(normalizedCell);
  const text = mayHaveInformalTime
    ? normalizedCell.replace(INFORMAL_TIME_PATTERN, formalizeTime)
    : normalizedCell;
  const timeMatch = text.match(TIME_PATTERN);
  const date = splitCalendarDate(timeMatch ? text.slice(0, timeMatch.index) : text);
  if (!date) return null;
  if (!timeMatch) return Object.assign(date, { timeMs: null, utcOffsetMin: null });

  const timeMs = toTimeMs(timeMatch, text);
  if (timeMs === null) return null;
  const timeText = text.slice(timeMatch.index);
  // '09:00-10:30' is a range, and '09:00:00-10:00' and 'T09:00-10:00' have an offset.
  const mayBeRange = timeMatch[3] === undefined && text[timeMatch.index - 1] !== 't';
  const range = mayBeRange ? parseTimeRange(timeText) : null;
  if (range) return Object.assign(date, { timeMs: range.startMs, utcOffsetMin: null });
  const utcOffsetMin = parseUtcOffset(timeText.slice(timeMatch[0].length));
  return Object.assign(date, { timeMs, utcOffsetMin });
}

/** `parts` is a result of splitDate. */
export function hasYear(parts) {
  return (parts.numbers?.[2] ?? parts.year) !== undefined;
}

/** True for a date with a year. False for a plain number, although it could be a serial date. */
export function isWrittenDate(cell) {
  const date = parseNumber(cell) === null ? splitDate(cell) : null;
  return date !== null && hasYear(date);
}
