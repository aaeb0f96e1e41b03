import { hasResult } from '../../functions/domain/competitions';
import { countDaysBetween } from '../../functions/domain/dates';
import { formatCount } from '../../functions/domain/formatting';
import { MEDAL_LABELS, PLACING_LABELS } from '../../functions/domain/labels';
import { getBoutCounts } from '../domain/competitionRecord';

/** 'Gold · 4 won, 0 lost'. An unknown bout count is left out. */
export function describeResult(competition) {
  if (!hasResult(competition)) return 'No result yet';

  const result = MEDAL_LABELS[competition.placing] ?? PLACING_LABELS[competition.placing];
  const { wins, losses } = getBoutCounts(competition);
  const counts = [wins !== null && `${wins} won`, losses !== null && `${losses} lost`].filter(
    Boolean,
  );
  return counts.length > 0 ? `${result} · ${counts.join(', ')}` : result;
}

/** 'tomorrow' or 'in 43 days'. `date` must be after `today`. */
export function formatCountdown(date, today) {
  const dayCount = countDaysBetween(today, date);
  return dayCount === 1 ? 'tomorrow' : `in ${formatCount(dayCount, 'day')}`;
}
