import { parseWeightKg } from '../../functions/domain/bodyWeight';
import { toCheckInValues, validateCheckIn } from '../../functions/domain/records/checkIn';
import { findNextClassLimit, parseClassLimitKg } from '../../src/domain/weightClasses';
import { formatWeight, getWeightInput } from '../../src/utils/weightText';
import { createCheckIn, createCompetition } from './support/records';

describe('parseWeightKg', () => {
  test.each([
    [' ', 'kg', null],
    ['63.4', 'kg', 63.4],
    ['63,4', 'kg', 63.4],
    ['６３', 'kg', 63],
    ['63.4 KG', 'lb', 63.4],
    ['140', 'lb', 63.5029318],
    ['140 lbs.', 'kg', 63.5029318],
  ])('reads %j in %s as %j kg', (text, defaultUnit, value) => {
    expect(parseWeightKg(text, defaultUnit)).toEqual({ value });
  });

  test.each([
    ['634', 'kg', 'from 20 to 250 kg'],
    ['40', 'lb', 'from 45 to 551 lb'],
    ['10 st', 'lb', 'a number of pounds'],
    ['6.3.4', 'kg', 'a number of kilograms'],
    ['-63', 'kg', 'a number of kilograms'],
  ])('refuses %j in %s', (text, defaultUnit, cause) => {
    expect(parseWeightKg(text, defaultUnit).error).toContain(cause);
  });
});

describe('a stored weight', () => {
  const values = toCheckInValues(createCheckIn('2026-03-02', { weightKg: 63.4 }));

  test('is converted to the display unit', () => {
    expect(getWeightInput(values, 'lb')).toEqual({ text: '139.8', unit: 'lb' });
  });

  test('is saved unchanged unless it is edited', () => {
    expect(validateCheckIn(values, values.date).value.weightKg).toBe(63.4);
  });
});

test('a weight typed in pounds reads back as typed', () => {
  expect(formatWeight(parseWeightKg('139.7', 'lb').value, 'imperial')).toBe('139.7 lb');
});

describe('parseClassLimitKg', () => {
  const BODY_WEIGHT_KG = 65;

  test.each([
    '−63 kg',
    '-63',
    'u63',
    'Under 63kg',
    '63',
    '57-63 kg',
    'U21 −63 kg',
    '-63 U21',
    '63 U21',
    '-63 Masters 50',
  ])('reads %j as 63 kg', (weightClass) => {
    expect(parseClassLimitKg(weightClass, BODY_WEIGHT_KG)).toBe(63);
  });

  test.each(['145 lb', 'Featherweight (145 lbs)', '145'])('reads %j as pounds', (weightClass) => {
    expect(parseClassLimitKg(weightClass, BODY_WEIGHT_KG)).toBeCloseTo(65.77);
  });

  test.each([
    [60, 56.7],
    [118, 125],
  ])("reads '125' at a body weight of %d kg as %d kg", (bodyWeightKg, expected) => {
    expect(parseClassLimitKg('125', bodyWeightKg)).toBeCloseTo(expected);
  });

  test.each([
    '+78',
    '+100 kg',
    '78+',
    '78kg+',
    'o78',
    'Over 78 kg',
    'U21 +78',
    'Open',
    'U18',
    'U21',
    'Masters 40',
    '',
  ])('finds no limit in %j', (weightClass) => {
    expect(parseClassLimitKg(weightClass, BODY_WEIGHT_KG)).toBeNull();
  });
});

test('an earlier competition with no class limit does not hide a later limit', () => {
  const competitions = [
    createCompetition('2026-04-11', { name: 'Nationals', weightClass: '−63 kg', placing: null }),
    createCompetition('2026-03-14', { weightClass: 'Open', placing: null }),
  ];
  expect(findNextClassLimit(competitions, '2026-03-05', 65)).toMatchObject({
    name: 'Nationals',
    limitKg: 63,
  });
});
