import * as fc from 'fast-check';
import { runEpisode } from './model/episode';
import * as faults from './model/faultOperations';
import * as imports from './model/importOperations';
import * as user from './model/userOperations';

const SEED = Number(process.env.SYNC_SEED ?? 1);
const OPERATION_COUNT = Number(process.env.SYNC_OPERATION_COUNT ?? 400);
const STEPS_PER_EPISODE = 100;
// Consecutive steps share a collection, so that the phones often change the same record.
const STEPS_PER_COLLECTION = 20;
const CONCURRENT_EPISODE_COUNT = 4;
const TIMEOUT_MS = 60_000 + OPERATION_COUNT * 500;

const WEIGHTED_OPERATIONS = [
  [user.createRecord, 3],
  [user.editRecord, 12],
  [user.openForm, 2],
  [user.deleteRecord, 2],
  [user.saveInvalidRecord, 1],
  [user.resolveFailedItem, 2],
  [imports.importSessions, 1],
  [imports.undoImport, 1],
  [faults.waitForUploads, 3],
  [faults.recoverPhone, 4],
  [faults.goOffline, 3],
  [faults.fillDisk, 1],
  [faults.killBetweenWrites, 3],
  [faults.loseAcknowledgement, 2],
  [faults.damageCache, 1],
  [faults.switchAccount, 1],
];

function generateEpisodes() {
  const operations = WEIGHTED_OPERATIONS.flatMap(([operation, weight]) =>
    Array(weight).fill(operation),
  );
  const stepArbitrary = fc.record({
    operation: fc.constantFrom(...operations),
    phoneIndex: fc.nat(1),
    collection: fc.constantFrom('users', ...user.COLLECTIONS),
    choice: fc.nat(1000),
    variant: fc.nat(1000),
    writeCount: fc.nat(7),
  });
  const samples = fc.sample(stepArbitrary, {
    seed: SEED,
    numRuns: OPERATION_COUNT,
    unbiased: true,
  });
  const steps = samples.map((step, index) => ({
    ...step,
    collection: samples[index - (index % STEPS_PER_COLLECTION)].collection,
  }));
  return Array.from({ length: Math.ceil(steps.length / STEPS_PER_EPISODE) }, (_, index) =>
    steps.slice(index * STEPS_PER_EPISODE, (index + 1) * STEPS_PER_EPISODE),
  );
}

test(
  `two phones lose no confirmed change of any field in ${OPERATION_COUNT} operations with seed ${SEED}`,
  async () => {
    const episodes = generateEpisodes();
    const outcomeCounts = {};
    async function runRemainingEpisodes() {
      while (episodes.length > 0) {
        for (const outcome of await runEpisode(episodes.shift())) {
          outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
        }
      }
    }
    await Promise.all(Array.from({ length: CONCURRENT_EPISODE_COUNT }, runRemainingEpisodes));

    process.stderr.write(`Outcomes of confirmed field changes: ${JSON.stringify(outcomeCounts)}\n`);
    expect(outcomeCounts.onServer).toBeGreaterThan(0);
    expect(outcomeCounts.lost).toBeUndefined();
  },
  TIMEOUT_MS,
);
