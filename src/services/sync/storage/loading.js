import { DAYS_PER_WEEK, shiftDate, toLocalDate, toMonth } from '../../../../functions/domain/dates';
import { getRecordMonth, USERS } from '../collections';
import { listVersions } from '../outboxItem';

const RECENT_DAY_COUNT = 10 * DAYS_PER_WEEK;
const MONTHS_PER_SLICE = 12;
// Syncing starts after the last slice, so a busy app must not postpone one for long.
const IDLE_TIMEOUT_MS = 1000;

function waitUntilIdle() {
  return new Promise((resolve) => {
    // React Native 0.86 does not schedule an idle callback by its `timeout` option.
    const timeoutId = setTimeout(resolve, IDLE_TIMEOUT_MS);
    requestIdleCallback(() => {
      clearTimeout(timeoutId);
      resolve();
    });
  });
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

/** Loads the remaining months in slices, whenever no render or input is waiting. */
export async function loadOlderMonths(cache) {
  // Without a cached account there is nothing to render until the listeners have started.
  if (cache.getIndex().user) await waitUntilIdle();
  // Newest first, so that the view receives its records almost sorted.
  const months = cache.listUnloadedMonths().sort().reverse();
  for (let start = 0; start < months.length; start += MONTHS_PER_SLICE) {
    await cache.loadMonths(months.slice(start, start + MONTHS_PER_SLICE));
    await waitUntilIdle();
  }
}
