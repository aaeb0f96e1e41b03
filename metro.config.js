const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Babel converts the modules, as in bare React Native. Expo's own converter makes the bundle
// larger: it adds a getter for most exports, and a copy of its interop helpers to each module.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
