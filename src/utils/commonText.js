import { formatCount } from '../../functions/domain/formatting';

/** Leaves out the falsy items of `sentences`. */
export function joinSentences(sentences) {
  return sentences.filter(Boolean).join(' ');
}

export function formatEntryCount(entryCount) {
  return formatCount(entryCount, 'entry', 'entries');
}

export function getFirstName(displayName) {
  return displayName.split(/\s/)[0];
}
