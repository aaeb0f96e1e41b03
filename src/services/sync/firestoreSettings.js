import { memoryEagerGarbageCollector, memoryLocalCache } from 'firebase/firestore';

/** By default the SDK keeps up to 40 MB of documents that no listener uses: the whole history. */
export function createFirestoreSettings() {
  return { localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }) };
}
