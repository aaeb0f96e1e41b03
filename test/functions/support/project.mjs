import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_ENVIRONMENT, PROJECT_ID } from '../../../dev/emulatorConfig.js';

export function createId(prefix) {
  return `${prefix}-${randomUUID().slice(0, 8)}`;
}

/** Opens the Admin SDK on `projectId`. The default is a new, empty project where no trigger fires. */
export function openProject(projectId = createId(PROJECT_ID)) {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const app = initializeApp({ projectId }, createId('admin'));
  const db = getFirestore(app);
  async function close() {
    await db.terminate();
    await deleteApp(app);
  }
  return { projectId, db, auth: getAuth(app), close };
}
