// React Native has this global. Node and the Jest presets do not.
globalThis.requestIdleCallback = (callback) => setImmediate(callback);
