import { DAYS_PER_WEEK, shiftDate, toLocalDate, toMonth } from '../../../../functions/domain/dates';
import { getRecordMonth, USERS } from '../collections';
import { listVersions } from '../outboxItem';

const RECENT_DAY_COUNT = 10 * DAYS_PER_WEEK;
const FIRST_PAINT_DELAY_MS = 200;
const MONTHS_PER_SLICE = 12;

function sleep(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function listItemMonths(item) {
  if (item.collection === USERS) return [];
  const records = listVersions(item).filter(Boolean);
  return records.map((record) => getRecordMonth(item.collection, record));
}

/** Loads what the first frame needs, which does not grow with the history. */
export async function loadRecentData({
  accountStorage,
  cache,
  outbox,
  importOutbox,
  importChanges,
}) {
  const names = await accountStorage.runExclusive(accountStorage.listNames);
  await Promise.all([outbox.loadItems(names), importOutbox.loadRows(names), cache.loadIndex()]);
  const firstRecentMonth = toMonth(shiftDate(toLocalDate(Date.now()), -RECENT_DAY_COUNT));
  // Belt totals need the cached version of each record that an outbox item replaces.
  const outboxMonths = new Set(outbox.listItems().flatMap(listItemMonths));
  // Any month can hold a session or a tombstone that settles a change of an unfinished import.
  const needsEveryMonth = importChanges.hasUnsentChanges();
  const isNeeded = (month) =>
    needsEveryMonth || month >= firstRecentMonth || outboxMonths.has(month);
  await cache.loadMonths(cache.listUnloadedMonths().filter(isNeeded));
}

/** Loads the remaining months after the first paint, yielding to input events between slices. */
export async function loadOlderMonths(cache) {
  // Without a cached account there is nothing to paint until the listeners have started.
  if (cache.getIndex().user) await sleep(FIRST_PAINT_DELAY_MS);
  while (cache.listUnloadedMonths().length > 0) {
    await cache.loadMonths(cache.listUnloadedMonths().slice(0, MONTHS_PER_SLICE));
    await sleep(0);
  }
}
