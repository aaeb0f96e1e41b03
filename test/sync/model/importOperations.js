// These take the same arguments as the operations of userOperations.js.
import { getImportedSessionId, listImports, previewUndo } from '../../../src/domain/imports';
import { buildSession } from '../support/records';
import { readTrackedValues } from './trackedFields';
import { closeForm, isConfirmed, pickElement } from './userOperations';

const SESSION_COUNTS = [1, 2, 3];

/** The sessions are the newest, so the other operations edit and delete them. */
export async function importSessions({ phone, history, createSerial }, { choice }) {
  const serial = createSerial();
  const session = buildSession(phone.uid, { durationMin: serial, notes: `text ${serial}` });
  const sessions = Array(pickElement(SESSION_COUNTS, choice)).fill(session);
  const command = phone.store.importSessions(sessions);
  if (!(await isConfirmed(command))) return;

  const importId = await command;
  const values = readTrackedValues('sessions', session);
  for (const index of sessions.keys()) {
    const record = { collection: 'sessions', id: getImportedSessionId(importId, index) };
    history.addChange(phone, record, { viewedValues: null, values });
  }
}

export async function undoImport(context, step) {
  const { phone, history } = context;
  await phone.waitForState((state) => state.isCacheLoaded);
  const importId = pickElement(listImports(phone.state), step.choice)?.id;
  if (!importId) {
    await importSessions(context, step);
    return;
  }

  const { removableSessions } = previewUndo(phone.state, importId);
  if (!(await isConfirmed(phone.store.undoImport(importId)))) return;
  for (const session of removableSessions) {
    closeForm(context, session);
    const record = { collection: 'sessions', id: session.id };
    history.addUndo(phone, record, readTrackedValues('sessions', session));
  }
}
