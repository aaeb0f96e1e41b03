/** @jest-environment ./test/domain/support/timeZoneEnvironment.js */
import {
  createStart,
  createStartAt,
  findOverlappingSession,
  getMinuteOfDay,
  moveStart,
} from '../../src/domain/sessionTime';
import { setTimeZone, TIME_ZONES } from './support/timeZones';

const TOKYO_START = {
  startedAt: Date.parse('2026-03-02T06:30+09:00'),
  localDate: '2026-03-02',
  utcOffsetMin: 540,
};

test('a start stores the local date and offset', () => {
  setTimeZone('Asia/Tokyo');
  expect(createStart(TOKYO_START.startedAt)).toEqual(TOKYO_START);
});

test('the offset of UTC is positive zero', () => {
  setTimeZone('UTC');
  expect(createStart(0).utcOffsetMin).toBe(0);
});

test('a clock time that a clock change skips moves forward', () => {
  setTimeZone('Europe/Berlin');
  expect(createStartAt('2026-03-29', 150).startedAt).toBe(Date.parse('2026-03-29T03:30+02:00'));
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each(['2025-09-07', '2025-10-05', '2025-10-26', '2026-03-08'])(
    '18:30 on the clock-change date %s stays 18:30',
    (date) => {
      const start = createStartAt(date, 1110);
      expect([start.localDate, getMinuteOfDay(start)]).toEqual([date, 1110]);
    },
  );

  test('a session logged at 06:30 in Tokyo reads 06:30', () => {
    expect(getMinuteOfDay(TOKYO_START)).toBe(390);
  });

  test('a new date keeps the Tokyo clock time and offset', () => {
    expect(moveStart(TOKYO_START, { localDate: '2026-03-01' })).toEqual({
      startedAt: Date.parse('2026-03-01T06:30+09:00'),
      localDate: '2026-03-01',
      utcOffsetMin: 540,
    });
  });

  test('a new clock time keeps the Tokyo date and offset', () => {
    expect(moveStart(TOKYO_START, { minuteOfDay: 15 })).toEqual({
      ...TOKYO_START,
      startedAt: Date.parse('2026-03-02T00:15+09:00'),
    });
  });
});

describe('moveStart in the zone of the session', () => {
  beforeEach(() => setTimeZone('Europe/Berlin'));

  test('takes the offset of the new date', () => {
    const start = createStartAt('2025-10-27', 1110);
    expect(moveStart(start, { localDate: '2025-10-25' })).toEqual({
      startedAt: Date.parse('2025-10-25T18:30+02:00'),
      localDate: '2025-10-25',
      utcOffsetMin: 120,
    });
  });

  test.each([
    ['its seconds', '2026-03-02T18:30:45+01:00'],
    ['the repeated hour of a clock change', '2025-10-26T02:30+01:00'],
  ])('keeps %s when the same date is picked again', (_, time) => {
    const start = createStart(Date.parse(time));
    expect(moveStart(start, { localDate: start.localDate })).toEqual(start);
  });
});

describe('findOverlappingSession', () => {
  const createHour = (id, time) => ({
    id,
    startedAt: Date.parse(`2026-03-02T${time}Z`),
    durationMin: 60,
  });
  const existingSession = createHour('existing', '18:00');

  test.each(['17:02', '18:00', '18:58'])('finds an overlap for a start at %s', (time) => {
    expect(findOverlappingSession([existingSession], createHour('new', time))).toBe(
      existingSession,
    );
  });

  test.each(['17:00', '18:59', '19:00'])('allows a back-to-back start at %s', (time) => {
    expect(findOverlappingSession([existingSession], createHour('new', time))).toBeUndefined();
  });

  test('ignores the session being edited', () => {
    expect(findOverlappingSession([existingSession], existingSession)).toBeUndefined();
  });
});
