import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export function initializeFirebase(config, authPersistence) {
  const app = initializeApp(config);
  return {
    app,
    auth: initializeAuth(app, { persistence: authPersistence }),
    db: getFirestore(app),
    functions: getFunctions(app),
  };
}
