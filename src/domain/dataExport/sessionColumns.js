// The columns of the exported sessions file, for the export and for the import that reads it back.
import {
  CARDIO_MODE_LABELS,
  FOCUS_LABELS,
  KIND_LABELS,
  SPORT_LABELS,
} from '../../../functions/domain/labels.js';
import { MS_PER_MINUTE } from '../../../functions/domain/dates.js';
import {
  getTrainingTypeLabels,
  listTrainingTypes,
  toTypeFields,
} from '../../../functions/domain/sports.js';
import { toUtcOffsetMin } from '../sessionTime.js';
import { unescapeFormula } from './formulaEscaping.js';

// Milliseconds have their own column: Excel displays and saves 18:30:12.345 as 30:12.3.
export const SESSION_HEADERS = {
  date: 'Date',
  startTime: 'Start time',
  kind: 'Kind',
  sport: 'Sport',
  types: 'Type',
  durationMin: 'Duration (min)',
  rpe: 'RPE',
  isRpeEstimated: 'RPE estimated',
  load: 'Load (AU)',
  rounds: 'Rounds',
  distanceKm: 'Distance (km)',
  durationSec: 'Exact time (s)',
  notes: 'Notes',
  utcOffset: 'UTC offset',
  startMillisecond: 'Start millisecond',
};

const YES_LABEL = 'Yes';
const UTC_OFFSET_PATTERN = /^UTC([+-])(\d\d):([0-5]\d)$/i;

/** Returns { [stored value]: label } for the Type column of a session of `kind` and `sport`. */
function getTypeLabels(kind, sport) {
  if (kind === 'training') return getTrainingTypeLabels(sport);
  return kind === 'gym' ? FOCUS_LABELS : CARDIO_MODE_LABELS;
}

function formatTypes(session) {
  const labels = getTypeLabels(session.kind, session.sport);
  return [...listTrainingTypes(session), ...session.gymFocus, session.cardioMode]
    .filter(Boolean)
    .map((type) => labels[type] ?? type)
    .join(', ');
}

/** 'UTC+05:30'. Without the prefix, a spreadsheet would evaluate the sign. */
function formatUtcOffset(utcOffsetMin) {
  const clockText = new Date(Math.abs(utcOffsetMin) * MS_PER_MINUTE).toISOString().slice(11, 16);
  return `UTC${utcOffsetMin < 0 ? '-' : '+'}${clockText}`;
}

function parseUtcOffset(cell) {
  const match = cell.trim().match(UTC_OFFSET_PATTERN);
  if (!match) return null;
  const [, sign, hours, minutes] = match;
  return toUtcOffsetMin(sign, Number(hours), Number(minutes));
}

function isLabel(cell, label) {
  return cell.trim().toLowerCase() === label.toLowerCase();
}

function findValueByLabel(labels, cell) {
  return Object.keys(labels).find((value) => isLabel(cell, labels[value])) ?? null;
}

function parseChoices({ kind: kindCell = '', sport: sportCell = '', types: typesCell = '' }) {
  const kind = findValueByLabel(KIND_LABELS, kindCell);
  const sport = findValueByLabel(SPORT_LABELS, sportCell);
  const labels = getTypeLabels(kind, sport);
  const types = typesCell.split(',').map((label) => findValueByLabel(labels, label));
  const knownTypes = types.includes(null) ? [] : types;
  return {
    kind,
    sport,
    ...toTypeFields(kind === 'training' ? knownTypes : []),
    gymFocus: kind === 'gym' ? knownTypes : [],
    cardioMode: kind === 'cardio' && knownTypes.length === 1 ? knownTypes[0] : null,
  };
}

/** Returns the cells of `session`, keyed like SESSION_HEADERS. Null is an empty cell. */
export function toSessionCells(session) {
  const { hasStartTime, utcOffsetMin } = session;
  const localStart = new Date(session.startedAt + utcOffsetMin * MS_PER_MINUTE);
  return {
    ...session,
    date: session.localDate,
    startTime: hasStartTime ? localStart.toISOString().slice(11, 19) : null,
    kind: KIND_LABELS[session.kind] ?? session.kind,
    sport: SPORT_LABELS[session.sport] ?? session.sport,
    types: formatTypes(session),
    isRpeEstimated: session.isRpeEstimated ? YES_LABEL : 'No',
    utcOffset: formatUtcOffset(utcOffsetMin),
    startMillisecond: hasStartTime ? localStart.getUTCMilliseconds() : null,
  };
}

/**
 * Parses the cells that only Matside's own file has, or spells in its own way. `cells` is text keyed
 * like SESSION_HEADERS. An unknown label gives a choice that validateChoices refuses, and an
 * unreadable offset gives null.
 */
export function parseSessionCells(cells) {
  const { isRpeEstimated = '', utcOffset = '', notes = '' } = cells;
  return {
    ...parseChoices(cells),
    isRpeEstimated: isLabel(isRpeEstimated, YES_LABEL),
    utcOffsetMin: parseUtcOffset(utcOffset),
    notes: unescapeFormula(notes),
  };
}
