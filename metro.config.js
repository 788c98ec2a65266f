const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

if (!/^https?:\/\/\S+$/i.test(process.env.EXPO_PUBLIC_API_URL?.trim() ?? '')) {
  console.error(
    "Set EXPO_PUBLIC_API_URL to the API's address, such as https://api.example.com."
  );
  process.exit(1);
}

const config = getDefaultConfig(__dirname);

// These are compiled into the bundle, and Metro would reuse the last build's.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) =>
    name.startsWith('EXPO_PUBLIC_')
  )
);

module.exports = withNativeWind(config, {
  input: `${__dirname}/src/theme/global.css`,
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
