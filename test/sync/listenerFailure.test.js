import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { readRules } from '../rules/support/rulesProject';
import { Phone } from './support/phone';
import { buildSession } from './support/records';
import { createAccount, PROJECT_ID, readRecords } from './support/server';

test('a session uploads while the insights listener fails', async () => {
  const rules = readRules().replace('match /insights/', 'match /renamedInsights/');
  const environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { rules },
  });
  await environment.cleanup();
  const uid = await createAccount();
  const phone = new Phone({ uid });
  await phone.launch();
  await phone.waitForState((state) => state.syncError?.code === 'permission-denied');

  await phone.store.saveRecord('sessions', buildSession(uid));
  await phone.waitForState((state) => state.sessions[0].syncState === 'synced');

  expect(await readRecords('sessions', uid)).toHaveLength(1);
});
