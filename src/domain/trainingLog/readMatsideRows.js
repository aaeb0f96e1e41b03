// Reads Matside's own export, which states every field, also after a spreadsheet has saved it again.
import { LIMITS } from '../../../functions/domain/constants.js';
import { KIND_LABELS } from '../../../functions/domain/labels.js';
import { combineResults, NULL_RESULT } from '../../../functions/domain/validation.js';
import { parseSessionCells, SESSION_HEADERS } from '../dataExport/sessionColumns.js';
import { createStart, createUntimedStart } from '../sessionTime.js';
import { parseClockTime } from './cells/dates.js';
import { parseLargeNumber, parseNumber, parseRounds, requireRange } from './cells/numbers.js';
import { getCell, isMissing, refuseCell, toKey } from './cells/text.js';
import { createDateReader } from './readers/dateReader.js';
import { toInstant } from './readers/timeReader.js';
import { checkWidth } from './readRows.js';

function readOptionalCell(cell, name, parseCell) {
  if (isMissing(cell)) return NULL_RESULT;
  const value = parseCell(cell);
  return value === null ? refuseCell(name, cell) : { value };
}

function toStart({ date, timeMs, millisecond, utcOffsetMin }) {
  if (timeMs === null) return createUntimedStart(date, utcOffsetMin ?? undefined);
  const startedAt = toInstant({ date, timeMs: timeMs + millisecond, utcOffsetMin });
  return utcOffsetMin === null
    ? createStart(startedAt)
    : { startedAt, localDate: date, utcOffsetMin };
}

/** Returns { value } or { errors }. `getText(field)` is the trimmed cell of a key of SESSION_HEADERS. */
function readFigures(getText, readDate) {
  const readInteger = (cell, name, range) =>
    requireRange(Math.round(parseNumber(cell) ?? NaN), range, { name, cell });
  return combineResults({
    moment: readDate(getText('date')),
    timeMs: readOptionalCell(getText('startTime'), 'start time', parseClockTime),
    millisecond: readInteger(getText('startMillisecond') || '0', 'start millisecond', {
      min: 0,
      max: 999,
    }),
    durationMin: readInteger(getText('durationMin'), 'duration', LIMITS.durationMin),
    durationSec: readOptionalCell(getText('durationSec'), 'exact time', parseLargeNumber),
    rpe: readInteger(getText('rpe'), 'RPE', LIMITS.rpe),
    distanceKm: readOptionalCell(getText('distanceKm'), 'distance', parseNumber),
    rounds: parseRounds(getText('rounds')),
  });
}

/** Returns { rows, refusals }. */
export function readMatsideRows(records, context) {
  const { headers } = context;
  const fieldIndexes = Object.entries(SESSION_HEADERS).map(([field, name]) => [
    field,
    headers.find(({ key }) => key === toKey(name))?.index ?? null,
  ]);
  const indexesByField = Object.fromEntries(fieldIndexes);
  const readDate = createDateReader(
    records.map((record) => getCell(record, indexesByField.date)),
    context,
  );

  const rows = [];
  const refusals = [];
  for (const record of records) {
    const { rowNumber, cells } = record;
    const { value, errors = {} } = readFigures(
      (field) => getCell(record, indexesByField[field]),
      readDate,
    );
    const cause = checkWidth(record, headers).error ?? Object.values(errors)[0];
    if (cause) refusals.push({ rowNumber, cause });
    if (cause || !value.moment) continue;

    const { moment, timeMs, millisecond, ...figures } = value;
    const { isRpeEstimated, utcOffsetMin, notes, ...choices } = parseSessionCells(
      Object.fromEntries(fieldIndexes.map(([field, index]) => [field, cells[index]])),
    );
    const start = toStart({ date: moment.date, timeMs, millisecond, utcOffsetMin });
    rows.push({
      rowNumber,
      athlete: '',
      activityName: KIND_LABELS[choices.kind] ?? '',
      choices,
      localDate: start.localDate,
      start,
      hasTimeZone: utcOffsetMin !== null,
      isRpeEstimated,
      notes: notes.trim(),
      ...figures,
    });
  }
  return { rows, refusals };
}
