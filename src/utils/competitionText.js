import { MEDAL_LABELS, PLACING_LABELS } from '../../functions/domain/labels';

/** 'Gold · 4 won, 0 lost'. A bout count that is null is unknown, and is left out. */
export function describeResult({ placing, wins, losses }) {
  const result = MEDAL_LABELS[placing] ?? PLACING_LABELS[placing];
  // Release 1.0.0 stored two blank counts as 0 and 0.
  if (!wins && !losses) return result;

  const counts = [wins !== null && `${wins} won`, losses !== null && `${losses} lost`];
  return `${result} · ${counts.filter(Boolean).join(', ')}`;
}
