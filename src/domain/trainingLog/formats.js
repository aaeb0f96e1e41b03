// What an app's export means but does not say. An export is recognised by its English headers or,
// in any language, by its layout. `indexesByRole` then locates the columns whose names are unknown.
import { sumBy } from '../../../functions/domain/math.js';
import { SESSION_HEADERS } from '../dataExport/sessionColumns.js';
import { isWrittenDate, splitDate } from './cells/dates.js';
import { parseLargeNumber } from './cells/numbers.js';
import { splitList, toKey } from './cells/text.js';
import { ELAPSED_TIME_NAMES, STRAVA_DATE_NAMES } from './vocabulary/headers.js';

// The roles of Strong's columns on iPhone, with and without notes, and on Android.
const STRONG_ROLES = ['date', 'activity', 'duration', 'exercise', 'setOrder', 'weight', 'reps'];
const STRONG_LAYOUTS = [
  [...STRONG_ROLES, null, 'setSeconds', null, 'notes', null],
  [...STRONG_ROLES, null, 'setSeconds', null],
  [null, ...STRONG_ROLES, null, null, 'setSeconds', null, 'notes'],
];

// A spreadsheet saves Garmin's 'false' in its own language.
const FAVORITE_PATTERN = /^(true|fals\w+|faux|onwaar)$/i;

export const STRONG_COLUMN_COUNTS = STRONG_LAYOUTS.map((roles) => roles.length);

function hasSample(header, pattern) {
  return header?.samples.some((sample) => pattern.test(sample)) ?? false;
}

function hasDateTimes(header) {
  return (
    header?.samples.some((sample) => isWrittenDate(sample) && splitDate(sample).timeMs !== null) ??
    false
  );
}

function isRepeated(headers, index) {
  return headers.slice(index + 1).some(({ key }) => key !== '' && key === headers[index].key);
}

function createStrongFormat(roles) {
  const indexesByRole = Object.fromEntries(
    roles.filter(Boolean).map((role) => [role, roles.indexOf(role)]),
  );
  return {
    name: 'strong',
    hasLayout: (headers) =>
      headers.length === roles.length &&
      hasDateTimes(headers[indexesByRole.date]) &&
      hasSample(headers[indexesByRole.duration], /^\d+ ?[^\d\s:.,]|^\d{4}$/) &&
      hasSample(headers[indexesByRole.exercise], /^\D/) &&
      hasSample(headers[indexesByRole.setOrder], /^1$/),
    indexesByRole,
  };
}

// An item of `headerNames` can list one header in several languages.
const FORMATS = [
  {
    name: 'matside',
    headerNames: ['date', 'kind', 'types', 'durationMin', 'rpe', 'isRpeEstimated'].map(
      (field) => SESSION_HEADERS[field],
    ),
  },
  {
    name: 'strava',
    headerNames: [STRAVA_DATE_NAMES, ELAPSED_TIME_NAMES],
    hasLayout: (headers) =>
      hasDateTimes(headers[1]) &&
      ((isRepeated(headers, 5) && isRepeated(headers, 6) && hasSample(headers[0], /^\d{4,}$/)) ||
        headers.slice(7).some((header) => hasSample(header, /^activities\/\d/))),
    indexesByRole: { date: 1, title: 2, activity: 3, notes: 4, duration: 5, distance: 6 },
    isUtc: true,
    numberUnit: 'seconds',
  },
  {
    name: 'garmin',
    headerNames: ['Activity Type', 'Favorite', 'Time'],
    hasLayout: (headers) =>
      hasDateTimes(headers[1]) &&
      hasSample(headers[2], FAVORITE_PATTERN) &&
      hasSample(headers[6], /:/),
    indexesByRole: { activity: 0, date: 1, title: 3, distance: 4, duration: 6 },
    // Most exports write 45 minutes as '45:00' or '00:45:00', but some as '0:45'.
    defaultColonUnit: 'minutes',
    // Kilometres and miles have two decimals, so '5,000' is a track run in metres.
    hasGroupedMetres: true,
  },
  ...STRONG_LAYOUTS.map(createStrongFormat),
];

/** Omits each role whose name is on a filled column other than the one at its usual index. */
function omitMovedRoles(indexesByRole, headers) {
  // Strong also has the notes of each set, under a name that is likelier to be known.
  const isMoved = (role, index) =>
    role !== 'notes' &&
    !(role in headers[index].ranksByRole) &&
    headers.some(({ ranksByRole, samples }) => role in ranksByRole && samples.length > 0);
  return Object.fromEntries(
    Object.entries(indexesByRole).filter(([role, index]) => !isMoved(role, index)),
  );
}

/** Returns the entry of FORMATS for `headers`. Any other file is a 'spreadsheet'. */
export function detectFormat(headers) {
  const keys = new Set(headers.map(({ key }) => key));
  const hasHeader = (names) => splitList(names).some((name) => keys.has(toKey(name)));
  for (const format of FORMATS) {
    if (format.hasLayout?.(headers))
      return { ...format, indexesByRole: omitMovedRoles(format.indexesByRole, headers) };
    if (format.headerNames?.every(hasHeader)) return { ...format, indexesByRole: {} };
  }
  return { name: 'spreadsheet', indexesByRole: {} };
}

/**
 * Strava has two columns with the name of the one at `distanceIndex`. Returns the index of the one
 * in metres, which has the larger figures, or null for any other file.
 */
export function findMetresIndex({ headers, format }, distanceIndex) {
  const [first, second] = headers.filter(({ key }) => key === headers[distanceIndex]?.key);
  if (format.name !== 'strava' || !second) return null;
  const sumSamples = ({ samples }) => sumBy(samples, (sample) => parseLargeNumber(sample) ?? 0);
  return sumSamples(first) > sumSamples(second) ? first.index : second.index;
}
