// The injuries and competitions that a profile repeats for the coach's dashboard, without their
// notes. `scope` has `db` and `athleteId`.
import { shiftWeek, toDateAtOffset } from '../domain/dates.js';
import { compareInjuryUrgency, isInjuryActive } from '../domain/injuries.js';
import { normalizeNames } from '../domain/names.js';
import { queryByAthlete, readRecords } from '../shared/documents.js';

export const MAX_SUMMARY_COUNT = 20;

const INJURY_FIELDS = [
  'bodyPart',
  'side',
  'severity',
  'status',
  'availability',
  'onsetDate',
  'expectedReturn',
];
const COMPETITION_FIELDS = ['name', 'date', 'placing', 'wins', 'losses'];

/** Returns the earliest date on which last week can begin at `now`, in any time zone. */
export function getFirstDashboardDate(now) {
  return shiftWeek(toDateAtOffset(now, 0), -2);
}

function toSummaries(records, fields) {
  return records
    .slice(0, MAX_SUMMARY_COUNT)
    .map((record) => Object.fromEntries(['id', ...fields].map((field) => [field, record[field]])));
}

/** Returns the active and the recent injuries, most urgent first. */
export async function readInjurySummaries({ db, athleteId }, now) {
  const firstDate = getFirstDashboardDate(now);
  const injuries = await readRecords(queryByAthlete(db, 'injuries', athleteId));
  const relevantInjuries = injuries
    .filter((injury) => isInjuryActive(injury) || injury.onsetDate >= firstDate)
    .sort(compareInjuryUrgency);
  return toSummaries(relevantInjuries, INJURY_FIELDS);
}

/** Returns the recent and the upcoming competitions, earliest first. */
export async function readCompetitionSummaries({ db, athleteId }, now) {
  const competitions = await readRecords(
    queryByAthlete(db, 'competitions', athleteId)
      .where('date', '>=', getFirstDashboardDate(now))
      .orderBy('date')
      .limit(MAX_SUMMARY_COUNT),
  );
  return toSummaries(competitions, COMPETITION_FIELDS).map((summary) =>
    normalizeNames('competitions', summary),
  );
}
