import { countBeltTotals } from '../../../functions/domain/belts';
import { selectBeltTotals } from '../../../src/state/beltTotals';
import { launchSyncedPhone } from '../support/phone';
import { buildSession, getPastDate } from '../support/records';
import { createAccount, deleteRecords, readRecord, readRecords } from '../support/server';
import { waitForAssertion } from '../support/waitUntil';
import { recoverPhone } from './faultOperations';
import { createHistory, isSameRecord } from './history';
import { readTrackedValues } from './trackedFields';
import { COLLECTIONS, createRecord, saveRecord, SETTING_FIELDS } from './userOperations';

const STEPS_PER_CHECKPOINT = 25;

/** Returns a sorted { collection, id, content, values } for each record and setting in `data`. */
function listDocuments(data) {
  const settings = SETTING_FIELDS.map((id) => ['users', { id, [id]: data.user[id] }]);
  const records = COLLECTIONS.flatMap((collection) =>
    data[collection].map((record) => [collection, record]),
  );
  return [...settings, ...records]
    .map(([collection, { syncState, updatedAt, ...content }]) => ({
      collection,
      id: content.id,
      content,
      values: readTrackedValues(collection, content),
    }))
    .sort((first, second) => first.id.localeCompare(second.id));
}

function assertPhoneMatches({ state }, serverDocuments) {
  const isSynced = (document) => !state.outboxItems.some((item) => isSameRecord(item, document));
  expect(listDocuments(state).filter(isSynced)).toEqual(serverDocuments.filter(isSynced));
}

function assertStateIsConsistent({ state }) {
  if (state.isHistoryComplete) expect(selectBeltTotals(state)).toEqual(countBeltTotals(state));
  for (const { collection, operation, record, syncState } of state.outboxItems) {
    if (collection === 'users' || operation === 'delete') continue;
    const visibleRecords = state[collection].filter(({ id }) => id === record.id);
    expect(visibleRecords).toEqual([{ ...record, syncState }]);
  }
}

function assertFailuresHaveCauses(phone, history) {
  const hasCause = (item) =>
    item.failure.reason === 'conflict'
      ? history.hasChangeByOtherPhone(phone, item)
      : item.failure.reason === 'invalid';
  expect(phone.state.outboxItems.filter((item) => !hasCause(item))).toEqual([]);
}

function assertConflictsAreCurrent({ state }, serverDocuments) {
  for (const item of state.outboxItems.filter(({ failure }) => failure?.reason === 'conflict')) {
    const document = serverDocuments.find((candidate) => isSameRecord(candidate, item));
    expect(item.failure.remote).toEqual(document?.content ?? null);
  }
}

/** Ends all faults, waits until the phones agree with the server, and checks it against the model. */
async function verifyCheckpoint({ phones, history }) {
  for (const phone of phones) recoverPhone({ phone });
  for (const phone of phones) await phone.waitUntilSettled();
  // Repeated, because a conflict is merged again when a later version of its record arrives.
  return waitForAssertion(async () => {
    const documents = listDocuments(await readServerData(phones[0].uid));
    for (const phone of phones) {
      assertPhoneMatches(phone, documents);
      assertConflictsAreCurrent(phone, documents);
    }
    expect(history.listOutcomes(documents).filter(({ outcome }) => outcome === 'lost')).toEqual([]);
    expect(history.listUnconfirmedDocuments(documents)).toEqual([]);
    for (const phone of phones) assertFailuresHaveCauses(phone, history);
    return documents;
  });
}

async function readServerData(uid) {
  const entries = COLLECTIONS.map(async (collection) => [
    collection,
    await readRecords(collection, uid),
  ]);
  return {
    ...Object.fromEntries(await Promise.all(entries)),
    user: await readRecord('users', uid),
  };
}

async function setUpEpisode() {
  const uid = await createAccount();
  const phones = await Promise.all([launchSyncedPhone(uid), launchSyncedPhone(uid)]);
  const notedSession = buildSession(uid, { localDate: getPastDate(600), durationMin: 600 });
  let lastSerial = 0;
  const createSerial = () => (lastSerial += 1);
  const episode = {
    phones,
    notedSession,
    history: createHistory(),
    openForms: new Map(),
    createSerial,
  };
  const context = { ...episode, phone: phones[0] };
  await saveRecord(context, 'sessions', { viewedRecord: null, fields: notedSession });
  for (const choice of SETTING_FIELDS.keys())
    await createRecord(context, { collection: 'users', choice });
  await verifyCheckpoint(episode);
  return episode;
}

/** Asserts that each phone's disk alone, without failed items, holds exactly the server's data. */
async function verifyDisks({ phones }, serverDocuments) {
  for (const phone of phones) {
    for (const { key } of phone.state.outboxItems) await phone.store.discardItem(key);
    await waitForAssertion(() => assertPhoneMatches(phone, serverDocuments));
    await phone.relaunch({ isHanging: true });
    await phone.waitUntilSettled();
    assertPhoneMatches(phone, serverDocuments);
    await phone.kill();
  }
}

/** Runs `steps` on two phones of a new account. Resolves to the outcome of each confirmed change. */
export async function runEpisode(steps) {
  const episode = await setUpEpisode();
  for (const [index, step] of steps.entries()) {
    if (index > 0 && index % STEPS_PER_CHECKPOINT === 0) await verifyCheckpoint(episode);
    await step.operation({ ...episode, phone: episode.phones[step.phoneIndex] }, step);
    episode.phones.forEach(assertStateIsConsistent);
  }
  const serverDocuments = await verifyCheckpoint(episode);
  const outcomes = episode.history.listOutcomes(serverDocuments).map(({ outcome }) => outcome);
  await verifyDisks(episode, serverDocuments);
  await deleteRecords(serverDocuments);
  return outcomes;
}
