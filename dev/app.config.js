const { expo } = require('../app.json');

// This project only serves JavaScript. Icons and plugins belong to the native build, made from the root config.
const { name, slug, version, scheme, userInterfaceStyle, platforms } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
};
