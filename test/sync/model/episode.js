import { countBeltTotals } from '../../../functions/domain/belts';
import { launchSyncedPhone } from '../support/phone';
import { buildSession, getPastDate } from '../support/records';
import { createAccount, deleteRecords, readRecord, readRecords } from '../support/server';
import { waitForAssertion } from '../support/waitUntil';
import { recoverPhone } from './faultOperations';
import { createHistory, isSameRecord } from './history';
import { createRecord, discardItem, saveContent, SETTING_FIELDS } from './userOperations';

export const COLLECTIONS = ['sessions', 'injuries', 'competitions', 'checkIns', 'coachNotes'];
const STEPS_PER_CHECKPOINT = 25;

/** Returns a sorted { collection, id, content } for each record and setting in `data`. */
function listDocuments(data) {
  const settings = SETTING_FIELDS.map((id) => ({
    collection: 'users',
    id,
    content: { [id]: data.user[id] },
  }));
  const records = COLLECTIONS.flatMap((collection) =>
    data[collection].map(({ syncState, updatedAt, ...content }) => ({
      collection,
      id: content.id,
      content,
    })),
  );
  return [...settings, ...records].sort((first, second) => first.id.localeCompare(second.id));
}

async function readServerDocuments(uid) {
  const entries = await Promise.all(
    COLLECTIONS.map(async (collection) => [collection, await readRecords(collection, uid)]),
  );
  return listDocuments({ ...Object.fromEntries(entries), user: await readRecord('users', uid) });
}

function assertPhoneMatches({ state }, serverDocuments) {
  const isSynced = (document) => !state.outboxItems.some((item) => isSameRecord(item, document));
  expect(listDocuments(state).filter(isSynced)).toEqual(serverDocuments.filter(isSynced));
}

function assertStateIsConsistent({ state }) {
  if (state.isHistoryComplete) expect(state.beltTotals).toEqual(countBeltTotals(state));
  for (const { collection, operation, record, syncState } of state.outboxItems) {
    if (collection === 'users' || operation === 'delete') continue;
    const visibleRecords = state[collection].filter(({ id }) => id === record.id);
    expect(visibleRecords).toEqual([{ ...record, syncState }]);
  }
}

/** Ends all faults, waits until the phones agree with the server, and checks it against the model. */
async function verifyCheckpoint({ phones, history }) {
  for (const phone of phones) recoverPhone({ phone });
  for (const phone of phones) await phone.waitUntilSettled();
  const serverDocuments = await waitForAssertion(async () => {
    const documents = await readServerDocuments(phones[0].uid);
    for (const phone of phones) assertPhoneMatches(phone, documents);
    return documents;
  });
  phones.forEach(history.observeOutbox);
  expect(history.listViolations(serverDocuments)).toEqual([]);
  return serverDocuments;
}

async function setUpEpisode() {
  const uid = await createAccount();
  const phones = await Promise.all([launchSyncedPhone(uid), launchSyncedPhone(uid)]);
  const notedSession = buildSession(uid, { localDate: getPastDate(365) });
  const episode = { phones, notedSession, history: createHistory() };

  const context = { ...episode, phone: phones[0] };
  await saveContent(context, 'sessions', notedSession);
  for (const choice of SETTING_FIELDS.keys()) {
    await createRecord(context, { collection: 'users', choice, label: 'initial' });
  }
  await verifyCheckpoint(episode);
  return episode;
}

/** Asserts that each phone's disk alone, without failed items, holds exactly the server's data. */
async function verifyDisks(episode) {
  await verifyCheckpoint(episode);
  for (const phone of episode.phones) {
    for (const item of phone.state.outboxItems) await discardItem({ ...episode, phone }, item);
  }
  const serverDocuments = await verifyCheckpoint(episode);
  for (const phone of episode.phones) {
    await phone.relaunch({ isHanging: true });
    await phone.waitUntilSettled();
    assertPhoneMatches(phone, serverDocuments);
    await phone.kill();
  }
  return serverDocuments;
}

/** Runs `steps` on two phones of a new account. Resolves to the outcome of each confirmed change. */
export async function runEpisode(steps) {
  const episode = await setUpEpisode();
  for (const [index, step] of steps.entries()) {
    if (index > 0 && index % STEPS_PER_CHECKPOINT === 0) await verifyCheckpoint(episode);
    await step.operation({ ...episode, phone: episode.phones[step.phoneIndex] }, step);
    episode.phones.forEach(episode.history.observeOutbox);
    episode.phones.forEach(assertStateIsConsistent);
  }
  await deleteRecords(await verifyDisks(episode));
  return episode.history.listOutcomes();
}
