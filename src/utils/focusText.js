import { FOCUS_LABELS } from '../../functions/domain/labels';
import { formatDaysAgo } from './dateText';

export const FOCUS_GUIDES = {
  hypertrophy: {
    purpose: 'Builds the muscle that fills out your weight class and holds up in grip fights.',
    typicalWork: 'Rows, presses and split squats: 3–4 sets of 8–12.',
  },
  explosivity: {
    purpose: 'Turns strength into speed, for a faster entry and a sharper finish to the throw.',
    typicalWork: 'Cleans, jumps and medicine-ball throws: 3–5 fast reps with full rest.',
  },
  maxStrength: {
    purpose: 'Raises the force you have for breaking posture, lifting and holding down.',
    typicalWork: 'Squats, deadlifts and weighted pull-ups: 3–5 heavy sets of 1–5.',
  },
  cardio: {
    purpose: 'Keeps you attacking in golden score, and brings you back between bouts.',
    typicalWork: 'Circuits, sled pushes and rower intervals in 4-minute rounds.',
  },
  mobility: {
    purpose: 'Gives your hips and shoulders the range for deep entries and groundwork.',
    typicalWork: 'Hip, shoulder and upper-back drills, with slow loaded stretches.',
  },
};

/** '1 of 2 this week' with a weekly target, otherwise when the focus was last trained. */
export function describeFocusStatus({ target, weekCount, lastDate }, today) {
  if (target) return `${weekCount} of ${target} this week`;
  return lastDate ? formatDaysAgo(lastDate, today) : 'Not trained yet';
}

export function describeLeastRecentFocus({ focus, lastDate }, today) {
  if (!lastDate) return `${FOCUS_LABELS[focus]} isn’t in your gym log yet.`;
  return `Longest gap: ${FOCUS_LABELS[focus].toLowerCase()}, last trained ${formatDaysAgo(lastDate, today).toLowerCase()}.`;
}
