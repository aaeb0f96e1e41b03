import { validateCheckIn } from '../../functions/domain/records/checkIn';
import { validateCompetition } from '../../functions/domain/records/competition';
import { validateInjury } from '../../functions/domain/records/injury';
import { validateSession } from '../../functions/domain/records/session';

const TODAY = '2026-06-12';
const NOW = Date.parse('2026-06-12T18:00Z');

function listInvalidFields({ errors = {} }) {
  return Object.keys(errors);
}

describe('validateSession', () => {
  const start = { startedAt: NOW, localDate: TODAY, utcOffsetMin: 0 };
  const FORM = {
    kind: 'gym',
    start,
    judoType: 'randori',
    gymFocus: ['explosivity', 'hypertrophy'],
    cardioMode: 'run',
    distanceKm: '4,3',
    durationMin: '60',
    rpe: 7,
    notes: ' Squats ',
  };
  const validateForm = (fields) => validateSession({ ...FORM, ...fields }, NOW);

  test('builds a gym record with its load', () => {
    expect(validateForm().value).toStrictEqual({
      kind: 'gym',
      ...start,
      hasStartTime: true,
      isRpeEstimated: false,
      sport: null,
      judoType: null,
      extraTypes: [],
      rounds: null,
      durationSec: null,
      gymFocus: ['hypertrophy', 'explosivity'],
      cardioMode: null,
      distanceKm: null,
      durationMin: 60,
      rpe: 7,
      load: 420,
      notes: 'Squats',
    });
  });

  test.each([
    ['training', { judoType: 'randori', gymFocus: [], cardioMode: null, distanceKm: null }],
    ['cardio', { judoType: null, gymFocus: [], cardioMode: 'run', distanceKm: 4.3 }],
  ])('keeps only the choices of a %s session', (kind, expected) => {
    expect(validateForm({ kind }).value).toMatchObject(expected);
  });

  test.each([
    ['start', { start: { ...start, startedAt: NOW + 1 } }],
    ['judoType', { kind: 'training', judoType: null }],
    ['gymFocus', { gymFocus: [] }],
    ['cardioMode', { kind: 'cardio', cardioMode: null }],
    ['distanceKm', { kind: 'cardio', distanceKm: '4,3,1' }],
    ['durationMin', { durationMin: '601' }],
    ['rpe', { rpe: null }],
    ['rpe', { rpe: 0 }],
    ['rpe', { rpe: 11 }],
    ['rpe', { rpe: 6.5 }],
  ])('reports %s for %j', (field, fields) => {
    expect(listInvalidFields(validateForm(fields))).toEqual([field]);
  });

  test('reports every invalid field at once', () => {
    const result = validateForm({ durationMin: '0', notes: 'a'.repeat(2001) });
    expect(listInvalidFields(result)).toEqual(['durationMin', 'notes']);
  });
});

describe('validateInjury', () => {
  const FORM = {
    bodyPart: 'knee',
    side: 'left',
    severity: 'minor',
    status: 'active',
    availability: 'modified',
    onsetDate: TODAY,
    expectedReturn: null,
    healedDate: null,
    notes: '',
  };
  const validateForm = (fields) => validateInjury({ ...FORM, ...fields }, TODAY);

  test.each([null, TODAY, '2026-09-01'])('accepts the expected return %s', (expectedReturn) => {
    expect(validateForm({ expectedReturn })).toStrictEqual({ value: { ...FORM, expectedReturn } });
  });

  test.each([
    ['expectedReturn', { expectedReturn: '2026-06-11' }],
    ['onsetDate', { onsetDate: '2026-06-13' }],
    ['healedDate', { status: 'healed' }],
    ['healedDate', { status: 'healed', healedDate: '2026-06-11' }],
    ['healedDate', { status: 'healed', healedDate: '2026-06-13' }],
    ['bodyPart', { bodyPart: null }],
    ['severity', { severity: null }],
  ])('reports %s for %j', (field, fields) => {
    expect(listInvalidFields(validateForm(fields))).toEqual([field]);
  });

  test('accepts an onset saved in a time zone that is a day ahead, healed on that date', () => {
    const form = { ...FORM, onsetDate: '2026-06-13', status: 'healed', healedDate: '2026-06-13' };
    expect(validateInjury(form, TODAY, { onsetDate: '2026-06-13' })).toEqual({ value: form });
  });

  test('clears the side of a body part that has none', () => {
    expect(validateForm({ bodyPart: 'neck' }).value.side).toBeNull();
  });

  test('clears the healed date of an injury that is active again', () => {
    expect(validateForm({ status: 'recovering', healedDate: TODAY }).value.healedDate).toBeNull();
  });
});

