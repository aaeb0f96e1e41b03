// Recomputes the derived fields of a profile. `scope` has `db` and `athleteId`.
import { AggregateField } from 'firebase-admin/firestore';
import { computeBeltStanding, toStoredTotals } from '../domain/belts.js';
import { MEDAL_PLACINGS, PLACINGS, WELLNESS_ITEMS } from '../domain/constants.js';
import { DAYS_PER_WEEK, shiftDate, toDateAtOffset } from '../domain/dates.js';
import { BASELINE_DAYS, computeCheckInFlag } from '../domain/wellness.js';
import { queryByAthlete, querySessions } from '../shared/documents.js';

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

/** Returns every date that a rolling 7-day load can include at `now`, in any time zone. */
export function listRecentDates(now) {
  const latestDate = shiftDate(toDateAtOffset(now, 0), 1);
  return Array.from({ length: DAYS_PER_WEEK + 2 }, (_, index) => shiftDate(latestDate, -index));
}

/** Recomputes `changedDates` in `loadByDate`, and drops the dates that are no longer recent. */
export async function readLoadByDate({ db, athleteId }, { loadByDate, changedDates, now }) {
  const readLoad = (date) =>
    readAggregate(
      queryByAthlete(db, 'sessions', athleteId).where('localDate', '==', date),
      AggregateField.sum('load'),
    );
  const recentLoadByDate = {};
  for (const date of listRecentDates(now)) {
    const load = changedDates.includes(date) ? await readLoad(date) : loadByDate[date];
    if (load > 0) recentLoadByDate[date] = load;
  }
  return recentLoadByDate;
}

export async function readLastSessionDate({ db, athleteId }) {
  const { docs } = await querySessions(db, athleteId, 'desc').limit(1).get();
  return docs[0]?.get('localDate') ?? null;
}

export async function readLatestCheckIn({ db, athleteId }) {
  const query = queryByAthlete(db, 'checkIns', athleteId)
    .orderBy('date', 'desc')
    .limit(1 + BASELINE_DAYS);
  const { docs } = await query.select('date', 'weightKg', ...WELLNESS_ITEMS).get();
  const [checkIn, ...earlierCheckIns] = docs.map((snapshot) => snapshot.data());
  return checkIn ? { ...checkIn, flag: computeCheckInFlag(checkIn, earlierCheckIns) } : null;
}
