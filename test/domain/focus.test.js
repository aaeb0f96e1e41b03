import { GYM_FOCUSES } from '../../functions/domain/constants';
import {
  computeFocusShares,
  findOverdueFocus,
  listFocusProgress,
  sumFocusTotals,
  summarizeFocusBalance,
} from '../../functions/domain/focus';
import { sumBy } from '../../functions/domain/math';
import { getFocusGuide } from '../../src/utils/focusGuides';
import { assertProperty, createSessionsArbitrary } from './support/properties';
import { createGymSession, createSession } from './support/records';

const sessionsArbitrary = createSessionsArbitrary('2026-01-01', '2026-03-08');

test('a session is split evenly and counts once for each focus', () => {
  const session = createGymSession('2026-03-02', ['hypertrophy', 'explosivity'], {
    durationMin: 60,
    rpe: 7,
  });
  expect(sumFocusTotals([session])).toMatchObject({
    hypertrophy: { minutes: 30, load: 210, sessionCount: 1 },
    explosivity: { minutes: 30, load: 210, sessionCount: 1 },
    mobility: { minutes: 0, load: 0, sessionCount: 0 },
  });
});

test('a cardio session does not count as the cardio focus', () => {
  expect(
    sumFocusTotals([createSession('2026-03-02', { kind: 'cardio' })]).cardio.sessionCount,
  ).toBe(0);
});

test('rounded shares add up to the gym totals', () => {
  assertProperty(sessionsArbitrary, (sessions) => {
    const { minutes, load, byFocus } = computeFocusShares(sessions);
    const sumField = (field) => sumBy(Object.values(byFocus), (share) => share[field]);
    const percent = minutes === 0 ? 0 : 100;
    expect(['minutes', 'load', 'minutesPercent', 'loadPercent'].map(sumField)).toEqual([
      minutes,
      load,
      percent,
      percent,
    ]);
  });
});

test('rounded shares do not depend on the order of the sessions', () => {
  assertProperty(sessionsArbitrary, (sessions) => {
    expect(computeFocusShares(sessions.toReversed())).toEqual(computeFocusShares(sessions));
  });
});

describe('progress', () => {
  const TODAY = '2026-03-05';
  const recentSession = createGymSession('2026-03-04', ['explosivity', 'cardio']);
  const oldSession = createGymSession('2026-02-01', ['explosivity', 'maxStrength']);

  function listProgress(sessions, focusTargets = {}) {
    return listFocusProgress({ sessions, focusTargets, today: TODAY });
  }

  test('a focus has its target, its sessions of this week and its latest date', () => {
    expect(listProgress([recentSession, oldSession], { explosivity: 2 })).toContainEqual({
      focus: 'explosivity',
      target: 2,
      sessionCount: 1,
      lastDate: '2026-03-04',
    });
  });

  test('the trained focus with the longest gap is overdue', () => {
    const progressItems = listProgress([recentSession, oldSession]);
    expect(findOverdueFocus(progressItems, TODAY).focus).toBe('maxStrength');
  });

  test('an untrained focus with a target is overdue', () => {
    const progressItems = listProgress([recentSession, oldSession], { mobility: 1 });
    expect(findOverdueFocus(progressItems, TODAY).focus).toBe('mobility');
  });

  test.each([{}, { hypertrophy: null }])(
    'no untrained or recent focus is overdue with the targets %j',
    (focusTargets) => {
      expect(findOverdueFocus(listProgress([recentSession], focusTargets), TODAY)).toBeUndefined();
    },
  );
});

describe.each(GYM_FOCUSES)('the guide to %s', (focus) => {
  test.each(['boxing', 'kickboxing', 'karate', 'taekwondo', 'other'])(
    'has no grappling word for %s',
    (sport) => {
      expect(getFocusGuide(focus, [sport]).purpose).not.toMatch(/grip|throw|ground|holding|entr/);
    },
  );
});

test('a 4-week balance covers the current week and the three before it', () => {
  const sessions = ['2026-02-08', '2026-02-09', '2026-03-04'].map((date) =>
    createGymSession(date, ['mobility']),
  );
  expect(summarizeFocusBalance(sessions, '2026-03-04', 4)).toMatchObject({
    minutes: 120,
    weeks: [{ monday: '2026-02-09', minutes: 60 }, { minutes: 0 }, { minutes: 0 }, { minutes: 60 }],
  });
});
