const { ios } = require('./app.config')

// Crashlytics adds an Xcode build phase that fails without GoogleService-Info.plist.
const WITHOUT_SYMBOL_UPLOAD = {
  '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
}

module.exports = { dependencies: ios.googleServicesFile ? {} : WITHOUT_SYMBOL_UPLOAD }
