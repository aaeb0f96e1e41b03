import { parseDistanceKm } from '../../functions/domain/parsing';
import { toSessionValues, validateSession } from '../../functions/domain/records/session';
import { getDistanceInput, toDurationValues, toExactTime } from '../../src/utils/cardioValues';
import { formatDistance, formatPace } from '../../src/utils/distanceText';
import { createSession } from './support/records';

const NOW = Date.parse('2026-03-05T12:00Z');
const ROW_VALUES = toSessionValues(
  createSession('2026-03-04', {
    kind: 'cardio',
    judoType: null,
    cardioMode: 'row',
    distanceKm: 2,
    durationMin: 7,
    durationSec: 445,
    notes: '',
  }),
);

function saveRow(changes) {
  return validateSession({ ...ROW_VALUES, ...changes }, NOW).value;
}

describe('a typed distance', () => {
  test.each([
    ['800 m', 'km', 0.8],
    ['700m', 'mi', 0.7],
    ['1,500 m', 'km', 1.5],
    ['1.500', 'm', 1.5],
    ['1,500', 'km', 1.5],
    ['3.1 mi', 'km', 4.9889664],
    ['3,1', 'mi', 4.9889664],
    ['1 Mile', 'km', 1.609344],
    ['500 yards', 'km', 0.4572],
    ['5K', 'mi', 5],
  ])('%j in a field of %s is %d km', (text, unit, expected) => {
    expect(parseDistanceKm(text, unit)).toEqual({ value: expected });
  });

  test.each([
    ['20 laps', 'Enter the distance as a number of miles, like 3.1.'],
    ['0', 'The distance must be more than 0 mi.'],
    ['622', 'The distance can be 621 mi at most.'],
  ])('%j is refused in miles', (text, error) => {
    expect(parseDistanceKm(text, 'mi')).toEqual({ error });
  });

  test('is stored in kilometres', () => {
    expect(saveRow({ distanceKm: '2', distanceUnit: 'mi' }).distanceKm).toBe(3.218688);
  });
});

test('an unedited distance is shown in miles and saved as it was stored', () => {
  expect(getDistanceInput(ROW_VALUES, 'imperial')).toEqual({ text: '1.24', unit: 'mi' });
  expect(saveRow({ rpe: 9 }).distanceKm).toBe(2);
});

test.each([
  ['run', 4.3, '4.3 km', '2.67 mi'],
  ['run', 4.9889664, '4.989 km', '3.1 mi'],
  ['run', 0.8, '800 m', '0.5 mi'],
  ['run', 0.001, '1 m', '0.0006 mi'],
  ['swim', 1.5, '1,500 m', '1,640 yd'],
])('a %s of %d km reads %s or %s', (cardioMode, distanceKm, metricText, imperialText) => {
  expect(formatDistance({ cardioMode, distanceKm }, 'metric')).toBe(metricText);
  expect(formatDistance({ cardioMode, distanceKm }, 'imperial')).toBe(imperialText);
});

test.each([
  ['run', 5, 25, '5:00 /km', '8:03 /mi'],
  ['run', 10.01, 60, '6:00 /km', '9:39 /mi'],
  ['row', 2, 8, '2:00 /500 m', '2:00 /500 m'],
  ['swim', 1.5, 33, '2:12 /100 m', '2:01 /100 yd'],
  ['bike', 41.25, 90, '27.5 km/h', '17.1 mph'],
])(
  'a %s of %d km in %d min is %s or %s',
  (cardioMode, distanceKm, durationMin, metricText, imperialText) => {
    expect(formatPace({ cardioMode, distanceKm, durationMin }, 'metric')).toBe(metricText);
    expect(formatPace({ cardioMode, distanceKm, durationMin }, 'imperial')).toBe(imperialText);
  },
);

describe('a 2 km row of 7:25', () => {
  test('has a pace of 1:51', () => {
    expect(formatPace(saveRow(), 'metric')).toBe('1:51 /500 m');
  });

  test('has the load of 7 whole minutes', () => {
    expect(saveRow({ rpe: 10 }).load).toBe(70);
  });

  test('loses its seconds when the minutes are corrected', () => {
    expect(saveRow({ durationMin: '8' }).durationSec).toBeNull();
  });

  test('loses its seconds when it becomes gym work', () => {
    expect(saveRow({ kind: 'gym', gymFocus: ['cardio'] }).durationSec).toBeNull();
  });
});

describe('an exact time', () => {
  test.each([
    ['7', '25', '7', 445],
    ['7', '40', '8', 460],
    ['7', '25,4', '7', 445],
    ['', '95', '2', 95],
    ['0', '20', '1', 20],
    ['7', '', '7', null],
  ])(
    'of %j min %j s sets %j minutes and %p seconds',
    (minutes, seconds, durationMin, durationSec) => {
      expect(toDurationValues({ minutes, seconds })).toEqual({ durationMin, durationSec });
    },
  );

  test('shows 7:40 although its duration is 8 minutes', () => {
    expect(toExactTime({ ...ROW_VALUES, durationMin: '8', durationSec: 460 })).toEqual({
      minutes: '7',
      seconds: '40',
    });
  });
});
