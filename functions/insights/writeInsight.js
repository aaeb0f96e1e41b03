// Writes to the insight of one week. `scope` is { db, batch, athleteId }. A `week` is
// { weekStart, storedInsight, records }, where `storedInsight` is undefined if there is none.
// Each write costs every listening phone a read, so an unchanged insight is never written.
import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { getWeekEnd } from '../domain/dates.js';
import { filterSessionsBetween } from '../domain/load.js';
import { applyRecordDefaults } from '../domain/records/recordTypes.js';
import { addUpdatedAt, deleteWithTombstone } from '../shared/documents.js';
import { getInsightId } from './insightRecords.js';
import { composeInsight } from './wording/composeInsight.js';

const MAX_ATTEMPT_COUNT = 4;

/** Returns { headline, body, metrics }, or null if the week has no session. */
function composeContent({ weekStart, records }) {
  const weekSessions = filterSessionsBetween(records.sessions, weekStart, getWeekEnd(weekStart));
  if (weekSessions.length === 0) return null;
  const { headline, body, metrics } = composeInsight({ weekStart, ...records });
  return { headline, body, metrics };
}

function hasFields(insight, fields) {
  return isDeepStrictEqual({ ...insight, ...fields }, insight);
}

/** Returns the attempts made since the insight was last ready, including the current one. */
function countAttempts(storedInsight) {
  return storedInsight?.status === 'failed' ? storedInsight.attemptCount + 1 : 1;
}

function saveFields({ db, batch, athleteId }, { weekStart, storedInsight }, fields) {
  const ref = db.doc(`insights/${getInsightId(athleteId, weekStart)}`);
  if (storedInsight) {
    batch.update(ref, addUpdatedAt(fields));
  } else {
    const insight = { athleteId, weekStart, ...fields, createdAt: FieldValue.serverTimestamp() };
    batch.set(ref, addUpdatedAt(applyRecordDefaults('insights', insight)));
  }
}

/** Creates or rewrites the insight, or deletes it if the week has no session. */
export function saveInsight(scope, week) {
  const { db, batch, athleteId } = scope;
  const { storedInsight } = week;
  const content = composeContent(week);
  if (content) {
    const fields = { ...content, status: 'ready', isOutdated: false };
    if (hasFields(storedInsight, fields)) return;
    saveFields(scope, week, { ...fields, attemptCount: countAttempts(storedInsight) });
  } else if (storedInsight) {
    deleteWithTombstone({ db, writer: batch, athleteId }, 'insights', storedInsight.id);
  }
}

/** A failed rewrite keeps the earlier text. Returns whether a retry remains. */
export function saveFailedInsight(scope, week) {
  const attemptCount = countAttempts(week.storedInsight);
  if (attemptCount <= MAX_ATTEMPT_COUNT) {
    saveFields(scope, week, { status: 'failed', attemptCount });
  }
  return attemptCount < MAX_ATTEMPT_COUNT;
}

function matchesLog(week) {
  const { storedInsight } = week;
  const content = composeContent(week);
  if (!content) return false;
  // An insight with no headline has the wording of 1.0.0, so only its figures are comparable.
  const comparableFields = storedInsight.headline === null ? { metrics: content.metrics } : content;
  return hasFields(storedInsight, comparableFields);
}

/** Keeps the stored text, and sets isOutdated to whether the log now gives a different insight. */
export function saveOutdatedFlag(scope, week) {
  const isOutdated = !matchesLog(week);
  if (isOutdated !== week.storedInsight.isOutdated) saveFields(scope, week, { isOutdated });
}
