// Random writes, whose trigger events are delayed, reordered and repeated.
import * as fc from 'fast-check';
import { Timestamp } from 'firebase-admin/firestore';
import { BELTS } from '../../functions/domain/belts.js';
import { INJURY_STATUSES, PLACINGS, SESSION_KINDS } from '../../functions/domain/constants.js';
import { shiftDate } from '../../functions/domain/dates.js';
import { handleRecordWrite } from '../../functions/profiles/handleRecordWrite.js';
import { MIN_PREFIX_LENGTH } from '../../functions/profiles/journeyLedger.js';
import { rebuildAthlete } from '../../functions/profiles/rebuildAthlete.js';
import { setStartingBelt } from '../../functions/profiles/setStartingBelt.js';
import { expectFreshCount } from './support/derivedState';
import { buildCompetition, buildInjury, buildSession } from './support/documents.mjs';
import { openProject } from './support/project.mjs';
import { seedDocuments, seedUser, writeAndTrigger, writeRecord } from './support/seeding.mjs';

const SEED = 4;
const TODAY = '2025-06-10';
const NOW = Date.parse(TODAY);
const BUILDERS = { sessions: buildSession, competitions: buildCompetition, injuries: buildInjury };

const { db, close } = openProject();
afterAll(close);

// Few dates and ids, so that most writes are edits and many records tie on their start.
const dateArbitrary = fc.integer({ min: -12, max: 0 }).map((days) => shiftDate(TODAY, days));

/** `fields` is null for a delete. */
function createWriteArbitrary(collection, idCount, fieldArbitraries) {
  return fc.record({
    collection: fc.constant(collection),
    idIndex: fc.nat(idCount - 1),
    fields: fc.option(fc.record(fieldArbitraries), { freq: 4 }),
  });
}

const stepArbitrary = fc.oneof(
  {
    weight: 8,
    arbitrary: createWriteArbitrary('sessions', 12, {
      kind: fc.constantFrom(...SESSION_KINDS),
      localDate: dateArbitrary,
      durationMin: fc.constantFrom(1, 45, 95, 333, 600),
    }),
  },
  {
    weight: 2,
    arbitrary: createWriteArbitrary('competitions', 2, {
      date: dateArbitrary,
      placing: fc.constantFrom(null, ...PLACINGS),
    }),
  },
  createWriteArbitrary('injuries', 2, { status: fc.constantFrom(...INJURY_STATUSES) }),
  { weight: 8, arbitrary: fc.record({ eventIndex: fc.nat(99), isRepeated: fc.boolean() }) },
);
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 12, maxLength: 24 });

/** Runs `steps`, then delivers the remaining events in reverse order. */
async function runSteps(athleteId, steps) {
  const pendingEvents = [];
  const deliverEvent = (event) => handleRecordWrite(db, { ...event, now: NOW });

  for (const { collection, idIndex, fields, eventIndex, isRepeated } of steps) {
    if (collection) {
      const data = fields && BUILDERS[collection](athleteId, fields);
      const event = await writeRecord(db, `${collection}/${athleteId}-${idIndex}`, data);
      if (event.before || event.after) pendingEvents.push(event);
    } else if (pendingEvents.length > 0) {
      const index = eventIndex % pendingEvents.length;
      await deliverEvent(pendingEvents[index]);
      if (!isRepeated) pendingEvents.splice(index, 1);
    }
  }
  for (const event of pendingEvents.reverse()) await deliverEvent(event);
}

// Runs share one athlete, so each starts from the last one's history and cannot be shrunk.
const RUN_OPTIONS = { seed: SEED, endOnFailure: true };

test('points, belt and journey equal a fresh count from any starting belt', async () => {
  const athleteId = await seedUser(db);
  const property = fc.asyncProperty(
    stepsArbitrary,
    fc.constantFrom(...BELTS),
    async (steps, startingBelt) => {
      await runSteps(athleteId, steps);
      await expectFreshCount(db, athleteId, TODAY);
      await setStartingBelt(db, { athleteId, startingBelt });
    },
  );
  await fc.assert(property, { ...RUN_OPTIONS, numRuns: 7 });
});

test('they equal a fresh count where the ledger ends, just short of the black belt', async () => {
  const athleteId = await seedUser(db);
  // 9,300 of the 10,000 minutes, so the random sessions move in and out of the ledger.
  const oldSession = buildSession(athleteId, { localDate: '2024-01-01', durationMin: 31 });
  await seedDocuments(db, 'sessions', Array(MIN_PREFIX_LENGTH).fill(oldSession));
  await rebuildAthlete(db, athleteId, NOW);

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    // Without competition points, the last session in the ledger is the one that earns black.
    await runSteps(
      athleteId,
      steps.filter((step) => step.collection !== 'competitions'),
    );
    await expectFreshCount(db, athleteId, TODAY);
  });
  await fc.assert(property, { ...RUN_OPTIONS, numRuns: 5 });
});

test('moving the first session past the end of the ledger leaves no gap in it', async () => {
  const athleteId = await seedUser(db);
  const sessions = Array.from({ length: MIN_PREFIX_LENGTH + 50 }, (_, index) =>
    buildSession(athleteId, { localDate: shiftDate('2024-01-01', index), durationMin: 30 }),
  );
  const [firstSessionId] = await seedDocuments(db, 'sessions', sessions);
  await rebuildAthlete(db, athleteId, NOW);

  const movedSession = buildSession(athleteId, { localDate: TODAY, durationMin: 30 });
  await writeAndTrigger(db, `sessions/${firstSessionId}`, movedSession, NOW);

  await expectFreshCount(db, athleteId, TODAY);
});

test('events that one instance handles concurrently all succeed', async () => {
  const athleteId = await seedUser(db);
  const events = await Promise.all(
    Array.from({ length: 30 }, (_, index) => {
      const session = buildSession(athleteId, { localDate: shiftDate(TODAY, -index) });
      return writeRecord(db, `sessions/${athleteId}-${index}`, session);
    }),
  );

  await Promise.all(events.map((event) => handleRecordWrite(db, { ...event, now: NOW })));

  await expectFreshCount(db, athleteId, TODAY);
});

test('rebuildAthlete equals a fresh count after writes that fired no trigger', async () => {
  const athleteId = await seedUser(db);
  const longSession = buildSession(athleteId, { durationMin: 600 });
  await seedDocuments(db, 'sessions', Array(20).fill(longSession));
  await seedDocuments(db, 'competitions', [buildCompetition(athleteId, { placing: '1' })]);
  await seedDocuments(
    db,
    'injuries',
    INJURY_STATUSES.map((status) => buildInjury(athleteId, { status })),
  );

  await rebuildAthlete(db, athleteId, NOW);

  await expectFreshCount(db, athleteId, TODAY);
});

test('the ledger pages past sessions that start within the same millisecond', async () => {
  const athleteId = await seedUser(db);
  const startedAt = new Timestamp(NOW / 1000, 500_000);
  const session = buildSession(athleteId, { localDate: TODAY, startedAt, durationMin: 32 });
  await seedDocuments(db, 'sessions', Array(MIN_PREFIX_LENGTH + 20).fill(session));

  await rebuildAthlete(db, athleteId, NOW);

  await expectFreshCount(db, athleteId, TODAY);
});
