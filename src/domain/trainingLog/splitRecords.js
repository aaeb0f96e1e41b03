import Papa from 'papaparse';
import { isWrittenDate } from './cells/dates.js';
import { SESSION_COUNT_ERROR } from './limits.js';

// Each stray quote can cost one scan of the rest of the text.
const MAX_STRAY_QUOTE_COUNT = 20;
const STRAY_QUOTE_CAUSE = 'a quotation mark (") is out of place';

function isBlank(cells) {
  return cells.every((cell) => cell.trim() === '');
}

/** True if a later line of a record is a row of its own: as wide, and dated in the same column. */
function containsRow(cells, lines, delimiter) {
  const dateIndex = cells.findIndex(isWrittenDate);
  return lines.slice(1).some((line) => {
    const lineCells = line.split(delimiter);
    return lineCells.length === cells.length && isWrittenDate(lineCells[dateIndex] ?? '');
  });
}

function hasStrayQuote({ data: cells, errors }, recordText, { delimiter, newline }) {
  if (errors.some(({ code }) => code === 'MissingQuotes')) return true;
  const lineEnd = recordText.indexOf(newline);
  if (lineEnd === -1 || lineEnd === recordText.length - 1) return false;
  return errors.length > 0 || containsRow(cells, recordText.split(newline), delimiter);
}

/**
 * Returns { records: [{ rowNumber, cells }], refusals } without blank rows, or { error }. A row
 * with a stray quote is refused, and parsing resumes on the next line. `dialect` is
 * { delimiter, newline }.
 */
export function splitRecords(text, dialect, maxRecordCount) {
  const records = [];
  const refusals = [];
  let rowNumber = 0;

  /** Returns the text after the line of the first stray quote, or '' if there is none. */
  function parseUntilStrayQuote(input) {
    let recordStart = 0;
    let unparsedText = '';
    const handleRow = (result, parser) => {
      rowNumber += 1;
      if (hasStrayQuote(result, input.slice(recordStart, result.meta.cursor), dialect)) {
        refusals.push({ rowNumber, cause: STRAY_QUOTE_CAUSE });
        const lineEnd = input.indexOf(dialect.newline, recordStart);
        if (lineEnd !== -1) unparsedText = input.slice(lineEnd + 1);
        parser.abort();
        return;
      }
      if (!isBlank(result.data)) records.push({ rowNumber, cells: result.data });
      if (records.length > maxRecordCount) parser.abort();
      recordStart = result.meta.cursor;
    };
    // Fast mode would split the whole text into lines before the first row could abort it.
    Papa.parse(input, { ...dialect, fastMode: false, step: handleRow });
    return unparsedText;
  }

  let remainingText = text;
  while (remainingText !== '') {
    remainingText = parseUntilStrayQuote(remainingText);
    if (refusals.length > MAX_STRAY_QUOTE_COUNT) {
      return {
        error: `In many rows, from row ${refusals[0].rowNumber} on, ${STRAY_QUOTE_CAUSE}. Remove those marks, and import the file again.`,
      };
    }
  }
  return records.length > maxRecordCount ? { error: SESSION_COUNT_ERROR } : { records, refusals };
}
