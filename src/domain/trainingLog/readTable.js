// Finds the separator and the header row of a file, and splits it into records.
import Papa from 'papaparse';
import { DISTANCE_UNITS, findUnit, WEIGHT_UNITS } from '../../../functions/domain/units.js';
import { isWrittenDate } from './cells/dates.js';
import { getCell, isMissing, memoizeByText, toExcerpt, toKey } from './cells/text.js';
import { FILE_TYPE_ERROR, findFileSizeError } from './decodeFile.js';
import { STRONG_COLUMN_COUNTS } from './formats.js';
import { MAX_SESSION_COUNT } from './limits.js';
import { removeByteOrderMark, splitRecords } from './splitRecords.js';
import { describeHeader } from './vocabulary/headers.js';
import { findDurationUnit } from './vocabulary/units.js';

const DELIMITERS = [',', ';', '\t', '|'];
const PREVIEW_LENGTH = 30_000;
const PREVIEW_ROW_COUNT = 40;
const MAX_COLUMN_COUNT = 300;
const SAMPLE_COUNT = 30;
const SAMPLED_RECORD_COUNT = 2000;
// Sets, or rest days and totals, make a file longer than its sessions.
const MAX_RECORDS_PER_SESSION = { sets: 50, sessions: 3 };
const EMPTY_FILE_ERROR = 'This file has no sessions in it.';

function countFilledCells(cells) {
  return cells.filter((cell) => cell.trim() !== '').length;
}

function listCellRoles(cell) {
  return /^\s*(\d|$)/.test(cell) ? [] : Object.keys(describeHeader(cell).ranksByRole);
}

function findIndexOfMax(values) {
  return values.indexOf(Math.max(...values));
}

/** Returns the index of the row above the first dated one, or -1 if that row is no header. */
function findUnknownHeaderIndex(rows) {
  const filledCounts = rows.map(countFilledCells);
  const isWide = (index) => filledCounts[index] > Math.max(...filledCounts) / 2;
  const dataIndex = rows.findIndex((cells, index) => isWide(index) && cells.some(isWrittenDate));
  if (dataIndex === -1) return findIndexOfMax(filledCounts);
  return rows.findLastIndex((_, index) => index < dataIndex && isWide(index));
}

/** Splits `preview` at `delimiter`. The right delimiter gives known names and rows of equal width. */
function tryDelimiter(preview, delimiter) {
  const { data, meta } = Papa.parse(preview, { delimiter, preview: PREVIEW_ROW_COUNT });
  const rows = data.map((cells) => cells.slice(0, MAX_COLUMN_COUNT));
  const listRoles = memoizeByText(listCellRoles);
  const nameCounts = rows.map(
    (cells) => new Set(cells.map((cell) => listRoles(cell)[0]).filter(Boolean)).size,
  );
  const namedIndex = findIndexOfMax(nameCounts);
  const isNamed = nameCounts[namedIndex] >= 2 && !rows[namedIndex].some(isWrittenDate);
  const headerIndex = isNamed ? namedIndex : findUnknownHeaderIndex(rows);
  const { length: width } = rows[headerIndex] ?? rows[findIndexOfMax(rows.map(countFilledCells))];
  return {
    // A '\r' before '\n' is trimmed from its cell, so that line ends can be mixed.
    dialect: { delimiter, newline: meta.linebreak.at(-1) },
    headerRowNumber: headerIndex + 1,
    headerCells: rows[headerIndex] ?? Array(width).fill(''),
    nameCount: isNamed ? nameCounts[namedIndex] : 0,
    separatorCount: rows.filter((cells) => cells.length === width).length * (width - 1),
  };
}

function detectLayout(text) {
  const preview = text.slice(0, PREVIEW_LENGTH);
  // A quote opens a cell only directly after the delimiter, so the space must be part of it.
  const spacedDelimiters = DELIMITERS.map((delimiter) => `${delimiter} `).filter((delimiter) =>
    text.includes(`${delimiter}"`),
  );
  return [...spacedDelimiters, ...DELIMITERS]
    .filter((delimiter) => preview.includes(delimiter))
    .map((delimiter) => tryDelimiter(preview, delimiter))
    .sort(
      (first, second) =>
        second.nameCount - first.nameCount || second.separatorCount - first.separatorCount,
    )[0];
}

function isUnitName(cell) {
  const key = toKey(cell);
  return Boolean(
    findDurationUnit(key) ?? findUnit(DISTANCE_UNITS, key) ?? findUnit(WEIGHT_UNITS, key),
  );
}

/** True for a row such as ',,min,1-10' below the header. */
function isUnitRecord({ cells }) {
  return cells.some(isUnitName) && !cells.some((cell) => /\d/.test(cell.replace('1-10', '')));
}

/** Returns the first values of a column, and the share of its first cells that have a value. */
function sampleColumn(records, index) {
  const samples = [];
  const maxCellCount = Math.min(records.length, SAMPLED_RECORD_COUNT);
  let cellCount = 0;
  while (cellCount < maxCellCount && samples.length < SAMPLE_COUNT) {
    const cell = getCell(records[cellCount], index);
    if (!isMissing(cell)) samples.push(cell);
    cellCount += 1;
  }
  return { samples, filledShare: samples.length / cellCount };
}

function createHeader({ cell, unit, index, records }) {
  const description = describeHeader(cell.trim());
  return {
    ...description,
    words: isUnitName(unit) ? [...description.words, toKey(unit)] : description.words,
    index,
    name: toExcerpt(cell.trim()) || `Column ${index + 1}`,
    ...sampleColumn(records, index),
  };
}

/**
 * Returns the table that interpretTable takes: { headers, records, refusals, maxSessionCount }, or
 * { error }. A header has its `index`, `name`, and the fields of sampleColumn and describeHeader.
 */
export function readTable(fileText, { maxSessionCount = MAX_SESSION_COUNT } = {}) {
  const text = removeByteOrderMark(fileText ?? '');
  const sizeError = findFileSizeError(text.length);
  if (sizeError) return { error: sizeError };
  if (text.trim() === '') return { error: EMPTY_FILE_ERROR };
  const layout = detectLayout(text);
  if (!layout || layout.headerCells.length < 2) return { error: FILE_TYPE_ERROR };

  const { dialect, headerRowNumber, headerCells } = layout;
  const mayHaveSets =
    STRONG_COLUMN_COUNTS.includes(headerCells.length) ||
    headerCells.some((cell) => listCellRoles(cell).includes('exercise'));
  const maxRecordCount =
    maxSessionCount * MAX_RECORDS_PER_SESSION[mayHaveSets ? 'sets' : 'sessions'];
  const { error, records: allRecords, refusals } = splitRecords(text, dialect, maxRecordCount);
  if (error) return { error };

  // Files that were joined together repeat their header.
  const isHeader = ({ cells }) =>
    cells[0] === headerCells[0] && cells[1] === headerCells[1] && cells[1] !== '';
  const dataRecords = allRecords.filter(
    (record) => record.rowNumber > headerRowNumber && !isHeader(record),
  );
  if (dataRecords.length + refusals.length === 0) return { error: EMPTY_FILE_ERROR };

  const unitRecord = dataRecords.slice(0, 1).find(isUnitRecord);
  const records = unitRecord ? dataRecords.slice(1) : dataRecords;
  const headers = headerCells.map((cell, index) =>
    createHeader({ cell, unit: unitRecord?.cells[index] ?? '', index, records }),
  );
  return { headers, records, refusals, maxSessionCount };
}
