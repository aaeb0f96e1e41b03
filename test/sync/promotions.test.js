import { createPreferenceStore } from '../../src/services/localStores';
import { watchPromotions } from '../../src/state/watchPromotions';
import { Phone } from './support/phone';
import { buildSession, getPastDate } from './support/records';
import { createAccount, setProfileMinutes, writeRecords } from './support/server';

let uid;

beforeEach(async () => {
  uid = await createAccount();
  await writeRecords('sessions', [
    buildSession(uid, { localDate: getPastDate(300), durationMin: 500 }),
    buildSession(uid, { localDate: getPastDate(400), durationMin: 450 }),
  ]);
  await setProfileMinutes(uid, 950);
});

/** Launches `phone`, and returns the growing list of the belts that it announces and acknowledges. */
async function launchPromotionWatcher(phone) {
  await phone.relaunch();
  const preferences = createPreferenceStore(phone.disk.storage, uid);
  await preferences.loadValue();
  const announcedBelts = [];
  preferences.subscribe(({ value: { promotion } }) => {
    if (!promotion || promotion.isAcknowledged) return;
    announcedBelts.push(promotion.belt);
    queueMicrotask(() =>
      preferences.updateValue({ promotion: { ...promotion, isAcknowledged: true } }),
    );
  });
  watchPromotions({ records: phone.store, preferences });
  await phone.waitUntilSettled();
  return announcedBelts;
}

test('a promotion that two offline phones earn together is announced once on each', async () => {
  const phones = [new Phone({ uid }), new Phone({ uid })];
  const announcements = await Promise.all(phones.map(launchPromotionWatcher));
  for (const phone of phones) {
    phone.goOffline();
    await phone.store.saveRecord('sessions', buildSession(uid, { durationMin: 30, load: 180 }));
  }
  expect(announcements).toEqual([[], []]);

  for (const phone of phones) await phone.reconnect();
  for (const phone of phones) await phone.waitForState(({ sessions }) => sessions.length === 4);

  expect(announcements).toEqual([['yellow'], ['yellow']]);
});

test('a relaunch, which loads the old months late, repeats no promotion', async () => {
  const phone = new Phone({ uid });
  await launchPromotionWatcher(phone);
  await phone.saveAndSettle('sessions', buildSession(uid));

  expect(await launchPromotionWatcher(phone)).toEqual([]);
});

test("a new phone announces nothing, although the profile's totals lag behind", async () => {
  await writeRecords('sessions', [buildSession(uid)]);

  expect(await launchPromotionWatcher(new Phone({ uid }))).toEqual([]);
});
