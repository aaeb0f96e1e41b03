import { askTypicalRpes, groupActivities } from './activities.js';
import { LEAVE_OUT } from './answers.js';
import { parseRounds, parseRpe } from './cells/numbers.js';
import { memoizeByText } from './cells/text.js';
import { readDistances } from './readers/distanceReader.js';
import { createNotesReader } from './readers/notesReader.js';
import { createTimeReader } from './readers/timeReader.js';

/** An unquoted decimal comma shifts the cells after it, so a row that is too wide could be misread. */
export function checkWidth({ cells }, headers) {
  const isTooWide = cells.slice(headers.length).some((cell) => cell.trim() !== '');
  return isTooWide
    ? { error: `it has ${cells.length} cells, and the header has ${headers.length}` }
    : {};
}

/** Reads what does not depend on the activity. A draft has no `time` while a question on it is open. */
function readDrafts(entries, context) {
  const readTime = createTimeReader(entries, context);
  const readNotes = createNotesReader(context);
  const readRpe = memoizeByText(parseRpe);
  const drafts = [];
  const refusals = [];
  for (const entry of entries) {
    const width = checkWidth(entry.records[0], context.headers);
    const [time, rpe, notes] = [readTime(entry), readRpe(entry.rpe), readNotes(entry)];
    const cause = width.error ?? time.error ?? rpe.error ?? notes.error;
    if (cause) refusals.push({ rowNumber: entry.rowNumber, cause });
    else drafts.push({ entry, time: time.value, rpe: rpe.value, notes: notes.value });
  }
  return { drafts, refusals };
}

function isLeftOut({ activity, rpe }) {
  return activity.isLeftOut || (rpe === null && activity.typicalRpe === LEAVE_OUT);
}

function toRow({ entry, time, rpe, notes, activity }, { distanceKm, rounds }) {
  return {
    rowNumber: entry.rowNumber,
    athlete: entry.athlete,
    activityName: activity.name,
    choices: activity.choices,
    localDate: time.start.localDate,
    start: time.start,
    hasTimeZone: time.hasTimeZone,
    durationMin: time.durationMin,
    durationSec: time.durationSec,
    rpe: rpe ?? activity.typicalRpe,
    isRpeEstimated: rpe === null && activity.typicalRpe !== null,
    distanceKm,
    rounds,
    notes,
  };
}

/** Returns { rows, refusals, activities, leftOutCount } for any file but Matside's own. */
export function readRows(entries, context) {
  const { drafts, refusals } = readDrafts(entries, context);
  const { activities, entryActivities } = groupActivities(
    drafts.map(({ entry }) => entry),
    context,
  );
  drafts.forEach((draft, index) => {
    draft.activity = entryActivities[index];
  });

  const keptDrafts = drafts.filter((draft) => !isLeftOut(draft));
  const timedDrafts = keptDrafts.filter(({ time }) => time);
  const distances = readDistances(
    timedDrafts.map(({ entry, activity, time }) => ({
      cell: entry.distance,
      cardioMode: activity.choices?.kind === 'cardio' ? activity.choices.cardioMode : null,
      durationMin: time.durationMin,
    })),
    context,
  );
  askTypicalRpes(activities, context);

  const rows = [];
  timedDrafts.forEach((draft, index) => {
    const distance = distances[index];
    const rounds = parseRounds(
      draft.activity.choices?.kind === 'training' ? draft.entry.rounds : '',
    );
    const cause = distance.error ?? rounds.error;
    if (cause) refusals.push({ rowNumber: draft.entry.rowNumber, cause });
    else rows.push(toRow(draft, { distanceKm: distance.value, rounds: rounds.value }));
  });
  return { rows, refusals, activities, leftOutCount: drafts.length - keptDrafts.length };
}
