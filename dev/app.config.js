const path = require('node:path');
const { getConfig } = require('expo/config');

const { name, slug, scheme, version, orientation, userInterfaceStyle } =
  getConfig(path.dirname(__dirname), { skipPlugins: true }).exp;

// What the running app reads. Native builds are made from the root's config.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
