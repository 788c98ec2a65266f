// Native code that the preset leaves out, or answers for with nothing.

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock')
);
// The router's test set-up asks for Reanimated's mock, which the reorderable list cannot run on.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual('react-native-reanimated')
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () => require('./system').netInfo);
jest.mock('expo-localization', () => require('./system').localization);
jest.mock('expo-secure-store', () => require('./system').secureStore);
jest.mock('expo-video', () => require('./video').video);
jest.mock('expo-speech', () => require('./system').speech);
jest.mock('expo-keep-awake', () => require('./system').keepAwake);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => require('./system').system.getState().inExpoGo,
}));
jest.mock('expo-clipboard', () => ({
  getStringAsync: jest.fn(),
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-notifications', () => require('./notifications').notifications);
jest.mock('expo-task-manager', () => ({ defineTask() {} }));
jest.mock('expo-background-task', () => ({
  async registerTaskAsync() {},
  async unregisterTaskAsync() {},
}));
jest.mock('expo-image', () => ({
  Image: Object.assign(jest.requireActual('expo-image').Image, {
    prefetch: async () => true,
    clearMemoryCache: async () => true,
    clearDiskCache: async () => true,
  }),
}));

// It would connect to Metro.
jest.mock('@expo/metro-runtime', () => ({}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => {
    const { width } = require('react-native').Dimensions.get('window');
    return { x: 0, y: 0, width: width - 32, height };
  };
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout'
    ),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});

globalThis.HermesInternal = require('./system').hermes;

// Babel would write this into the router.
Object.assign(process.env, { EXPO_OS: require('react-native').Platform.OS });
require('expo-router/testing-library');
// That has put its own mock of expo-linking in place.
Object.assign(require('expo-linking'), require('./system').linking);
require('react-native-css-interop/dist/runtime/components');
