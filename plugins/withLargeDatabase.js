const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises AsyncStorage's 6 MB cap on Android to hold the largest notebook and a copy of it. */
module.exports = function withLargeDatabase(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      "256"
    );
    return mod;
  });
};
