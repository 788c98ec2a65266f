const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const root = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [root];

module.exports = withNativeWind(config, {
  input: path.join(root, 'src/theme/global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
