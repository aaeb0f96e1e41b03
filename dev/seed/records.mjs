// Each builder fills in defaults and applies the app's own validation, so that no seeded record is
// one that the forms would refuse.
import {
  DAYS_PER_WEEK,
  listMondays,
  getMonday,
  shiftDate,
  toLocalDate,
} from '../../functions/domain/dates.js';
import { createStartAt, moveStart } from '../../src/domain/sessionTime.js';
import { toCheckInValues, validateCheckIn } from '../../functions/domain/records/checkIn.js';
import { COMPETITION } from '../../functions/domain/records/competition.js';
import { validateInjury } from '../../functions/domain/records/injury.js';
import { validateSession } from '../../functions/domain/records/session.js';

/** Returns the date `dayCount` days before today, in the time zone of this process. */
export function getDateDaysAgo(dayCount) {
  return shiftDate(toLocalDate(Date.now()), -dayCount);
}

/** Returns the Mondays of the `weekCount` weeks before this one, oldest first. */
export function listCompletedWeeks(weekCount) {
  return listMondays(getMonday(getDateDaysAgo(DAYS_PER_WEEK)), weekCount);
}

function unwrapResult({ value, errors }, fields) {
  if (errors)
    throw new Error(`Invalid record ${JSON.stringify(fields)}: ${JSON.stringify(errors)}`);
  return value;
}

/** `time` is HH:mm, at `utcOffsetMin` if given, else in the time zone of this process. */
export function buildStart({ localDate, time, utcOffsetMin }) {
  const [hours, minutes] = time.split(':').map(Number);
  const minuteOfDay = hours * 60 + minutes;
  const localStart = createStartAt(localDate, minuteOfDay);
  if (utcOffsetMin === undefined) return localStart;
  return moveStart({ ...localStart, utcOffsetMin }, { localDate, minuteOfDay });
}

/** Defaults to yesterday at 18:00. For today, `time` defaults to 00:00, which is never future. */
export function buildSession(fields) {
  const { localDate = getDateDaysAgo(1), utcOffsetMin, durationMin = 60, distanceKm } = fields;
  const time = fields.time ?? (localDate === getDateDaysAgo(0) ? '00:00' : '18:00');
  const form = {
    kind: 'training',
    judoType: 'randori',
    gymFocus: ['hypertrophy'],
    cardioMode: 'run',
    rpe: 6,
    notes: '',
    ...fields,
    start: buildStart({ localDate, time, utcOffsetMin }),
    durationMin: String(durationMin),
    rounds: String(fields.rounds ?? ''),
    distanceKm: String(distanceKm ?? ''),
  };
  return unwrapResult(validateSession(form, Date.now()), fields);
}

export function buildInjury(fields) {
  const form = {
    bodyPart: 'knee',
    side: 'left',
    severity: 'minor',
    status: 'active',
    onsetDate: getDateDaysAgo(1),
    expectedReturn: null,
    notes: '',
    ...fields,
  };
  return unwrapResult(validateInjury(form, getDateDaysAgo(0)), fields);
}

/** `placing: null` gives a competition with no result. */
export function buildCompetition(fields) {
  const { wins = 0, losses = 0, placing = 'dnp' } = fields;
  const competition = {
    name: 'County Open',
    date: getDateDaysAgo(1),
    level: 'regional',
    weightClass: '',
    notes: '',
    ...fields,
    ...(placing !== null && { wins, losses, placing: String(placing) }),
  };
  return unwrapResult(
    COMPETITION.validateRecord(competition, { today: getDateDaysAgo(0) }),
    fields,
  );
}

export function buildCheckIn(fields) {
  const today = getDateDaysAgo(0);
  const form = { date: today, sleep: 4, energy: 4, soreness: 2, mood: 4, stress: 2, ...fields };
  return unwrapResult(validateCheckIn(toCheckInValues(form), form.date), fields);
}
