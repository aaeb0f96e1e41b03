// What an app's export means but does not say. An export is recognised by its English headers or,
// in any language, by its layout. `indexesByRole` then locates the columns whose names are unknown.
import { sumBy } from '../../../functions/domain/math.js';
import { SESSION_HEADERS } from '../dataExport/sessionColumns.js';
import { isWrittenDate } from './cells/dates.js';
import { parseLargeNumber } from './cells/numbers.js';
import { toKey } from './cells/text.js';

export const STRONG_COLUMN_COUNT = 12;

function hasSample(header, pattern) {
  return header?.samples.some((sample) => pattern.test(sample)) ?? false;
}

function hasDates(header) {
  return header?.samples.some(isWrittenDate) ?? false;
}

function isRepeated(headers, index) {
  return headers.slice(index + 1).some(({ key }) => key !== '' && key === headers[index].key);
}

const FORMATS = [
  {
    name: 'matside',
    headerNames: ['date', 'kind', 'types', 'durationMin', 'rpe', 'isRpeEstimated'].map(
      (field) => SESSION_HEADERS[field],
    ),
  },
  {
    name: 'strava',
    headerNames: ['Activity Date', 'Activity Type', 'Elapsed Time'],
    hasLayout: (headers) =>
      hasDates(headers[1]) &&
      ((isRepeated(headers, 5) && isRepeated(headers, 6) && hasSample(headers[0], /^\d{4,}$/)) ||
        headers.slice(7).some((header) => hasSample(header, /^activities\/\d/))),
    indexesByRole: { date: 1, title: 2, activity: 3, notes: 4, duration: 5, distance: 6 },
    isUtc: true,
    durationUnits: { number: 'seconds' },
  },
  {
    name: 'garmin',
    headerNames: ['Activity Type', 'Favorite', 'Time'],
    hasLayout: (headers) =>
      hasDates(headers[1]) &&
      hasSample(headers[1], /:/) &&
      hasSample(headers[2], /^(true|false)$/i) &&
      hasSample(headers[6], /:/),
    indexesByRole: { activity: 0, date: 1, title: 3, distance: 4, duration: 6 },
    durationUnits: { colon: 'minutes' },
    // Kilometres and miles have two decimals, so '5,000' is a track run in metres.
    hasGroupedMetres: true,
  },
  {
    name: 'strong',
    hasLayout: (headers) =>
      headers.length === STRONG_COLUMN_COUNT &&
      hasSample(headers[0], /^\d{4}-\d\d-\d\d \d\d?:\d\d:\d\d/) &&
      hasSample(headers[2], /^\d+ ?[^\d\s:.,]/) &&
      hasSample(headers[4], /^1$/),
    indexesByRole: {
      date: 0,
      activity: 1,
      duration: 2,
      exercise: 3,
      setOrder: 4,
      weight: 5,
      reps: 6,
      setSeconds: 8,
      notes: 10,
    },
  },
];

/** Returns the entry of FORMATS for `headers`. Any other file is a 'spreadsheet'. */
export function detectFormat(headers) {
  const hasHeader = (name) => headers.some(({ key }) => key === toKey(name));
  for (const format of FORMATS) {
    if (format.headerNames?.every(hasHeader)) return { ...format, indexesByRole: {} };
    if (format.hasLayout?.(headers)) return format;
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
