import { sumMinutes } from '../../functions/domain/load.js';
import { planSessions } from './trainingLog/planSessions.js';

/** Returns the activities that need a typical RPE. Rows that are already in the log need none. */
function listUnratedActivities(activities, duplicates) {
  const duplicateCountsByName = new Map();
  for (const { row } of duplicates) {
    if (row.rpe !== null && !row.isRpeEstimated) continue;
    const duplicateCount = duplicateCountsByName.get(row.activityName) ?? 0;
    duplicateCountsByName.set(row.activityName, duplicateCount + 1);
  }
  return activities
    .map((activity) => ({
      ...activity,
      missingRpeCount: activity.missingRpeCount - (duplicateCountsByName.get(activity.name) ?? 0),
    }))
    .filter(({ isLeftOut, missingRpeCount }) => !isLeftOut && missingRpeCount > 0);
}

/** Returns 'empty' if there is nothing to import, 'unanswered' or 'ready'. */
function getStatus({ questions, newRows, duplicates }) {
  if (newRows.length === 0 && (duplicates.length > 0 || questions.length === 0)) return 'empty';
  return questions.length > 0 ? 'unanswered' : 'ready';
}

/**
 * Extends `log`, a result of interpretTable, with what importing it would add to `sessions`.
 * `newRows` includes the rows that wait for an answer, which `newSessions` lacks.
 */
export function previewImport({ log, sessions, now }) {
  const { newSessions, duplicates, refusals } = planSessions({ rows: log.rows, sessions, now });
  const excludedRowNumbers = new Set(
    [...duplicates.map(({ row }) => row), ...refusals].map(({ rowNumber }) => rowNumber),
  );
  const newRows = log.rows.filter(({ rowNumber }) => !excludedRowNumbers.has(rowNumber));
  const dates = newRows.map(({ localDate }) => localDate).sort();
  const unratedActivities = listUnratedActivities(log.activities, duplicates);
  const askedRpeIds = new Set(unratedActivities.map(({ rpeId }) => rpeId));
  const questions = log.questions.filter(({ id, type }) => type !== 'rpe' || askedRpeIds.has(id));
  return {
    ...log,
    status: getStatus({ questions, newRows, duplicates }),
    questions,
    refusals: [...log.refusals, ...refusals].sort(
      (first, second) => first.rowNumber - second.rowNumber,
    ),
    unratedActivities,
    duplicates,
    newRows,
    newSessions,
    minutes: sumMinutes(newRows),
    firstDate: dates[0],
    lastDate: dates.at(-1),
  };
}
