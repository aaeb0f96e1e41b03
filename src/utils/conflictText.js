import {
  AVAILABILITY_LABELS,
  BODY_PART_LABELS,
  BODY_SIDE_LABELS,
  FOCUS_LABELS,
  INJURY_STATUS_LABELS,
  LEVEL_LABELS,
  MEDAL_LABELS,
  PLACING_LABELS,
  SEVERITY_LABELS,
} from '../../functions/domain/labels';
import { listChangedUnits, pickUnits } from '../domain/recordMerge';
import { formatDate, formatElapsed } from './dateText';
import { formatDistance } from './distanceText';
import { formatScores } from './recordText';
import { appendStartTime, formatRpe, getSessionTitle } from './sessionText';
import { formatWeight } from './weightText';

function formatActivity(session) {
  return [getSessionTitle(session), ...session.gymFocus.map((focus) => FOCUS_LABELS[focus])].join(
    ' · ',
  );
}

function formatDuration({ durationMin, durationSec }) {
  return durationSec ? formatElapsed(durationSec * 1000) : `${durationMin} min`;
}

function formatStatus({ status, healedDate }) {
  return healedDate ? `Healed on ${formatDate(healedDate)}` : INJURY_STATUS_LABELS[status];
}

// Keyed by merge unit. A unit that is absent here shows its name and its stored value.
const UNIT_TEXTS = {
  activity: { label: 'Type', format: formatActivity },
  start: { format: (start) => appendStartTime(formatDate(start.localDate), ', ', start) },
  duration: { format: formatDuration },
  distanceKm: { label: 'Distance', format: formatDistance },
  rpe: { label: 'How hard it was', format: formatRpe },
  bodyPart: { label: 'Body part', format: ({ bodyPart }) => BODY_PART_LABELS[bodyPart] },
  side: { format: ({ side }) => BODY_SIDE_LABELS[side] },
  severity: { format: ({ severity }) => SEVERITY_LABELS[severity] },
  status: { format: formatStatus },
  availability: {
    label: 'How you can train',
    format: ({ availability }) => AVAILABILITY_LABELS[availability],
  },
  onsetDate: { label: 'Onset date', format: ({ onsetDate }) => formatDate(onsetDate) },
  expectedReturn: {
    label: 'Expected return',
    format: ({ expectedReturn }) => formatDate(expectedReturn),
  },
  name: { label: 'Event name' },
  date: { format: ({ date }) => formatDate(date) },
  level: { format: ({ level }) => LEVEL_LABELS[level] },
  weightClass: { label: 'Weight class' },
  wins: { label: 'Bouts won' },
  losses: { label: 'Bouts lost' },
  placing: { format: ({ placing }) => MEDAL_LABELS[placing] ?? PLACING_LABELS[placing] },
  body: { label: 'Note' },
  scores: { format: formatScores },
  weightKg: {
    label: 'Body weight',
    format: ({ weightKg }, units) => formatWeight(weightKg, units),
  },
};

export const CHOICE_LABELS = { local: 'This phone', remote: 'Your other phone', both: 'Both' };

export function getUnitLabel(unitName) {
  return UNIT_TEXTS[unitName]?.label ?? unitName[0].toUpperCase() + unitName.slice(1);
}

/** `fields` holds the unit's fields. `units` is the athlete's setting of that name. */
export function formatUnitValue(unitName, fields, units) {
  if (fields[unitName] === null || fields[unitName] === '') return 'None';
  return UNIT_TEXTS[unitName]?.format?.(fields, units) ?? Object.values(fields).join(', ');
}

/** Describes the edited `version` of a record that the other side of `conflict` deleted. */
export function describeKeptVersion({ recordType, base }, version, units) {
  const changedUnits = base ? listChangedUnits(recordType, base, version) : [];
  const describeUnit = (unit) =>
    `${getUnitLabel(unit.name)}: ${formatUnitValue(unit.name, pickUnits(version, [unit]), units)}`;
  return ['Keep it', ...changedUnits.map(describeUnit)].join('\n');
}