describe('validateCompetition', () => {
  const FORM = {
    name: 'City Open',
    date: TODAY,
    level: 'club',
    weightClass: '−73',
    wins: '30',
    losses: '',
    placing: 'dnp',
    notes: '',
  };

  test('converts a bout count to an integer, and a blank one to null', () => {
    expect(validateCompetition(FORM, TODAY)).toStrictEqual({
      value: { ...FORM, wins: 30, losses: null },
    });
  });

  describe('with no result', () => {
    const validateForm = (fields, savedCompetition) =>
      validateCompetition({ ...FORM, wins: '', placing: null, ...fields }, TODAY, savedCompetition);

    test.each([TODAY, '2026-09-01'])('accepts the date %s', (date) => {
      expect(validateForm({ date }).value).toMatchObject({ date, placing: null, wins: null });
    });

    test('requires the placing of a new past competition', () => {
      expect(listInvalidFields(validateForm({ date: '2026-06-11' }))).toEqual(['placing']);
    });

    test('accepts an edit of a saved one whose date has passed', () => {
      const savedCompetition = { date: '2026-06-11', placing: null };
      expect(validateForm({ date: '2026-06-11' }, savedCompetition).errors).toBeUndefined();
    });

    test('requires a placing with a bout count', () => {
      expect(listInvalidFields(validateForm({ wins: '0' }))).toEqual(['placing']);
    });

    test('refuses a placing on the future date that it was saved with', () => {
      const savedCompetition = { date: '2026-09-01', placing: null };
      const result = validateForm({ ...savedCompetition, placing: '1' }, savedCompetition);
      expect(listInvalidFields(result)).toEqual(['date']);
    });
  });

  test('accepts a date saved in a time zone that is a day ahead', () => {
    const form = { ...FORM, date: '2026-06-13' };
    expect(validateCompetition(form, TODAY, { date: '2026-06-13' }).errors).toBeUndefined();
  });

  test('refuses a date after both today and the saved date', () => {
    const result = validateCompetition({ ...FORM, date: '2026-06-14' }, TODAY, {
      date: '2026-06-13',
    });
    expect(listInvalidFields(result)).toEqual(['date']);
  });

  test.each([
    ['name', ' '],
    ['date', '2026-06-13'],
    ['level', null],
    ['wins', '31'],
    ['losses', '-1'],
    ['placing', '4'],
  ])('reports %s for %j', (field, value) => {
    expect(listInvalidFields(validateCompetition({ ...FORM, [field]: value }, TODAY))).toEqual([
      field,
    ]);
  });
});

describe('validateCheckIn', () => {
  const FORM = { date: TODAY, sleep: 1, energy: 2, soreness: 3, mood: 4, stress: 5 };

  test('accepts scores from 1 to 5', () => {
    expect(validateCheckIn(FORM, TODAY)).toStrictEqual({ value: { ...FORM, weightKg: null } });
  });

  test.each([null, 0, 6, 2.5])('refuses the score %j', (mood) => {
    expect(listInvalidFields(validateCheckIn({ ...FORM, mood }, TODAY))).toEqual(['mood']);
  });
});
