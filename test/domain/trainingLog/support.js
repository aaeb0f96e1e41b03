import { getMinuteOfDay } from '../../../src/domain/sessionTime';
import { parseTrainingLog } from '../../../src/domain/trainingLog/parseTrainingLog';

export const TODAY = '2026-06-30';
export const NOW = Date.parse('2026-06-30T12:00:00Z');

export function parseLines(lines, answers) {
  return parseTrainingLog(lines.join('\n'), { today: TODAY, answers });
}

export function listValues({ rows }, field) {
  return rows.map((row) => row[field]);
}

export function listQuestionIds({ questions }) {
  return questions.map(({ id }) => id);
}

/** Returns '2025-05-14 18:30', or the date alone for a row with no clock time. */
export function formatStart({ start }) {
  if (start.hasStartTime === false) return start.localDate;
  const clockTime = new Date(getMinuteOfDay(start) * 60_000).toISOString().slice(11, 16);
  return `${start.localDate} ${clockTime}`;
}
