import { countBeltTotals, toStoredTotals } from '../../functions/domain/belts';
import { createApi } from './api';
import { createAuthService } from './auth';
import { createQueries } from './queries';
import { createStreamMonitor } from './streamMonitor';
import { createRecordStore } from './sync/recordStore';

/** Belt points need every month at launch, before the older ones have been read from disk. */
export function countMonthTotals(records) {
  return toStoredTotals(countBeltTotals(records));
}

/** Builds the `services` prop of App from a Firebase app and the services of deviceServices.js. */
export function createServices({ firebase, ...deviceServices }) {
  const { auth, db, functions } = firebase;
  const { storage, network } = deviceServices;

  return {
    ...deviceServices,
    auth: createAuthService(auth),
    api: createApi(functions, network),
    queries: createQueries(db),
    streamMonitor: createStreamMonitor(db),
    openRecordStore: (uid) => createRecordStore({ uid, db, storage, network, countMonthTotals }),
  };
}
