const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises AsyncStorage's limit on Android, whose default of 6 MB a calendar of a few thousand entries exceeds. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return gradleConfig;
  });
};
