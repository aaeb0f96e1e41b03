// Makes one entry of the rows that are the sets or exercises of a session.
import { groupBy } from '../../../functions/domain/math.js';
import { getCell, isMissing } from './cells/text.js';
import { createEntry } from './createEntry.js';

/** Returns a list of records for each start. A set with no date or duration continues the one above. */
function groupSetsByStart(records, columns) {
  const startIndexes = [columns.date, columns.startTime, columns.athlete].filter(
    (index) => index !== null,
  );
  const groupsByStart = new Map();
  let group;
  for (const record of records) {
    // The sets of a session are adjacent unless the file has been sorted, so few need a key.
    const isInGroup =
      group !== undefined &&
      (startIndexes.every((index) => record.cells[index] === group[0].cells[index]) ||
        (getCell(record, columns.date) === '' && getCell(record, columns.duration) === ''));
    if (!isInGroup) {
      const startKey = startIndexes.map((index) => getCell(record, index)).join();
      group = groupsByStart.get(startKey) ?? [];
      groupsByStart.set(startKey, group);
    }
    group.push(record);
  }
  return [...groupsByStart.values()];
}

function createSetEntry(records, columns) {
  const entry = createEntry(records[0], columns);
  entry.records = records;
  for (const role of ['duration', 'rpe', 'notes']) {
    const filledRecord = records.find((record) => getCell(record, columns[role]) !== '');
    if (filledRecord) entry[role] = getCell(filledRecord, columns[role]);
  }
  return entry;
}

function hasTimeCell({ date, startTime }) {
  return startTime !== '' || date.includes(':');
}

function listDurations({ records }, columns) {
  return records
    .map((record) => getCell(record, columns.duration))
    .filter((cell) => !isMissing(cell));
}

/** True if the sets of `entry` have only their date in common, and differ in their durations. */
function hasSeveralDurations(entry, columns) {
  return !hasTimeCell(entry) && new Set(listDurations(entry, columns)).size > 1;
}

function splitByDuration({ records, duration: firstDuration }, columns) {
  let duration = firstDuration;
  const recordsByDuration = groupBy(records, (record) => {
    duration = getCell(record, columns.duration) || duration;
    return duration;
  });
  return [...recordsByDuration.values()].map((group) => createSetEntry(group, columns));
}

export function listSetEntries(records, { columns, askQuestion }) {
  const entries = groupSetsByStart(records, columns).map((group) => createSetEntry(group, columns));
  if (!entries.some((entry) => hasSeveralDurations(entry, columns))) return entries;

  const answer = askQuestion({
    id: 'durationScope',
    text: 'Some days have several durations. What is each one for?',
    options: [
      { value: 'exercise', label: 'One exercise' },
      { value: 'session', label: 'A whole session' },
    ],
  });
  return answer === 'session'
    ? entries.flatMap((entry) => splitByDuration(entry, columns))
    : entries.map((entry) => ({ ...entry, exerciseDurations: listDurations(entry, columns) }));
}

/** Asks whether the rows are sets, if no header says so but most repeat the start above. */
export function hasUnlabelledSets(entries, { askQuestion }) {
  const isRepeat = (entry, index) =>
    hasTimeCell(entry) &&
    ['date', 'startTime', 'duration', 'athlete'].every(
      (role) => entry[role] === entries[index - 1]?.[role],
    );
  if (entries.filter(isRepeat).length <= entries.length / 2) return false;
  const answer = askQuestion({
    id: 'rowScope',
    text: 'Many rows have the same start. What is each row?',
    options: [
      { value: 'set', label: 'Part of a session' },
      { value: 'session', label: 'A whole session' },
    ],
  });
  return answer === 'set';
}
