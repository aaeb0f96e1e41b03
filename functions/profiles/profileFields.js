// Recomputes the derived fields of a profile. `scope` has `db` and `athleteId`.
import { AggregateField } from 'firebase-admin/firestore';
import { computeBeltStanding, toStoredTotals } from '../domain/belts.js';
import { MEDAL_PLACINGS, PLACINGS, WELLNESS_ITEMS } from '../domain/constants.js';
import { getWeekEnd, shiftDate, toDateAtOffset } from '../domain/dates.js';
import { getBaselineStart, sumLoadByDate } from '../domain/load.js';
import { BASELINE_DAYS, computeCheckInFlag } from '../domain/wellness.js';
import { queryByAthlete, querySessions } from '../shared/documents.js';
import { getFirstDashboardDate } from './recordSummaries.js';

async function readAggregate(query, aggregateField) {
  const snapshot = await query.aggregate({ value: aggregateField }).get();
  return snapshot.data().value;
}

export function computeBeltFields(startingBelt, beltTotals) {
  const { belt, points } = computeBeltStanding({ startingBelt, ...beltTotals });
  return { startingBelt, belt, beltPoints: points, beltTotals: toStoredTotals(beltTotals) };
}

export async function readBeltTotals({ db, athleteId }) {
  const sessionQuery = queryByAthlete(db, 'sessions', athleteId);
  const competitionQuery = queryByAthlete(db, 'competitions', athleteId);
  const resultQuery = competitionQuery.where('placing', 'in', PLACINGS);
  const medalQuery = competitionQuery.where('placing', 'in', MEDAL_PLACINGS);
  const [minutes, competitionCount, medalCount] = await Promise.all([
    readAggregate(sessionQuery, AggregateField.sum('durationMin')),
    readAggregate(resultQuery, AggregateField.count()),
    readAggregate(medalQuery, AggregateField.count()),
  ]);
  return { minutes, competitionCount, medalCount };
}

/** Returns the dates that this week, last week and their baselines span at `now`, in any time zone. */
function getLoadDateRange(now) {
  const earliestSunday = getWeekEnd(getFirstDashboardDate(now));
  return {
    firstDate: getBaselineStart(earliestSunday),
    lastDate: shiftDate(toDateAtOffset(now, 0), 1),
  };
}

export async function readLoadByDate({ db, athleteId }, now) {
  const { firstDate, lastDate } = getLoadDateRange(now);
  const { docs } = await querySessions(db, athleteId, 'asc')
    .where('localDate', '>=', firstDate)
    .where('localDate', '<=', lastDate)
    .select('localDate', 'durationMin', 'rpe')
    .get();
  return sumLoadByDate(docs.map((snapshot) => snapshot.data()));
}

/** Recomputes `changedDates` in `loadByDate`, and drops the dates that are no longer recent. */
export async function refreshLoadByDate({ db, athleteId }, { loadByDate, changedDates, now }) {
  const readLoad = (date) =>
    readAggregate(
      queryByAthlete(db, 'sessions', athleteId).where('localDate', '==', date),
      AggregateField.sum('load'),
    );
  const { firstDate, lastDate } = getLoadDateRange(now);
  const recentLoadByDate = {};
  for (const date of new Set([...Object.keys(loadByDate), ...changedDates])) {
    if (date < firstDate || date > lastDate) continue;
    const load = changedDates.includes(date) ? await readLoad(date) : loadByDate[date];
    if (load > 0) recentLoadByDate[date] = load;
  }
  return recentLoadByDate;
}

export async function readLastSessionDate({ db, athleteId }) {
  const { docs } = await querySessions(db, athleteId, 'desc').limit(1).get();
  return docs[0]?.get('localDate') ?? null;
}

/** Returns the last two check-ins with their flags: yesterday's Watch outlasts today's check-in. */
export async function readCheckInFields({ db, athleteId }) {
  const query = queryByAthlete(db, 'checkIns', athleteId)
    .orderBy('date', 'desc')
    .limit(2 + BASELINE_DAYS);
  const { docs } = await query.select('date', 'weightKg', ...WELLNESS_ITEMS).get();
  const checkIns = docs.map((snapshot) => snapshot.data());
  const [latestCheckIn = null, previousCheckIn = null] = checkIns
    .slice(0, 2)
    .map((checkIn) => ({ ...checkIn, flag: computeCheckInFlag(checkIn, checkIns) }));
  return { latestCheckIn, previousCheckIn };
}
