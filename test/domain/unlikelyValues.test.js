import { findUnlikelyValue, UNLIKELY_VALUE_TYPES } from '../../src/domain/unlikelyValues';
import { createUnlikelyValueDialog } from '../../src/utils/unlikelyValueText';
import { createSessionAt, THURSDAY } from './support/timetables';

const NOW = Date.parse(`${THURSDAY}T16:44`);

function listQuestions(session, options) {
  const context = { now: NOW, units: 'metric', acceptedSessions: [], ...options };
  return UNLIKELY_VALUE_TYPES.map((type) => findUnlikelyValue(type, session, context))
    .filter(Boolean)
    .map((finding) => createUnlikelyValueDialog(finding, session, context).title);
}

function createCardio(cardioMode, distanceKm, durationMin) {
  return createSessionAt(THURSDAY, '07:00', {
    kind: 'cardio',
    cardioMode,
    distanceKm,
    durationMin,
  });
}

test.each([
  ['swim', 800, 20, 'Did you mean 800 m?'],
  ['row', 1000, 4, 'Did you mean 1,000 m?'],
  ['run', 52, 30, 'Did you mean 5.2 km?'],
  ['bike', 425, 90, 'Did you mean 42.5 km?'],
  ['swim', 800, 1, 'Did you mean 800 m?'],
])('a %s of %d km in %i minutes asks "%s"', (mode, distanceKm, durationMin, expected) => {
  expect(listQuestions(createCardio(mode, distanceKm, durationMin))).toEqual([expected]);
});

test('a swim of 500 miles is offered as yards', () => {
  const swim = createCardio('swim', 804.672, 12);
  expect(listQuestions(swim, { units: 'imperial' })).toEqual(['Did you mean 500 yd?']);
});

test.each([
  ['run', 42.195, 121],
  ['run', 5, 13],
  ['swim', 1.5, 15],
  ['row', 2, 6],
  ['bike', 56, 60],
])('a world-class %s of %d km in %i minutes is not questioned', (...fields) => {
  expect(listQuestions(createCardio(...fields))).toEqual([]);
});

test.each([
  [79, []],
  [80, ['Did you mean 80 min from 15:24?']],
  [300, ['Did you mean 30 min from 15:40?']],
])('at 16:44, %i minutes from 15:40 asks %j', (durationMin, expected) => {
  expect(listQuestions(createSessionAt(THURSDAY, '15:40', { durationMin }))).toEqual(expected);
});

test.each([
  ['2016-04-02', []],
  ['2016-04-01', ['Did you mean 1 Apr 2026?']],
  ['2006-12-24', ['Did you mean 24 Dec 2025?']],
])('the date %s asks %j', (date, expected) => {
  expect(listQuestions(createSessionAt(date, '18:00'))).toEqual(expected);
});

test.each([
  ['speed', createCardio('swim', 800, 20)],
  ['end', createSessionAt(THURSDAY, '15:40', { durationMin: 300 })],
  ['date', createSessionAt('2006-12-24', '18:00')],
])('an accepted %s is not questioned when the duration grows by a minute', (_, accepted) => {
  const edited = { ...accepted, durationMin: accepted.durationMin + 1 };
  expect(listQuestions(edited, { acceptedSessions: [accepted] })).toEqual([]);
});

test('another unlikely distance is questioned again', () => {
  const acceptedSessions = [createCardio('swim', 800, 20)];
  expect(listQuestions(createCardio('swim', 900, 20), { acceptedSessions })).toHaveLength(1);
});

test('a duration that makes a stored distance too fast is questioned, with no other distance', () => {
  const acceptedSessions = [createCardio('run', 10, 50)];
  expect(listQuestions(createCardio('run', 10, 5), { acceptedSessions })).toEqual([
    'Is this right?',
  ]);
});
