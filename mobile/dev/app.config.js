const { name, slug, version, scheme, orientation, userInterfaceStyle } = require('../app.config')

// Expo Go and the browser preview use no native configuration.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['android', 'ios', 'web'],
  web: { favicon: '../assets/icon.png' },
}
