// Reads a training log. `answers` is { [id]: value }, and the result is:
// - error: why the whole file is refused, or null. It is then also the only refusal, with no row number
// - rows: [{ rowNumber, athlete, activityName, choices, localDate, start, hasTimeZone, durationMin,
//   durationSec, rpe, isRpeEstimated, distanceKm, rounds, notes }], for planSessions. A row is listed
//   once its date and duration are known. `choices`, `rpe` and `distanceKm` are null until answered
// - refusals: [{ rowNumber, cause }], numbered as a spreadsheet shows them
// - questions: the open ones, [{ id, type, text, options: [{ value, label }] }]
// - answeredQuestions: the same with their `value`, except those on a column or an RPE
// - headers: [{ index, name, sample }]
// - columns: [{ id, role, label, index, isRequired }]. The answer is a header's index, or null
// - activities: [{ id, name, rowCount, choices, isLeftOut, rpeId, missingRpeCount, typicalRpe }].
//   The answer for `id` is session choices, and for `rpeId` an RPE. Either can be LEAVE_OUT
// - leftOutCount: the rows that the answers exclude
// Matside's own export has no columns or activities to choose.
import { DEFAULT_SPORT } from '../../../functions/domain/constants.js';
import { toLocalDate } from '../../../functions/domain/dates.js';
import { createQuestionnaire } from './answers.js';
import { chooseColumns, describeHeaders } from './chooseColumns.js';
import { fillMissingDates, listEntries, selectAthleteEntries } from './entries.js';
import { detectFormat } from './formats.js';
import { SESSION_COUNT_ERROR } from './limits.js';
import { readMatsideRows } from './readMatsideRows.js';
import { readRows } from './readRows.js';
import { readTable } from './readTable.js';

function createEmptyLog() {
  return {
    error: null,
    rows: [],
    refusals: [],
    questions: [],
    answeredQuestions: [],
    headers: [],
    columns: [],
    activities: [],
    leftOutCount: 0,
  };
}

function refuseFile(error) {
  return { ...createEmptyLog(), error, refusals: [{ rowNumber: null, cause: error }] };
}

/** Returns the fields of the result that depend on the file's format. */
function readContent({ records, maxSessionCount }, context) {
  const { columns, columnChoices, isComplete } = chooseColumns(records, context);
  if (!isComplete) return { columns: columnChoices };

  const rowContext = { ...context, columns };
  const entries = listEntries(records, rowContext);
  if (entries.length > maxSessionCount) return { error: SESSION_COUNT_ERROR };
  if (context.format.name === 'matside') return readMatsideRows(entries, rowContext);
  const athleteEntries = selectAthleteEntries(fillMissingDates(entries, context), rowContext);
  return { columns: columnChoices, ...readRows(athleteEntries, rowContext) };
}

/** Applies `answers` to the result of readTable. An unnamed sport is the first of `sports`. */
export function interpretTable(table, { today = toLocalDate(Date.now()), answers, sports } = {}) {
  if (table.error) return refuseFile(table.error);

  const { questions, answeredQuestions, askQuestion } = createQuestionnaire(answers ?? {});
  const {
    error,
    refusals = [],
    ...content
  } = readContent(table, {
    headers: table.headers,
    format: detectFormat(table.headers),
    defaultSport: sports?.[0] ?? DEFAULT_SPORT,
    answers: answers ?? {},
    askQuestion,
    today,
  });
  if (error) return refuseFile(error);

  return {
    ...createEmptyLog(),
    ...content,
    headers: describeHeaders(table.headers),
    refusals: [...table.refusals, ...refusals].sort(
      (first, second) => first.rowNumber - second.rowNumber,
    ),
    questions,
    answeredQuestions,
  };
}

export function parseTrainingLog(text, options) {
  return interpretTable(readTable(text), options);
}
