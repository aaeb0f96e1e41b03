import { setTimeout as sleep } from 'node:timers/promises';
import { isSettled } from '../support/phone';
import { createAccount } from '../support/server';
import { importSessions, undoImport } from './importOperations';
import { changeRecord, pickElement } from './userOperations';

// Usually enough for an upload to reach the emulator. The model accepts either outcome.
const REQUEST_DELAY_MS = 100;

function makeChange(context, step) {
  if (step.collection !== 'sessions') return changeRecord(context, step);
  return pickElement([changeRecord, changeRecord, importSessions, undoImport], step.choice)(
    context,
    step,
  );
}

export async function waitForUploads({ phone }) {
  if (phone.isOnline) await phone.waitForState((state) => isSettled(state) || state.syncError);
}

export function goOffline({ phone }) {
  phone.goOffline();
}

/** Ends every fault of the phone. */
export function recoverPhone({ phone }) {
  phone.disk.allowWrites();
  phone.goOnline();
  if (phone.state.syncError) phone.store.retrySync();
}

export function fillDisk({ phone }, { writeCount }) {
  phone.disk.failAfterWrites(writeCount);
}

/** After `writeCount` storage writes, nothing more reaches the disk or the network. */
export async function killBetweenWrites(context, step) {
  const { phone } = context;
  let isKilled = false;
  phone.disk.failAfterWrites(step.writeCount, () => {
    isKilled = true;
    phone.proxy.suspendTraffic();
  });
  await makeChange(context, step);
  if (phone.isOnline) {
    await phone.waitForState((state) => isKilled || isSettled(state) || state.syncError);
  }
  await phone.kill();
  phone.disk.allowWrites();
  await phone.launch();
}

export async function loseAcknowledgement(context, step) {
  const { phone } = context;
  recoverPhone(context);
  await waitForUploads(context);

  phone.proxy.dropResponsesAfterCommit();
  await makeChange(context, step);
  await sleep(REQUEST_DELAY_MS);
  phone.goOffline();
  if (step.writeCount % 2 === 0) await phone.relaunch();
}

export async function damageCache({ phone }, { choice, variant }) {
  await phone.kill();
  const keys = phone.disk.listKeys('/cache/');
  const key = keys[choice % keys.length];
  if (key && variant % 2 === 0) phone.disk.values.set(key, '{"version":1,"sess');
  else phone.disk.values.delete(key);
  await phone.launch();
}

export async function switchAccount(context) {
  const { phone } = context;
  const { uid } = phone;
  phone.disk.allowWrites();
  await phone.switchAccount(await createAccount());
  await waitForUploads(context);
  expect(JSON.stringify(phone.state)).not.toContain(uid);
  expect(phone.state.outboxItems).toEqual([]);
  expect(phone.disk.listKeys(`${uid}/cache`)).toEqual([]);
  await phone.switchAccount(uid);
}
