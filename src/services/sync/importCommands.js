import { toMonth } from '../../../functions/domain/dates';
import { applySessionDefaults, SESSION } from '../../../functions/domain/records/session';
import { createImportId, getImportedSessionId, previewUndo } from '../../domain/imports';
import { deriveFields, listUnits, pickUnits } from '../../domain/recordMerge';
import { compareNewestFirst, isStorableRecord } from './collections';

const SESSION_UNITS = listUnits(SESSION);

/** The store's methods for imports. `waitUntilLoaded()` resolves once every month is in memory. */
export function createImportCommands({
  uid,
  outbox,
  importOutbox,
  createId,
  getState,
  waitUntilLoaded,
}) {
  function toImportedSession(fields, importId, index) {
    const session = deriveFields(SESSION, {
      ...pickUnits(applySessionDefaults(fields), SESSION_UNITS),
      id: getImportedSessionId(importId, index),
      athleteId: uid,
      importId,
    });
    if (!isStorableRecord(SESSION.collection, session)) {
      throw new TypeError(`Cannot import the session at index ${index}: invalid localDate`);
    }
    return session;
  }

  /** Resolves to the importId once all of `sessions` are on disk and in the state. */
  async function importSessions(sessions) {
    await waitUntilLoaded();
    const importId = createImportId(createId(), Date.now());
    // In date order, a commit changes few cache months.
    const importedSessions = sessions
      .map((fields, index) => toImportedSession(fields, importId, index))
      .sort((first, second) => compareNewestFirst(SESSION.collection, first, second));
    await importOutbox.addImport(importId, importedSessions);
    return importId;
  }

  async function undoImport(importId) {
    await waitUntilLoaded();
    const listRemovableSessions = () => previewUndo(getState(), importId).removableSessions;
    await importOutbox.addUndo(importId, createId(), () =>
      listRemovableSessions().map(({ id, localDate }) => ({ id, month: toMonth(localDate) })),
    );
    // A session that the rules refused is still in view, as an outbox item of its own.
    const items = listRemovableSessions().map(({ id }) => outbox.findItem(SESSION.collection, id));
    await outbox.removeItems(items.filter(Boolean));
  }

  return { importSessions, undoImport };
}
