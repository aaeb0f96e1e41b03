import { parse } from 'csv-parse/sync';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { LIMITS } from '../../functions/domain/constants.js';
import { parseDisplayName, parseDurationMin } from '../../functions/domain/parsing.js';
import { combineResults } from '../../functions/domain/validation.js';
import { CommandError } from '../scripts/command.mjs';

const COLUMNS = ['athlete', 'date', 'durationMin', 'rpe'];
const CSV_OPTIONS = {
  bom: true,
  delimiter: [',', ';', '\t'],
  record_delimiter: ['\r\n', '\n', '\r'],
  info: true,
  relax_column_count: true,
  relax_quotes: true,
  skip_records_with_empty_values: true,
};

/** Returns the index of each of COLUMNS in `cells`, or -1. Ignores case, spaces and punctuation. */
function findColumnIndexes(cells) {
  const names = cells.map((cell) => cell.toLowerCase().replace(/[^a-z0-9]/g, ''));
  return COLUMNS.map((column) => names.indexOf(column.toLowerCase()));
}

function parsePastDate(text, today) {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text) || !isValid(parseISO(text))) {
    return { error: 'Expected a calendar date as YYYY-MM-DD.' };
  }
  return text > today ? { error: 'The date is in the future.' } : { value: text };
}

function parseRpe(text) {
  const { min, max } = LIMITS.rpe;
  const value = Number(text);
  return /^\d+$/.test(text) && value >= min && value <= max
    ? { value }
    : { error: `Expected an integer from ${min} to ${max}.` };
}

/** Returns { value: { athlete, date, durationMin, rpe } } or { cause }. */
function parseRow(cells, { header, today }) {
  // A decimal comma also splits a cell, so a row of another length could be misread.
  if (cells.length !== header.length) {
    return { cause: `Expected ${header.length} cells, found ${cells.length}.` };
  }
  const [athlete, date, durationMin, rpe] = findColumnIndexes(header).map((index) =>
    cells[index].trim(),
  );
  const { value, errors } = combineResults({
    athlete: parseDisplayName(athlete),
    date: parsePastDate(date, today),
    durationMin: parseDurationMin(durationMin),
    rpe: parseRpe(rpe),
  });
  if (value) return { value };

  const texts = { athlete, date, durationMin, rpe };
  const causes = Object.entries(errors).map(
    ([column, error]) => `${column} "${texts[column]}": ${error}`,
  );
  return { cause: causes.join(' ') };
}

function parseCsv(content) {
  try {
    return parse(content, CSV_OPTIONS);
  } catch (error) {
    throw new CommandError(`Invalid CSV: ${error.message}`, { cause: error });
  }
}

/** Parses a CSV training log into { rows, refusals: [{ lineNumber, cause }] }. */
export function parseLog(content, today) {
  const lines = parseCsv(content);
  const headerIndex = lines.findIndex(({ record }) => !findColumnIndexes(record).includes(-1));
  if (headerIndex === -1) {
    throw new CommandError(`No header row has the columns ${COLUMNS.join(', ')}.`);
  }

  const header = lines[headerIndex].record;
  const rows = [];
  const refusals = [];
  for (const { record, info } of lines.slice(headerIndex + 1)) {
    const { value, cause } = parseRow(record, { header, today });
    if (value) rows.push(value);
    else refusals.push({ lineNumber: info.lines, cause });
  }
  return { rows, refusals };
}
