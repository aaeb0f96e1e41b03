import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../functions/domain/region';
import { createFirestoreSettings } from './sync/firestoreSettings';

export function initializeFirebase(config, authPersistence) {
  const app = initializeApp(config);
  return {
    app,
    auth: initializeAuth(app, { persistence: authPersistence }),
    db: initializeFirestore(app, createFirestoreSettings()),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
