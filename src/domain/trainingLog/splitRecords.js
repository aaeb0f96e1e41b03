import Papa from 'papaparse';
import { isWrittenDate } from './cells/dates.js';
import { isMissing } from './cells/text.js';
import { SESSION_COUNT_ERROR } from './limits.js';

// Rows are parsed in batches, so that a file past the limit is refused before its end. One batch
// is much faster than several, but each stray quote discards the rest of one.
const BATCH_ROW_COUNTS = { first: 200_000, later: 10_000 };
// Above a spreadsheet's own limit, because it can save every one of its rows as separators.
const MAX_ROW_COUNT = 1_100_000;
// Each stray quote can cost one scan of the rest of the text.
const MAX_STRAY_QUOTE_COUNT = 20;
const STRAY_QUOTE_CAUSE = 'a quotation mark (") is out of place';

/** The parser would also remove it, and its offsets would then miss the text by one. */
export function removeByteOrderMark(text) {
  return text.replace(/^\ufeff+/, '');
}

function isBlank(cell) {
  return isMissing(cell.trim());
}

/** True if the first line of `cells` and a later one are rows of their own: equally wide, and dated. */
function containsRow(cells, { delimiter, newline }) {
  const [firstLine, ...laterLines] = cells
    .join(delimiter)
    .split(newline)
    .map((line) => line.split(delimiter));
  const dateIndex = firstLine.findIndex(isWrittenDate);
  return (
    dateIndex !== -1 &&
    laterLines.some((line) => line.length === firstLine.length && isWrittenDate(line[dateIndex]))
  );
}

function countLineEnds(text, newline) {
  let count = 0;
  for (let index = text.indexOf(newline); index !== -1; index = text.indexOf(newline, index + 1)) {
    count += 1;
  }
  return count;
}

/** Returns the index of the first row in which a quote has enclosed later rows, or -1. */
function findStrayQuoteIndex(text, { data, errors, meta }, dialect) {
  const unclosedIndex = errors.find(({ code }) => code === 'MissingQuotes')?.row ?? -1;
  const rowEndCount = meta.truncated ? data.length : data.length - 1;
  const hasMultilineCell = countLineEnds(text.slice(0, meta.cursor), dialect.newline) > rowEndCount;
  if (!hasMultilineCell) return unclosedIndex;

  const malformedIndexes = new Set(errors.map(({ row }) => row));
  const index = data.findIndex(
    (cells, rowIndex) =>
      cells.some((cell) => cell.includes(dialect.newline)) &&
      (malformedIndexes.has(rowIndex) || containsRow(cells, dialect)),
  );
  return index === -1 ? unclosedIndex : index;
}

/** Returns { rows, hasStrayQuote, remainingText }. A stray quote ends the batch, and its line is skipped. */
function parseBatch(text, dialect, rowCount) {
  // Fast mode would split all the remaining text into lines for each batch.
  const parseRows = (preview) => Papa.parse(text, { ...dialect, fastMode: false, preview });
  const result = parseRows(rowCount);
  const strayIndex = findStrayQuoteIndex(text, result, dialect);
  if (strayIndex === -1) {
    const remainingText = result.meta.truncated ? text.slice(result.meta.cursor) : '';
    return { rows: result.data, hasStrayQuote: false, remainingText };
  }

  const lineStart = strayIndex === 0 ? 0 : parseRows(strayIndex).meta.cursor;
  const lineEnd = text.indexOf(dialect.newline, lineStart);
  const remainingText = lineEnd === -1 ? '' : text.slice(lineEnd + 1);
  return { rows: result.data.slice(0, strayIndex), hasStrayQuote: true, remainingText };
}

/**
 * Returns { records: [{ rowNumber, cells }], refusals } without blank rows, or { error }. `dialect`
 * is { delimiter, newline }.
 */
export function splitRecords(text, dialect, maxRecordCount) {
  const records = [];
  const refusals = [];
  let rowNumber = 0;
  let remainingText = text;
  while (remainingText !== '') {
    const rowCount = rowNumber === 0 ? BATCH_ROW_COUNTS.first : BATCH_ROW_COUNTS.later;
    const batch = parseBatch(remainingText, dialect, Math.min(rowCount, maxRecordCount));
    for (const cells of batch.rows) {
      rowNumber += 1;
      if (!cells.every(isBlank)) records.push({ rowNumber, cells });
    }
    if (batch.hasStrayQuote) {
      rowNumber += 1;
      refusals.push({ rowNumber, cause: STRAY_QUOTE_CAUSE });
    }
    if (records.length > maxRecordCount || rowNumber > MAX_ROW_COUNT)
      return { error: SESSION_COUNT_ERROR };
    if (refusals.length > MAX_STRAY_QUOTE_COUNT) {
      return {
        error: `In many rows, from row ${refusals[0].rowNumber} on, ${STRAY_QUOTE_CAUSE}. Remove those marks, and import the file again.`,
      };
    }
    remainingText = removeByteOrderMark(batch.remainingText);
  }
  return { records, refusals };
}
