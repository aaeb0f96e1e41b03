/** An in-memory disk behind AsyncStorage's interface, with fault injection. */
export function createDisk(entries = []) {
  const values = new Map(entries);
  let remainingWriteCount = Infinity;
  let onWriteFailure = null;

  // Each key counts as one write, so a multi-key call can stop partway.
  function consumeWrite() {
    if (remainingWriteCount === 0) {
      onWriteFailure?.();
      throw new Error('database or disk is full');
    }
    remainingWriteCount -= 1;
  }

  const storage = {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    async multiSet(pairs) {
      for (const [key, value] of pairs) {
        consumeWrite();
        values.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        consumeWrite();
        values.delete(key);
      }
    },
  };

  function failAfterWrites(writeCount, onFailure = null) {
    remainingWriteCount = writeCount;
    onWriteFailure = onFailure;
  }

  return {
    storage,
    values,
    failAfterWrites,
    allowWrites: () => failAfterWrites(Infinity),
    listKeys: (substring = '') => [...values.keys()].filter((key) => key.includes(substring)),
  };
}
