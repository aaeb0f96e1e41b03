import { countDaysBetween, getMonday, toDateAtOffset } from '../../functions/domain/dates.js';
import { getInjuryUrgency, isInjuryActive } from '../../functions/domain/injuries.js';
import { compareWithUsualWeek } from '../../functions/domain/load.js';
import { compareValues } from '../../functions/domain/math.js';
import { isProfileCurrent } from '../../functions/domain/profile.js';
import { findLastComparedDate } from '../../functions/domain/weekComparison.js';

const HIGH_LOAD_RATIO = 1.5;
const INACTIVE_DAY_COUNT = 10;

// Most urgent first. An 'unratedInjury' is one whose details an outdated profile lacks.
const ATTENTION_TYPES = [
  'offMat',
  'significantInjury',
  'unratedInjury',
  'watch',
  'highLoad',
  'inactive',
];
const ALERT_TYPES = [...ATTENTION_TYPES, 'minorInjury'];
const FLAG_ORDER = ['watch', 'unrated', 'ok', 'none'];

function getAlertRank(alert) {
  return ALERT_TYPES.indexOf(alert.type);
}

function getAttentionRank(row) {
  return row.needsAttention ? getAlertRank(row.alerts[0]) : ATTENTION_TYPES.length;
}

function getInjuryRank(row) {
  const alert = row.alerts.find(({ injury }) => injury);
  return alert ? getAlertRank(alert) : ALERT_TYPES.length;
}

export const SQUAD_FILTERS = {
  all: () => true,
  injured: (row) => row.activeInjuryCount > 0,
  watch: (row) => row.alerts.some(({ type }) => type === 'watch'),
};

function getFlagRank(row) {
  return FLAG_ORDER.indexOf(SQUAD_FILTERS.watch(row) ? 'watch' : row.flag);
}

// localeCompare would build a collator for each comparison.
const NAME_COLLATOR = new Intl.Collator();

export function compareDisplayNames(first, second) {
  return NAME_COLLATOR.compare(first.displayName, second.displayName);
}

// Each comparator puts first what a coach looks for first.
const COMPARATORS = {
  attention: (first, second) => getAttentionRank(first) - getAttentionRank(second),
  name: compareDisplayNames,
  belt: (first, second) => second.beltPoints - first.beltPoints,
  load: (first, second) => second.rollingLoad - first.rollingLoad,
  ratio: (first, second) => (second.ratio ?? -1) - (first.ratio ?? -1),
  flag: (first, second) => getFlagRank(first) - getFlagRank(second),
  injury: (first, second) =>
    getInjuryRank(first) - getInjuryRank(second) ||
    second.activeInjuryCount - first.activeInjuryCount,
  lastSession: (first, second) =>
    compareValues(second.lastSessionDate ?? '', first.lastSessionDate ?? ''),
};

/** Keeps only what a profile of an earlier version is known to have right. */
function maskOutdatedFields(profile) {
  const { latestCheckIn } = profile;
  return {
    ...profile,
    // The earlier Watch rule was narrower, so its 'ok' may be a Watch.
    latestCheckIn:
      latestCheckIn?.flag === 'ok' ? { ...latestCheckIn, flag: 'unrated' } : latestCheckIn,
    previousCheckIn: null,
    injuries: [],
    competitions: [],
  };
}

export function isHighLoad(ratio) {
  return ratio !== null && ratio >= HIGH_LOAD_RATIO;
}

/** Returns [{ type, …details }], most urgent first. */
function listAlerts(row) {
  const { today, ratio, lastSessionDate } = row;
  const alerts = row.injuries
    .filter(isInjuryActive)
    .map((injury) => ({ type: getInjuryUrgency(injury), injury }));
  if (row.isOutdated && row.activeInjuryCount > 0) alerts.push({ type: 'unratedInjury' });

  const watchCheckIn = [row.latestCheckIn, row.previousCheckIn].find(
    (checkIn) => checkIn?.flag === 'watch' && countDaysBetween(checkIn.date, today) <= 1,
  );
  if (watchCheckIn) alerts.push({ type: 'watch', checkIn: watchCheckIn });
  if (isHighLoad(ratio)) alerts.push({ type: 'highLoad', ratio });

  const dayCount = lastSessionDate ? countDaysBetween(lastSessionDate, today) : 0;
  if (dayCount >= INACTIVE_DAY_COUNT) alerts.push({ type: 'inactive', dayCount });
  return alerts.sort((first, second) => getAlertRank(first) - getAlertRank(second));
}

/**
 * Adds the figures that depend on the athlete's own current date to an athlete profile. As in the
 * athlete's Stats, the last 7 days end on `lastDate`: today once it has a session, else yesterday.
 */
export function buildSquadRow(storedProfile, now) {
  const isOutdated = !isProfileCurrent(storedProfile);
  const profile = isOutdated ? maskOutdatedFields(storedProfile) : storedProfile;
  const today = toDateAtOffset(now, profile.utcOffsetMin);
  const trainingDays = Object.keys(profile.loadByDate).map((localDate) => ({ localDate }));
  const lastDate = findLastComparedDate(trainingDays, getMonday(today), today);
  const { load, ratio } = compareWithUsualWeek(profile.loadByDate, lastDate);
  const row = {
    ...profile,
    isOutdated,
    today,
    lastDate,
    rollingLoad: load,
    ratio: isOutdated ? null : ratio,
    flag: profile.latestCheckIn?.date === today ? profile.latestCheckIn.flag : 'none',
  };
  const alerts = listAlerts(row);
  return { ...row, alerts, needsAttention: ATTENTION_TYPES.includes(alerts[0]?.type) };
}

export function sortSquadRows(rows, { column, isReversed }) {
  const direction = isReversed ? -1 : 1;
  return [...rows].sort(
    (first, second) =>
      direction * COMPARATORS[column](first, second) || COMPARATORS.name(first, second),
  );
}
