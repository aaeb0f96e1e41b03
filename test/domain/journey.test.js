import { BELTS, computeBeltStanding, countBeltTotals } from '../../functions/domain/belts';
import { buildJourneyEvents } from '../../functions/domain/journey';
import { assertProperty, createSessionsArbitrary } from './support/properties';
import {
  createCompetition,
  createGymSession,
  createInjury,
  createSession,
} from './support/records';

const sessionsArbitrary = createSessionsArbitrary('2026-01-01', '2026-01-20').map((sessions) =>
  sessions.map((session, index) => ({ ...session, id: `session${index}` })),
);

function buildEvents(records) {
  return buildJourneyEvents({
    startingBelt: 'white',
    sessions: [],
    competitions: [],
    injuries: [],
    ...records,
  });
}

function listPromotions(records) {
  return buildEvents(records).filter((event) => event.type === 'promotion');
}

describe('promotions', () => {
  const SESSIONS_OF_95_POINTS = [
    createSession('2026-03-01', { id: 'first', durationMin: 500 }),
    createSession('2026-03-02', { id: 'second', durationMin: 450 }),
  ];

  test('the starting belt has none', () => {
    expect(listPromotions({ startingBelt: 'green', sessions: SESSIONS_OF_95_POINTS })).toEqual([]);
  });

  test('60 minutes at 95 points earns yellow, dated by that session', () => {
    const sessions = [createSession('2026-03-05', { id: 'third' }), ...SESSIONS_OF_95_POINTS];
    expect(listPromotions({ sessions })).toMatchObject([
      { belt: 'yellow', refId: 'third', date: '2026-03-05' },
    ]);
  });

  test('a competition between sessions can earn one', () => {
    const sessions = [...SESSIONS_OF_95_POINTS, createSession('2026-03-05', { id: 'third' })];
    const competitions = [createCompetition('2026-03-03', { id: 'open' })];
    expect(listPromotions({ sessions, competitions })).toMatchObject([
      { belt: 'yellow', refId: 'open', date: '2026-03-03' },
    ]);
  });

  test('there is exactly one for each belt up to the current belt', () => {
    assertProperty(sessionsArbitrary, (sessions) => {
      const { belt } = computeBeltStanding({
        startingBelt: 'white',
        ...countBeltTotals({ sessions, competitions: [] }),
      });
      const expectedBelts = BELTS.slice(1, BELTS.indexOf(belt) + 1).reverse();
      expect(listPromotions({ sessions }).map((event) => event.belt)).toEqual(expectedBelts);
    });
  });
});

test('each kind has one first session', () => {
  const sessions = [
    createSession('2026-03-03', { id: 'laterTraining' }),
    createGymSession('2026-03-02', ['cardio'], { id: 'gym' }),
    createSession('2026-03-01', { id: 'training' }),
  ];
  expect(buildEvents({ sessions })).toMatchObject([
    { type: 'first_session', refId: 'gym' },
    { type: 'first_session', refId: 'training' },
  ]);
});

test('each competition has an event', () => {
  const competitions = [createCompetition('2026-03-03', { id: 'open' })];
  expect(buildEvents({ competitions })).toMatchObject([
    { type: 'competition', refId: 'open', date: '2026-03-03' },
  ]);
});

test('only a healed injury has an event, on its healed date', () => {
  const injuries = [
    createInjury('2026-01-01', { id: 'healed', status: 'healed', healedDate: '2026-02-01' }),
    createInjury('2026-01-01', { id: 'recovering', status: 'recovering' }),
  ];
  expect(buildEvents({ injuries })).toMatchObject([
    { type: 'injury_healed', refId: 'healed', date: '2026-02-01' },
  ]);
});

test('events do not depend on the order of the sessions', () => {
  assertProperty(sessionsArbitrary, (sessions) => {
    expect(buildEvents({ sessions: sessions.toReversed() })).toEqual(buildEvents({ sessions }));
  });
});
