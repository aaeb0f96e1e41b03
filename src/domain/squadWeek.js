// A squad's week. Each `row` is a result of buildSquadRow.
import { compareResults, hasResult } from '../../functions/domain/competitions.js';
import { listWeekDates } from '../../functions/domain/dates.js';
import { compareInjuryUrgency } from '../../functions/domain/injuries.js';
import { compareWithUsualWeek } from '../../functions/domain/load.js';
import { compareValues, sumValues } from '../../functions/domain/math.js';

/** Returns { dailyLoads, load, ratio }. Until the week ends, `ratio` covers the last 7 days. */
export function summarizeAthleteWeek(row, monday) {
  const dates = listWeekDates(monday);
  const sunday = dates.at(-1);
  const dailyLoads = dates.map((date) => row.loadByDate[date] ?? 0);
  const ratio = row.today > sunday ? compareWithUsualWeek(row.loadByDate, sunday).ratio : row.ratio;
  return { dailyLoads, load: sumValues(dailyLoads), ratio };
}

function listCompetitions(rows) {
  return rows.flatMap((row) => row.competitions.map((competition) => ({ ...competition, row })));
}

/** Returns the week's results, best first, each with its athlete's `row`. */
export function listWeekResults(rows, monday) {
  const dates = listWeekDates(monday);
  return listCompetitions(rows)
    .filter((competition) => hasResult(competition) && dates.includes(competition.date))
    .sort(compareResults);
}

/** Returns the injuries that began in the week, most urgent first, each with its athlete's `row`. */
export function listWeekInjuries(rows, monday) {
  const dates = listWeekDates(monday);
  return rows
    .flatMap((row) => row.injuries.map((injury) => ({ ...injury, row })))
    .filter(({ onsetDate }) => dates.includes(onsetDate))
    .sort(compareInjuryUrgency);
}

/** Returns [{ key, name, date, rows }], earliest first. Entries of one date and name are merged. */
export function listUpcomingEvents(rows, today) {
  const eventsByKey = new Map();
  for (const competition of listCompetitions(rows)) {
    const { name, date, row } = competition;
    if (hasResult(competition) || date < today) continue;
    const key = `${date} ${name.toLowerCase()}`;
    const event = eventsByKey.get(key) ?? { key, name, date, rows: [] };
    if (!event.rows.includes(row)) event.rows.push(row);
    eventsByKey.set(key, event);
  }
  return [...eventsByKey.values()].sort((first, second) => compareValues(first.key, second.key));
}
