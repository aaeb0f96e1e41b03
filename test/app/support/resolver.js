const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

const AUTH_PACKAGE = /^@?firebase\/auth$/;
const NODE_PACKAGE = /^(@?firebase\/|@grpc\/|@?protobufjs|long$)/;

// Firestore's React Native build needs XMLHttpRequest, so tests take Firebase's Node builds.
// Auth keeps its React Native build, the only one that exports getReactNativePersistence.
module.exports = function resolveModule(request, options) {
  if (!NODE_PACKAGE.test(request)) return resolveForReactNative(request, options);
  const platformCondition = AUTH_PACKAGE.test(request) ? 'react-native' : 'node';
  const conditions = request.startsWith('@') ? [platformCondition] : ['node'];
  return options.defaultResolver(request, { ...options, conditions: [...conditions, 'require'] });
};
