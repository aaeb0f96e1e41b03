// Both listeners report only what the server has confirmed. A `fromCache` snapshot can lack
// documents that exist.
import { doc, onSnapshot } from 'firebase/firestore';
import { toRecord } from '../documents';
import { buildPageQuery, getDocumentCursor } from './serverQueries';

const LISTEN_OPTIONS = { includeMetadataChanges: true };
export const PAGE_SIZE = 300;

/** Calls `onRecord` with the record at `collectionName`/`uid`, or null if there is none. */
export function listenToAccountDocument(
  { db, uid, collectionName },
  { onRecord, onStale, onError },
) {
  function handleSnapshot(snapshot) {
    if (snapshot.metadata.fromCache) onStale();
    else onRecord(snapshot.exists() ? toRecord(snapshot) : null);
  }
  return onSnapshot(doc(db, collectionName, uid), LISTEN_OPTIONS, handleSnapshot, onError);
}

/**
 * Listens to the documents written after `startCursor`, one page at a time, so that the SDK never
 * holds more than a page. Calls `onChanges({ records, cursor, isLastPage })`.
 */
export function listenToChanges(source, startCursor, { onChanges, onStale, onError }) {
  const unreportedIds = new Set();
  let cursor = startCursor;
  let unsubscribe = listenToPage();

  function listenToPage() {
    const page = buildPageQuery(source, cursor, PAGE_SIZE);
    return onSnapshot(page, LISTEN_OPTIONS, handleSnapshot, onError);
  }

  function handleSnapshot(snapshot) {
    for (const change of snapshot.docChanges()) unreportedIds.add(change.doc.id);
    if (snapshot.metadata.fromCache) {
      onStale();
      return;
    }

    const { docs } = snapshot;
    const records = docs.filter(({ id }) => unreportedIds.has(id)).map(toRecord);
    const isLastPage = docs.length < PAGE_SIZE;
    unreportedIds.clear();
    if (docs.length > 0) cursor = getDocumentCursor(docs.at(-1));
    if (!isLastPage) {
      unsubscribe();
      unsubscribe = listenToPage();
    }
    onChanges({ records, cursor, isLastPage });
  }

  return () => unsubscribe();
}
