import {
  applyChangeToTotals,
  BELT_FLOORS,
  BELTS,
  computeBeltStanding,
  isHigherBelt,
} from './belts.js';
import { hasResult } from './competitions.js';
import { SESSION_KINDS } from './constants.js';
import { isInjuryActive } from './injuries.js';
import { compareValues } from './math.js';

// Order of events that share a date, earliest first.
const EVENT_TYPES = ['injury_healed', 'first_session', 'competition', 'promotion'];
const ZERO_TOTALS = { minutes: 0, competitionCount: 0, medalCount: 0 };

/** Sort comparator, oldest first. */
export function compareSessions(first, second) {
  return (
    compareValues(first.localDate, second.localDate) ||
    compareValues(first.startedAt, second.startedAt) ||
    compareValues(first.id, second.id)
  );
}

/** Sort comparator, newest first. */
export function compareJourneyEvents(first, second) {
  return (
    compareValues(second.date, first.date) ||
    EVENT_TYPES.indexOf(second.type) - EVENT_TYPES.indexOf(first.type) ||
    BELTS.indexOf(second.belt) - BELTS.indexOf(first.belt) ||
    compareValues(first.key, second.key)
  );
}

/** Yields the records that earn points, oldest first. On one date, sessions precede competitions. */
function* iterateEarningRecords(sessions, competitions) {
  const remainingCompetitions = competitions
    .map((record) => ({ collection: 'competitions', record, date: record.date }))
    .sort(
      (first, second) =>
        compareValues(first.date, second.date) || compareValues(first.record.id, second.record.id),
    );
  for (const record of [...sessions].sort(compareSessions)) {
    while (remainingCompetitions.length > 0 && remainingCompetitions[0].date < record.localDate) {
      yield remainingCompetitions.shift();
    }
    yield { collection: 'sessions', record, date: record.localDate };
  }
  yield* remainingCompetitions;
}

/** Returns one promotion event for each belt earned above `startingBelt`, lowest belt first. */
function findPromotions({ startingBelt, sessions, competitions }) {
  const remainingBelts = BELTS.filter((belt) => isHigherBelt(belt, startingBelt));
  const promotions = [];
  let totals = ZERO_TOTALS;
  for (const { collection, record, date } of iterateEarningRecords(sessions, competitions)) {
    if (remainingBelts.length === 0) break;
    totals = applyChangeToTotals(totals, { collection, before: null, after: record });
    const { points } = computeBeltStanding({ startingBelt, ...totals });
    while (remainingBelts.length > 0 && points >= BELT_FLOORS[remainingBelts[0]]) {
      const belt = remainingBelts.shift();
      promotions.push({
        key: `promotion_${belt}`,
        type: 'promotion',
        refId: record.id,
        date,
        belt,
      });
    }
  }
  return promotions;
}

function findFirstSessions(sessions) {
  const orderedSessions = [...sessions].sort(compareSessions);
  return SESSION_KINDS.flatMap((kind) => {
    const session = orderedSessions.find((candidate) => candidate.kind === kind);
    if (!session) return [];
    const key = `first_session_${kind}`;
    return { key, type: 'first_session', refId: session.id, date: session.localDate, kind };
  });
}

function createCompetitionEvent({ id, date }) {
  return { key: `competition_${id}`, type: 'competition', refId: id, date };
}

function createHealedInjuryEvent({ id, healedDate }) {
  return { key: `injury_healed_${id}`, type: 'injury_healed', refId: id, date: healedDate };
}

/** Returns every journey event, newest first. `key` is stable and unique for one athlete. */
export function buildJourneyEvents({ startingBelt, sessions, competitions, injuries }) {
  return [
    ...findPromotions({ startingBelt, sessions, competitions }),
    ...findFirstSessions(sessions),
    ...competitions.filter(hasResult).map(createCompetitionEvent),
    ...injuries.filter((injury) => !isInjuryActive(injury)).map(createHealedInjuryEvent),
  ].sort(compareJourneyEvents);
}
