import { computeBeltStanding } from '../../functions/domain/belts';
import { formatCount, formatInteger } from '../../functions/domain/formatting';
import { FOCUS_LABELS, KIND_LABELS } from '../../functions/domain/labels';
import { computeMilestoneStanding } from '../domain/milestones';
import { LEAVE_OUT } from '../domain/trainingLog/answers';
import { toExcerpt } from '../domain/trainingLog/cells/text';
import { formatTrainingHours } from './beltText';
import { formatDate } from './dateText';
import {
  appendStartTime,
  formatLabelledRpe,
  formatTotalTime,
  getSessionTitle,
} from './sessionText';

/** '8 Jan 2024 – 19 Dec 2026 · 538 h' */
function describeSpan({ firstDate, lastDate, minutes }) {
  const dates = [...new Set([firstDate, lastDate])].map((date) => formatDate(date));
  return `${dates.join(' – ')} · ${formatTotalTime(minutes)}`;
}

/** Returns the { title, subtitle } of a result of previewImport. */
export function summarizePreview(preview) {
  const { status, newRows, duplicates } = preview;
  if (newRows.length > 0)
    return { title: formatCount(newRows.length, 'session'), subtitle: describeSpan(preview) };
  if (status === 'unanswered')
    return { title: 'Almost there', subtitle: 'The sessions show once you have answered below.' };
  return { title: duplicates.length > 0 ? 'Nothing new' : 'No sessions', subtitle: null };
}

export function describeDuplicates(duplicateCount) {
  return `${formatCount(duplicateCount, 'is', 'are')} already in your log and will be skipped`;
}

export function summarizeRefusals(refusals) {
  return `${formatCount(refusals.length, 'row')} can’t be read`;
}

export function describeRefusal({ rowNumber, cause }) {
  return `Row ${rowNumber}: ${cause}`;
}

/** 'Mon 8 Jan 2024 18:30' above '90 min · RPE 7' */
export function describeRow(row) {
  const startText = appendStartTime(formatDate(row.localDate, 'EEE d MMM yyyy'), ' ', row.start);
  const rpeText = row.rpe === null ? 'no RPE' : formatLabelledRpe(row);
  return `${startText}\n${row.durationMin} min · ${rpeText}`;
}

function formatHeaderName({ index, name }) {
  return toExcerpt(name) || `Column ${index + 1}`;
}

/** Returns the header that `column` reads, or null if it has to be chosen. */
export function describeColumn({ role, index, isRequired }, headers) {
  const header = headers.find((candidate) => candidate.index === index);
  if (header) return formatHeaderName(header);
  if (isRequired) return null;
  return role === 'duration' ? 'From start to end' : 'None';
}

export function listHeaderOptions({ isRequired }, headers) {
  const options = headers.map((header) => ({
    value: header.index,
    label: formatHeaderName(header),
    description: header.sample || 'Empty',
  }));
  return isRequired ? options : [{ value: null, label: 'None' }, ...options];
}

/** 'Gym, Max strength', or null for an activity that is still unknown. */
export function describeActivity({ choices, isLeftOut }) {
  if (isLeftOut) return 'Left out';
  if (!choices) return null;
  const focusLabels = choices.gymFocus.map((focus) => FOCUS_LABELS[focus]);
  return [...new Set([KIND_LABELS[choices.kind], getSessionTitle(choices)]), ...focusLabels].join(
    ', ',
  );
}

/** Returns null unless the athlete has said what to do with the activity's rows that have no RPE. */
export function describeTypicalRpe({ isLeftOut, missingRpeCount, typicalRpe }) {
  if (isLeftOut || missingRpeCount === 0 || typicalRpe === null) return null;
  const countText = formatInteger(missingRpeCount);
  return typicalRpe === LEAVE_OUT
    ? `${countText} with no RPE left out`
    : `${countText} at RPE ${typicalRpe}, estimated`;
}

export function formatLeaveOut(rowCount) {
  return `Leave ${formatCount(rowCount, 'session')} out`;
}

/** Returns the { belt, title, subtitle } of a result of useBeltStanding after `addedMinutes`. */
export function describeBeltEffect(standing, addedMinutes) {
  const { startingBelt, totals, milestone } = standing;
  const minutes = totals.minutes + addedMinutes;
  const { belt, points } = computeBeltStanding({ startingBelt, ...totals, minutes });
  const { reachedHours } = computeMilestoneStanding(minutes);
  const milestoneText =
    reachedHours > milestone.reachedHours ? ` You reach ${formatTrainingHours(reachedHours)}.` : '';
  return {
    belt,
    title:
      belt === standing.belt
        ? `Your training belt stays ${belt}`
        : `Your training belt goes from ${standing.belt} to ${belt}`,
    subtitle: `Adds ${formatCount(points - standing.points, 'point')}, for ${formatInteger(points)} in all.${milestoneText}`,
  };
}
