import { parseDisplayName } from '../../functions/domain/parsing.js';
import { ALL_ATHLETES } from '../../src/domain/trainingLog/answers.js';
import { refuseCell } from '../../src/domain/trainingLog/cells/text.js';
import { decodeFile } from '../../src/domain/trainingLog/decodeFile.js';
import { interpretTable } from '../../src/domain/trainingLog/parseTrainingLog.js';
import { readTable } from '../../src/domain/trainingLog/readTable.js';
import { CommandError } from '../scripts/command.mjs';

// The seed uses only the athlete, date, duration and RPE.
const ANSWERS = {
  athlete: ALL_ATHLETES,
  unknownActivities: 'training',
  'column:distance': null,
  'column:rounds': null,
  'column:notes': null,
};

function parseLog(bytes, today) {
  const { value: text, error } = decodeFile(bytes);
  if (error) throw new CommandError(error);
  const table = readTable(text, { maxSessionCount: Infinity });
  const log = interpretTable(table, { today, answers: ANSWERS });
  if (log.error) throw new CommandError(log.error);

  const question = log.questions.find(({ type }) => type !== 'rpe');
  if (question) {
    throw new CommandError(
      `${question.text} Use the columns athlete, date, durationMin, rpe, and dates as YYYY-MM-DD.`,
    );
  }
  return log;
}

/**
 * Returns { rows: [{ athlete, date, durationMin, rpe }], refusals: [{ rowNumber, cause }] }. The
 * rows of a log that names no athlete belong to `defaultAthlete`.
 */
export function readSquadLog(bytes, { today, defaultAthlete }) {
  const log = parseLog(bytes, today);
  const hasAthletes = log.rows.some(({ athlete }) => athlete !== '');
  const rows = [];
  const refusals = [...log.refusals];
  for (const { rowNumber, athlete, localDate, durationMin, rpe } of log.rows) {
    const name = parseDisplayName(hasAthletes ? athlete : defaultAthlete);
    if (name.error) refusals.push({ rowNumber, cause: refuseCell('athlete', athlete).error });
    else if (rpe === null) refusals.push({ rowNumber, cause: 'it has no RPE' });
    else rows.push({ athlete: name.value, date: localDate, durationMin, rpe });
  }
  return { rows, refusals: refusals.sort((first, second) => first.rowNumber - second.rowNumber) };
}
