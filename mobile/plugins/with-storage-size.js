const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

/** Sets the maximum size of AsyncStorage's SQLite database on Android. */
module.exports = function withStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    )
    return gradleConfig
  })
}
