const {AndroidConfig, withGradleProperties} = require('expo/config-plugins');

// AsyncStorage's default of 6 MB on Android would fill within a few years of use.
const DATABASE_SIZE_MB = 200;

module.exports = function withStorageSize(appConfig) {
  return withGradleProperties(appConfig, config => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return config;
  });
};
