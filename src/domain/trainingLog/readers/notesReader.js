import { LIMITS } from '../../../../functions/domain/constants.js';
import { formatInteger } from '../../../../functions/domain/formatting.js';
import { countCharacters } from '../../../../functions/domain/parsing.js';
import { parseNumber } from '../cells/numbers.js';
import { getCell, memoizeByText } from '../cells/text.js';
import { hasSetRows } from '../proposeColumns.js';

const MAX_LENGTH = LIMITS.notes.max;
// Strong numbers a set, or marks it with one letter. 'Rest Timer' and 'Note' rows are no sets.
const NON_SET_PATTERN = /^\D\D/;

/** Returns the figure in `cell` to two decimals, or 0. */
function parseFigure(cell) {
  return Math.round((parseNumber(cell) ?? 0) * 100) / 100;
}

function isSameSet(first, second) {
  return (
    first.reps === second.reps && first.weight === second.weight && first.seconds === second.seconds
  );
}

/** Returns a Map from each exercise to [{ count, reps, weight, seconds }]. Equal sets in a row are one item. */
function collectSets(records, columns, getFigure) {
  const setsByExercise = new Map();
  for (const record of records) {
    const exercise = getCell(record, columns.exercise);
    if (exercise === '' || NON_SET_PATTERN.test(getCell(record, columns.setOrder))) continue;
    if (!setsByExercise.has(exercise)) setsByExercise.set(exercise, []);
    const sets = setsByExercise.get(exercise);
    const set = {
      count: getFigure(getCell(record, columns.setCount)) || 1,
      reps: getFigure(getCell(record, columns.reps)),
      weight: getFigure(getCell(record, columns.weight)),
      seconds: getFigure(getCell(record, columns.setSeconds)),
    };
    if (sets.length > 0 && isSameSet(sets.at(-1), set)) sets.at(-1).count += set.count;
    else if (set.reps > 0 || set.seconds > 0) sets.push(set);
  }
  return setsByExercise;
}

/** '2×5 at 90', or '1×60 s' for a timed set. */
function formatSet({ count, reps, weight, seconds }) {
  return `${count}×${reps > 0 ? reps : `${seconds} s`}${weight > 0 ? ` at ${weight}` : ''}`;
}

/** Adds a line for each exercise to `ownNotes`, as far as they fit. */
function appendSets(ownNotes, setsByExercise) {
  let notes = ownNotes;
  for (const [exercise, sets] of setsByExercise) {
    const line = `${exercise} ${sets.map(formatSet).join(', ')}`.trimEnd();
    const longerNotes = notes === '' ? line : `${notes}\n${line}`;
    if (longerNotes.length > MAX_LENGTH) break;
    notes = longerNotes;
  }
  return notes;
}

/** Returns a function from an entry to { value } with its title, notes and sets, or { error }. */
export function createNotesReader({ columns }) {
  const getFigure = memoizeByText(parseFigure);
  const hasTitle = columns.notes !== null && columns.title !== columns.activity;

  return ({ title, notes, records }) => {
    const lines = hasTitle && title !== notes ? [title, notes] : [notes];
    const ownNotes = lines.join('\n').trim().replace(/\r\n?/g, '\n');
    if (ownNotes.length > MAX_LENGTH && countCharacters(ownNotes) > MAX_LENGTH) {
      return { error: `the note is over ${formatInteger(MAX_LENGTH)} characters` };
    }
    if (!hasSetRows(columns)) return { value: ownNotes };
    return { value: appendSets(ownNotes, collectSets(records, columns, getFigure)) };
  };
}
