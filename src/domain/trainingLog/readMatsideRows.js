// Reads Matside's own export, which states every field, also after it was edited in a spreadsheet.
import { KIND_LABELS } from '../../../functions/domain/labels.js';
import { parseDistanceKm } from '../../../functions/domain/parsing.js';
import { validateChoices } from '../../../functions/domain/records/session.js';
import { combineResults, NULL_RESULT } from '../../../functions/domain/validation.js';
import { parseSessionCells, SESSION_HEADERS } from '../dataExport/sessionColumns.js';
import { createStart, createUntimedStart } from '../sessionTime.js';
import { parseClockTime } from './cells/dates.js';
import {
  isMissingOrZero,
  parseLargeNumber,
  parseNumber,
  parseRounds,
  parseRpe,
  requireRange,
} from './cells/numbers.js';
import { getCell, isMissing, normalizeCell, refuseCell, toKey } from './cells/text.js';
import { createDateReader } from './readers/dateReader.js';
import { createDurationReader, roundDuration } from './readers/durationReader.js';
import { toInstant } from './readers/timeReader.js';
import { checkWidth } from './readRows.js';
import { createDefaultChoices, findSport, proposeChoices } from './vocabulary/activities.js';

const MILLISECOND_RANGE = { min: 0, max: 999 };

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

function readDistanceKm(cell) {
  if (isMissingOrZero(cell)) return NULL_RESULT;
  const result = parseDistanceKm(String(parseNumber(cell) ?? normalizeCell(cell)));
  return result.error ? refuseCell('distance', cell) : result;
}

/** Returns { value } or { error }. Where `labelledChoices` are incomplete, reads `cells` as free text. */
function readChoices(labelledChoices, cells, defaultSport) {
  if (validateChoices(labelledChoices).value) return { value: labelledChoices };
  const { kind } = labelledChoices;
  const sport = isMissing(cells.sport) ? defaultSport : (findSport(cells.sport) ?? 'other');
  if (kind === null) {
    const value = proposeChoices(`${cells.kind} ${cells.sport} ${cells.types}`, sport);
    return value ? { value } : refuseCell('kind', cells.kind, 'not Training, Gym or Cardio');
  }
  const choices = proposeChoices(cells.types, sport);
  return { value: choices?.kind === kind ? choices : createDefaultChoices(kind, sport) };
}

/** Returns { rows, refusals }. */
export function readMatsideRows(entries, context) {
  const { headers, columns, defaultSport } = context;
  const fieldIndexes = Object.entries(SESSION_HEADERS).map(([field, name]) => [
    field,
    headers.find(({ key }) => key === toKey(name))?.index ?? null,
  ]);
  const readDate = createDateReader(
    entries.map(({ date }) => date),
    context,
  );
  const readSeconds = createDurationReader(
    entries.map(({ duration }) => duration),
    headers[columns.duration],
    context,
  );

  const rows = [];
  const refusals = [];
  for (const { rowNumber, records, date, duration } of entries) {
    const cells = Object.fromEntries(
      fieldIndexes.map(([field, index]) => [field, getCell(records[0], index)]),
    );
    const { isRpeEstimated, utcOffsetMin, notes, ...labelledChoices } = parseSessionCells(cells);
    const seconds = readSeconds(duration);
    const { value, errors = {} } = combineResults({
      width: checkWidth(records[0], headers),
      moment: readDate(date),
      timeMs: readOptionalCell(cells.startTime, 'start time', parseClockTime),
      millisecond: requireRange(parseNumber(cells.startMillisecond || '0'), MILLISECOND_RANGE, {
        name: 'start millisecond',
        cell: cells.startMillisecond,
      }),
      choices: readChoices(labelledChoices, cells, defaultSport),
      duration: seconds.value === undefined ? seconds : roundDuration(seconds.value),
      durationSec: readOptionalCell(cells.durationSec, 'exact time', parseLargeNumber),
      rpe: isMissing(cells.rpe) ? refuseCell('RPE', '') : parseRpe(cells.rpe),
      distanceKm: readDistanceKm(cells.distanceKm),
      rounds: parseRounds(cells.rounds),
    });
    const [cause] = Object.values(errors);
    if (cause) refusals.push({ rowNumber, cause });
    if (cause || !value.moment || !value.duration) continue;

    const { moment, millisecond, choices } = value;
    const timeMs = value.timeMs ?? moment.timeMs;
    const start = toStart({ date: moment.date, timeMs, millisecond, utcOffsetMin });
    rows.push({
      rowNumber,
      athlete: '',
      activityName: KIND_LABELS[choices.kind],
      choices,
      localDate: start.localDate,
      start,
      hasTimeZone: utcOffsetMin !== null,
      durationMin: value.duration.durationMin,
      durationSec: value.durationSec ?? value.duration.durationSec,
      rpe: value.rpe,
      isRpeEstimated,
      distanceKm: value.distanceKm,
      rounds: value.rounds,
      notes,
    });
  }
  return { rows, refusals };
}
