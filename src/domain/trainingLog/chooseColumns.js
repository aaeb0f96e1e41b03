import { getCell, toExcerpt } from './cells/text.js';
import { hasSetRows, hasSeveralSessionsPerRow, proposeColumns } from './proposeColumns.js';

const ROLE_LABELS = {
  date: 'Date',
  duration: 'Duration',
  rpe: 'RPE',
  activity: 'Activity',
  sport: 'Sport',
  startTime: 'Start time',
  end: 'End time',
  distance: 'Distance',
  rounds: 'Rounds',
  notes: 'Notes',
};
// Listed only for a file that has such a column.
const RARE_ROLES = ['sport', 'rounds'];
const QUESTION_TEXTS = {
  date: 'Which column has the date?',
  duration: 'Which column has the duration? Sessions can’t be imported without one.',
};
const SEVERAL_SESSIONS_TEXT =
  'Each row has several sessions. Which duration is this import for? Check its other columns, and import the file again for the next.';
// With more names than this, a gym app's workouts are one activity, and need one typical RPE.
const MAX_WORKOUT_NAME_COUNT = 12;

function toColumnId(role) {
  return `column:${role}`;
}

function hasManyWorkoutNames(records, columns) {
  if (!hasSetRows(columns)) return false;
  const names = new Set();
  return records.some(
    (record) => names.add(getCell(record, columns.activity)).size > MAX_WORKOUT_NAME_COUNT,
  );
}

export function describeHeaders(headers) {
  return headers.map(({ index, name, samples }) => ({
    index,
    name,
    sample: toExcerpt(samples[0] ?? ''),
  }));
}

/**
 * Applies `answers` to the proposed columns, and asks for a required one that is missing. Returns
 * { columns: { [role]: index or null }, columnChoices, isComplete }.
 */
export function chooseColumns(records, { headers, format, answers, askQuestion }) {
  const proposedColumns = proposeColumns(headers, format);
  if (hasManyWorkoutNames(records, proposedColumns)) proposedColumns.activity = null;
  const questionTexts = { ...QUESTION_TEXTS };
  if (format.name === 'spreadsheet' && hasSeveralSessionsPerRow(headers)) {
    proposedColumns.duration = null;
    questionTexts.duration = SEVERAL_SESSIONS_TEXT;
  }

  const columns = { ...proposedColumns };
  for (const role of Object.keys(ROLE_LABELS)) {
    const answer = answers[toColumnId(role)];
    if (answer === null || (Number.isInteger(answer) && headers[answer])) columns[role] = answer;
  }

  const hasStartAndEnd = columns.end !== null && columns.end !== columns.date;
  const requiredRoles = hasStartAndEnd ? ['date'] : ['date', 'duration'];
  const missingRoles = requiredRoles.filter((role) => columns[role] === null);
  const options = headers.map(({ index, name }) => ({ value: index, label: name }));
  for (const role of missingRoles) {
    askQuestion({ id: toColumnId(role), type: 'column', text: questionTexts[role], options });
  }

  const columnChoices = Object.entries(ROLE_LABELS)
    .filter(([role]) => !RARE_ROLES.includes(role) || proposedColumns[role] !== null)
    .map(([role, label]) => ({
      id: toColumnId(role),
      role,
      label,
      index: columns[role],
      isRequired: requiredRoles.includes(role),
    }));
  return { columns, columnChoices, isComplete: missingRoles.length === 0 };
}
