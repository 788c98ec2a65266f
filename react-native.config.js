// `pod install` runs this file outside Expo's commands, which would have read .env.
require('@expo/env').loadProjectEnv(__dirname, { silent: true });

// Google's pods install only with the Podfile lines from its config plugin, and
// that plugin needs the client id. So an iOS build without one leaves them out.
module.exports = {
  dependencies: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
    ? {}
    : { 'react-native-nitro-google-signin': { platforms: { ios: null } } },
};
