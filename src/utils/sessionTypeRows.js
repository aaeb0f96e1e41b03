import { sumMinutes } from '../../functions/domain/load';
import { apportionTotal } from '../../functions/domain/math';
import { sumTrainingTypeTotals } from '../../functions/domain/sports';
import { getSessionTitle, getTrainingTitle } from './sessionText';

/** Returns [{ title, sessionCount, minutes }], most minutes first. The minutes sum to the total. */
export function listSessionTypeRows(sessions) {
  const rowsByTitle = new Map();
  function addToRow(title, sessionCount, minutes) {
    const row = rowsByTitle.get(title) ?? { title, sessionCount: 0, minutes: 0 };
    row.sessionCount += sessionCount;
    row.minutes += minutes;
    rowsByTitle.set(title, row);
  }

  for (const { sport, type, sessionCount, minutes } of sumTrainingTypeTotals(sessions)) {
    addToRow(getTrainingTitle(sport, [type]), sessionCount, minutes);
  }
  for (const session of sessions.filter(({ kind }) => kind !== 'training')) {
    addToRow(getSessionTitle(session), 1, session.durationMin);
  }

  const rows = [...rowsByTitle.values()].sort((first, second) => second.minutes - first.minutes);
  const exactMinutes = rows.map((row) => row.minutes);
  const wholeMinutes = apportionTotal(sumMinutes(sessions), exactMinutes);
  return rows.map((row, index) => ({ ...row, minutes: wholeMinutes[index] }));
}
