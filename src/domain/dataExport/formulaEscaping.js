// A spreadsheet evaluates a CSV cell that starts like a formula, even a quoted one, unless an
// apostrophe precedes it. Text that already has such apostrophes gets one more, to be reversible.
const FORMULA_START_PATTERN = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

export function escapeFormula(text) {
  return FORMULA_START_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of escapeFormula. */
export function unescapeFormula(cell) {
  return cell.startsWith("'") && FORMULA_START_PATTERN.test(cell) ? cell.slice(1) : cell;
}
