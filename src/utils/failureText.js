// Each `item` is a failed entry of the record store's `outboxItems`.
import { formatEntryCount } from './commonText';
import { formatDate } from './dateText';
import { PARTLY_DELETED_MESSAGE } from './errorMessages';
import { getRecordName } from './recordText';
import { appendStartTime } from './sessionText';

const DAY_PATTERN = 'EEEE d MMMM yyyy';

function formatRefusedDate({ record, failure: { field } }) {
  if (field === 'start')
    return appendStartTime(formatDate(record.localDate, DAY_PATTERN), ' at ', record);
  return formatDate(record[field], DAY_PATTERN);
}

function describeConflict({ operation, failure }) {
  if (!failure.remote) return 'You changed this here, and deleted it on your other phone.';
  if (operation === 'delete') return 'You deleted this here, and changed it on your other phone.';
  return 'You changed this on two phones.';
}

const CAUSES = {
  conflict: describeConflict,
  'future-date': (item) =>
    `It’s dated ${formatRefusedDate(item)}, which hadn’t come yet. This phone’s clock was ahead when you saved it.`,
  invalid: ({ failure }) => failure.message,
  'account-deleted': () => PARTLY_DELETED_MESSAGE,
  'not-a-member': () => 'The athlete is no longer in your team.',
  'session-deleted': () => 'The athlete has deleted the session.',
  rejected: () => 'Matside refused it. If it fails again, update the app.',
};

export function describeFailure(item) {
  return CAUSES[item.failure.reason](item);
}

export function describeFailedItems(items) {
  if (items.length !== 1) return `${items.length} entries didn’t sync`;
  const [{ collection, operation }] = items;
  const outcome = operation === 'delete' ? 'wasn’t deleted' : 'didn’t sync';
  return `Your ${getRecordName(collection)} ${outcome}`;
}

/** Returns the { title, message } that say what discarding `item` does. */
export function describeDiscard({ collection, operation, base, cachedRecord }) {
  const name = getRecordName(collection);
  if (collection === 'users') {
    return {
      title: 'Discard this change?',
      message: 'The setting goes back to what your account has.',
    };
  }
  if (operation === 'delete') {
    const location = collection === 'coachNotes' ? 'the athlete’s log' : 'your log';
    return { title: 'Discard this deletion?', message: `The ${name} stays in ${location}.` };
  }
  if (base || cachedRecord) {
    const message = `Only this edit is lost. The ${name} stays as your account has it.`;
    return { title: 'Discard this edit?', message };
  }
  return {
    title: `Discard this ${name}?`,
    message: 'It never reached your account, so it will be gone for good.',
  };
}

export function describeUnreadableItems(itemCount) {
  return `${formatEntryCount(itemCount)} can’t be read`;
}
