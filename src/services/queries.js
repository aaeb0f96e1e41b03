// Live queries whose results stay in memory. Each takes (params, onData, onError) and returns the
// unsubscribe function.
import {
  collection,
  doc,
  endAt,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import { toRecord } from './sync/documents';

const SESSION_PAGE_SIZE = 40;
const NEWEST_FIRST = [orderBy('localDate', 'desc'), orderBy('startedAt', 'desc')];

/** Skips `fromCache` snapshots, in which existing documents can be absent. */
function watchServerSnapshots(target, onNext, onError) {
  const handleSnapshot = (snapshot) => {
    if (!snapshot.metadata.fromCache) onNext(snapshot);
  };
  return onSnapshot(target, { includeMetadataChanges: true }, handleSnapshot, onError);
}

function createListWatcher(buildQuery) {
  return (params, onData, onError) =>
    watchServerSnapshots(buildQuery(params), ({ docs }) => onData(docs.map(toRecord)), onError);
}

/**
 * Emits { records, loadMore }, where `loadMore` is null after the last page. Only the last page has
 * a limit. Earlier pages end at a cursor, so an insert cannot push a record into a gap.
 */
function watchPages(baseQuery, onData, onError) {
  const pages = [];

  function emitPages() {
    const lastPage = pages[pages.length - 1];
    const hasMore = !lastPage.docs || lastPage.docs.length === SESSION_PAGE_SIZE;
    onData({ records: pages.flatMap((page) => page.records), loadMore: hasMore ? loadMore : null });
  }

  function subscribePage(page, endConstraint) {
    page.unsubscribe?.();
    const handleSnapshot = ({ docs }) => {
      Object.assign(page, { docs, records: docs.map(toRecord) });
      emitPages();
    };
    page.unsubscribe = watchServerSnapshots(
      query(page.query, endConstraint),
      handleSnapshot,
      onError,
    );
  }

  function addPage(pageQuery) {
    const page = { query: pageQuery, docs: null, records: [] };
    pages.push(page);
    subscribePage(page, limit(SESSION_PAGE_SIZE));
  }

  function loadMore() {
    const lastPage = pages[pages.length - 1];
    const cursor = lastPage.docs?.[SESSION_PAGE_SIZE - 1];
    if (!cursor) return;
    subscribePage(lastPage, endAt(cursor));
    addPage(query(baseQuery, startAfter(cursor)));
  }

  addPage(baseQuery);
  return () => pages.forEach((page) => page.unsubscribe());
}

export function createQueries(db) {
  const buildCoachQuery = (name, coachId) =>
    query(collection(db, name), where('coachId', '==', coachId));
  const buildAthleteQuery = (name, athleteId, ...constraints) =>
    query(collection(db, name), where('athleteId', '==', athleteId), ...constraints);
  const createAthleteWatcher = (name) =>
    createListWatcher(({ athleteId }) => buildAthleteQuery(name, athleteId));

  return {
    watchTeams: createListWatcher(({ coachId }) => buildCoachQuery('teams', coachId)),
    watchRoster: createListWatcher(({ coachId }) => buildCoachQuery('athleteProfiles', coachId)),
    watchInjuries: createAthleteWatcher('injuries'),
    watchCompetitions: createAthleteWatcher('competitions'),
    watchJourneyEvents: createAthleteWatcher('journeyEvents'),
    watchCoachNotes: createListWatcher(({ athleteId, coachId }) =>
      buildAthleteQuery('coachNotes', athleteId, where('coachId', '==', coachId)),
    ),
    watchCheckInsSince: createListWatcher(({ athleteId, firstDate }) =>
      buildAthleteQuery(
        'checkIns',
        athleteId,
        where('date', '>=', firstDate),
        orderBy('date', 'desc'),
      ),
    ),
    watchSessionsSince: createListWatcher(({ athleteId, firstDate }) =>
      buildAthleteQuery(
        'sessions',
        athleteId,
        where('localDate', '>=', firstDate),
        ...NEWEST_FIRST,
      ),
    ),
    watchSessionsBetween: createListWatcher(({ athleteId, firstDate, lastDate }) =>
      buildAthleteQuery(
        'sessions',
        athleteId,
        where('localDate', '>=', firstDate),
        where('localDate', '<=', lastDate),
        ...NEWEST_FIRST,
      ),
    ),
    watchSessionPages: ({ athleteId }, onData, onError) =>
      watchPages(buildAthleteQuery('sessions', athleteId, ...NEWEST_FIRST), onData, onError),
    watchSession: ({ sessionId }, onData, onError) =>
      watchServerSnapshots(
        doc(db, 'sessions', sessionId),
        (snapshot) => onData(snapshot.exists() ? toRecord(snapshot) : null),
        onError,
      ),
  };
}
