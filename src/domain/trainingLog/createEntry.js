// An entry is the text of one session: { rowNumber, records } and its cell for each role.
// It has `exerciseDurations` if its duration is the sum of those cells.
import { getCell } from './cells/text.js';

export function createEntry(record, columns) {
  return {
    rowNumber: record.rowNumber,
    records: [record],
    athlete: getCell(record, columns.athlete),
    date: getCell(record, columns.date),
    startTime: getCell(record, columns.startTime),
    end: getCell(record, columns.end),
    duration: getCell(record, columns.duration),
    hours: getCell(record, columns.hours),
    rpe: getCell(record, columns.rpe),
    activity: getCell(record, columns.activity),
    sport: getCell(record, columns.sport),
    title: getCell(record, columns.title),
    distance: getCell(record, columns.distance),
    rounds: getCell(record, columns.rounds),
    notes: getCell(record, columns.notes),
  };
}
