const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage's default limit on Android is 6 MB, which years of sessions with notes can exceed.
const DATABASE_SIZE_MB = 200;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
