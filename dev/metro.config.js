const path = require('node:path');
const { withNativeWind } = require('nativewind/metro');
const { getBaseConfig } = require('../metro.base');

const root = path.dirname(__dirname);
const config = getBaseConfig(__dirname);
config.watchFolders = [root];

module.exports = withNativeWind(config, {
  input: path.join(root, 'src/theme/global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
