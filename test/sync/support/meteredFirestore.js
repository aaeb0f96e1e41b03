/** Wraps the real `firebase/firestore` module to count reads the way Firestore bills them. */
export function createMeteredFirestore(firestore) {
  const meter = { readCount: 0, documentCountsByListener: new Map() };

  function onSnapshot(target, options, onNext, onError) {
    let hasServerSnapshot = false;
    function handleSnapshot(snapshot) {
      const changeCount = snapshot.docChanges?.().length ?? 0;
      const isFirstServerSnapshot = !hasServerSnapshot && !snapshot.metadata.fromCache;
      meter.readCount += isFirstServerSnapshot ? Math.max(1, changeCount) : changeCount;
      meter.documentCountsByListener.set(target, snapshot.size ?? 1);
      hasServerSnapshot ||= isFirstServerSnapshot;
      onNext(snapshot);
    }
    const unsubscribe = firestore.onSnapshot(target, options, handleSnapshot, onError);
    return () => {
      meter.documentCountsByListener.delete(target);
      unsubscribe();
    };
  }

  const countRequests = [];
  async function getCountFromServer(query) {
    const request = firestore.getCountFromServer(query);
    countRequests.push(request);
    const snapshot = await request;
    meter.readCount += Math.max(1, Math.ceil(snapshot.data().count / 1000));
    return snapshot;
  }

  meter.waitForCounts = () => Promise.allSettled(countRequests.splice(0));
  return { ...firestore, onSnapshot, getCountFromServer, meter };
}
