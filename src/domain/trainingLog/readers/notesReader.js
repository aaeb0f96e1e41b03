import { LIMITS } from '../../../../functions/domain/constants.js';
import { formatInteger } from '../../../../functions/domain/formatting.js';
import { countCharacters } from '../../../../functions/domain/parsing.js';
import { parseNumber } from '../cells/numbers.js';
import { getCell, memoizeByText } from '../cells/text.js';
import { hasSetRows } from '../proposeColumns.js';

const MAX_LENGTH = LIMITS.notes.max;
// Strong numbers a set, or marks it with one letter. 'Rest Timer' and 'Note' rows are no sets.
const NON_SET_PATTERN = /^\D\D/;

/** Returns the figure in '90.0' or '90 kg' to two decimals, or 0. */
function parseFigure(cell) {
  return Math.round((parseNumber(cell.replace(/ ?(kg|lbs?)$/i, '')) ?? 0) * 100) / 100;
}

/** Returns a function from a record to '5 at 90', or '60 s' for a timed set, or ''. */
function createSetFormatter(columns) {
  const getFigure = memoizeByText(parseFigure);
  return (record) => {
    const reps = getFigure(getCell(record, columns.reps));
    const seconds = reps > 0 ? 0 : getFigure(getCell(record, columns.setSeconds));
    if (reps === 0 && seconds === 0) return '';
    const weight = getFigure(getCell(record, columns.weight));
    return `${reps > 0 ? reps : `${seconds} s`}${weight > 0 ? ` at ${weight}` : ''}`;
  };
}

/** Returns a Map from each exercise to [{ count, text }]. Equal sets in a row are one item. */
function collectSets(records, columns, formatSet) {
  const setsByExercise = new Map();
  for (const record of records) {
    const exercise = getCell(record, columns.exercise);
    if (exercise === '' || NON_SET_PATTERN.test(getCell(record, columns.setOrder))) continue;
    const sets = setsByExercise.get(exercise) ?? [];
    if (sets.length === 0) setsByExercise.set(exercise, sets);
    const count = Number(getCell(record, columns.setCount)) || 1;
    const text = formatSet(record);
    if (sets.at(-1)?.text === text) sets.at(-1).count += count;
    else if (text !== '') sets.push({ count, text });
  }
  return setsByExercise;
}

/** Adds a line such as 'Squat 2×5 at 90' for each exercise to `ownNotes`, as far as they fit. */
function appendSets(ownNotes, setsByExercise) {
  let notes = ownNotes;
  for (const [exercise, sets] of setsByExercise) {
    const setsText = sets.map(({ count, text }) => `${count}×${text}`).join(', ');
    const line = setsText === '' ? exercise : `${exercise} ${setsText}`;
    const longerNotes = notes === '' ? line : `${notes}\n${line}`;
    if (longerNotes.length > MAX_LENGTH) break;
    notes = longerNotes;
  }
  return notes;
}

/** Returns a function from an entry to { value } with its title, notes and sets, or { error }. */
export function createNotesReader({ columns }) {
  const formatSet = createSetFormatter(columns);
  const hasTitle = columns.notes !== null && columns.title !== columns.activity;

  return ({ title, notes, records }) => {
    const text = hasTitle && title !== notes ? `${title}\n${notes}`.trim() : notes;
    const ownNotes = text.replace(/\r\n?/g, '\n');
    if (ownNotes.length > MAX_LENGTH && countCharacters(ownNotes) > MAX_LENGTH) {
      return { error: `the note is over ${formatInteger(MAX_LENGTH)} characters` };
    }
    if (!hasSetRows(columns)) return { value: ownNotes };
    return { value: appendSets(ownNotes, collectSets(records, columns, formatSet)) };
  };
}
