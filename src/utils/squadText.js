import { formatInjurySite } from '../../functions/domain/formatting';
import { isInjuryActive } from '../../functions/domain/injuries';
import { hasWatchScores, listPoorItems } from '../../functions/domain/wellness';
import { describeWatchCause } from './checkInText';
import { formatDate, formatNearDate } from './dateText';
import { formatRatio } from './weekText';

export const OUTDATED_PROFILE_TEXT = 'Updating figures';
export const ROLLING_WINDOW_TEXT =
  'The 7 days end yesterday, or today once the athlete logs a session.';

const INJURY_PREFIXES = { off: 'Off the mat', modified: 'Modified' };

/** 'left knee, moderate' */
export function describeInjury(injury) {
  return `${formatInjurySite(injury).toLowerCase()}, ${injury.severity}`;
}

/** 'back 20 Jan', 'was due back 2 Jan', or null */
function describeReturn({ expectedReturn }, today) {
  if (!expectedReturn) return null;
  const date = formatNearDate(expectedReturn, today, 'd MMM');
  return expectedReturn < today ? `was due back ${date}` : `back ${date}`;
}

/** 'Since Monday · back 20 Jan' */
export function describeOnset(injury, today) {
  const weekday = formatDate(injury.onsetDate, 'EEEE');
  if (!isInjuryActive(injury)) return `On ${weekday} · now healed`;
  return [`Since ${weekday}`, describeReturn(injury, today)].filter(Boolean).join(' · ');
}

function describeInjuryAlert({ injury }, today) {
  const details = [describeInjury(injury), describeReturn(injury, today)].filter(Boolean);
  return `${INJURY_PREFIXES[injury.availability] ?? 'Injured'}: ${details.join(', ')}`;
}

function describeWatchAlert({ checkIn }, today) {
  const poorScores = listPoorItems(checkIn).map((item) => `${item} ${checkIn[item]}`);
  const cause = hasWatchScores(checkIn) ? poorScores.join(', ') : describeWatchCause(checkIn);
  return `${checkIn.date < today ? 'Watch yesterday' : 'Watch'}: ${cause}`;
}

const ALERT_FORMATTERS = {
  offMat: describeInjuryAlert,
  significantInjury: describeInjuryAlert,
  minorInjury: describeInjuryAlert,
  unratedInjury: () => 'Injured: details under Injuries',
  watch: describeWatchAlert,
  highLoad: ({ ratio }) => `${formatRatio(ratio)} usual week`,
  inactive: ({ dayCount }) => `No session for ${dayCount} days`,
};

/** Words one of a squad row's `alerts`. `today` is the athlete's date. */
export function describeAlert(alert, today) {
  return ALERT_FORMATTERS[alert.type](alert, today);
}

function abbreviateName(displayName) {
  const [firstWord, ...otherWords] = displayName.split(' ');
  return otherWords.length === 0 ? firstWord : `${firstWord} ${[...otherWords.at(-1)][0]}.`;
}

/** 'Maya Okafor' → 'Maya O.', except for names that would then read alike. */
export function abbreviateNames(displayNames) {
  const shortNames = displayNames.map(abbreviateName);
  const isUnique = (name) => shortNames.indexOf(name) === shortNames.lastIndexOf(name);
  return shortNames.map((name, index) => (isUnique(name) ? name : displayNames[index]));
}
