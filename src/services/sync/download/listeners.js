// Both listeners report only what the server has confirmed. A `fromCache` snapshot can lack
// documents that exist, and one with pending writes shows content that may yet be rejected.
import { doc, onSnapshot } from 'firebase/firestore';
import { toRecord } from '../documents';
import { buildPageQuery, getDocumentCursor } from './serverQueries';

const LISTEN_OPTIONS = { includeMetadataChanges: true };
const PAGE_SIZE = 300;
// Below PAGE_SIZE, because a pending delete hides its document from a page that is full.
const NEXT_PAGE_THRESHOLD = 200;

/** Calls `onRecord` with the record at `collectionName`/`uid`, or null if there is none. */
export function listenToAccountDocument(
  { db, uid, collectionName },
  { onRecord, onStale, onError },
) {
  function handleSnapshot(snapshot) {
    const { fromCache, hasPendingWrites } = snapshot.metadata;
    if (fromCache) onStale();
    else if (!hasPendingWrites) onRecord(snapshot.exists() ? toRecord(snapshot) : null);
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
  let isLastPage = false;
  let unsubscribe = listenToPage();

  function listenToPage() {
    const page = buildPageQuery(source, cursor, PAGE_SIZE);
    return onSnapshot(page, LISTEN_OPTIONS, handleSnapshot, onError);
  }

  function advanceCursor(documents) {
    if (documents.length > 0) cursor = getDocumentCursor(documents[documents.length - 1]);
    isLastPage = documents.length < NEXT_PAGE_THRESHOLD;
    if (isLastPage) return;
    unsubscribe();
    unsubscribe = listenToPage();
  }

  function handleSnapshot(snapshot) {
    for (const change of snapshot.docChanges(LISTEN_OPTIONS)) unreportedIds.add(change.doc.id);
    if (snapshot.metadata.fromCache) {
      onStale();
      return;
    }

    const documents = snapshot.docs;
    const records = documents
      .filter(({ id, metadata }) => unreportedIds.has(id) && !metadata.hasPendingWrites)
      .map(toRecord);
    unreportedIds.clear();
    // A pending write masks the server's version of its document, which the cursor must not skip.
    if (!snapshot.metadata.hasPendingWrites) advanceCursor(documents);
    onChanges({ records, cursor, isLastPage });
  }

  return () => unsubscribe();
}
