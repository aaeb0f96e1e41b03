// A spreadsheet evaluates a CSV cell that starts like a formula, and turns a score such as 3-1 into
// a date, even if the cell is quoted. A leading apostrophe prevents both. Text that already has such
// apostrophes gets one more, so that the escape is reversible.
const FORMULA_PATTERN = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
const NUMERIC_TEXT_PATTERN = /^'*(?:0\d+|\d+(?:[-/:.,eE]\d+)+)$/;

function needsEscape(text) {
  return FORMULA_PATTERN.test(text) || NUMERIC_TEXT_PATTERN.test(text);
}

export function escapeFormula(text) {
  return needsEscape(text) ? `'${text}` : text;
}

/** The inverse of escapeFormula. */
export function unescapeFormula(cell) {
  return cell.startsWith("'") && needsEscape(cell) ? cell.slice(1) : cell;
}
