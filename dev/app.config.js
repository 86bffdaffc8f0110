const path = require('node:path');

const { getConfig } = require('expo/config');

// Native projects are generated from the root configuration, so plugins and icons are not repeated.
const { name, slug, scheme, version, userInterfaceStyle, extra } = getConfig(
  path.dirname(__dirname),
).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};
