import { FOCUS_LABELS } from '../../functions/domain/labels';
import { formatDaysAgo } from './dateText';

/** '1 of 2 this week' with a weekly target, otherwise when the focus was last trained. */
export function describeFocusStatus({ target, sessionCount, lastDate }, today) {
  if (target) return `${sessionCount} of ${target} this week`;
  return lastDate ? formatDaysAgo(lastDate, today) : 'Not trained yet';
}

export function describeOverdueFocus({ focus, lastDate }, today) {
  if (!lastDate) return `${FOCUS_LABELS[focus]} has a target, but isn’t in your gym log yet.`;
  return `Longest gap: ${FOCUS_LABELS[focus].toLowerCase()}, last trained ${formatDaysAgo(lastDate, today).toLowerCase()}.`;
}
