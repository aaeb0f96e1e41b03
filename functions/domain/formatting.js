// Formats shared by the screens and the insight text, so that both print the same figures.
import { BODY_PART_LABELS, BODY_SIDE_LABELS } from './labels.js';

const INTEGER_FORMAT = new Intl.NumberFormat('en-US');

/** 2610.4 → '2,610' */
export function formatInteger(value) {
  return INTEGER_FORMAT.format(Math.round(value));
}

/** 6.35 → '6.4'. Rounds first, because toFixed(1) gives '6.3' for that binary fraction. */
export function formatDecimal(value) {
  return (Math.round(value * 10) / 10).toFixed(1);
}

/** (3, 'session') → '3 sessions' */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** 390 → '6 h 30 min' */
export function formatMinutes(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${formatInteger(hours)} h` : `${formatInteger(hours)} h ${minutes} min`;
}

/** { bodyPart: 'knee', side: 'left' } → 'Left knee' */
export function formatInjurySite({ bodyPart, side }) {
  const partLabel = BODY_PART_LABELS[bodyPart];
  return side ? `${BODY_SIDE_LABELS[side]} ${partLabel.toLowerCase()}` : partLabel;
}
