const SUPPORT = `${__dirname}/test/screens/support`;
const SCRIPTS = '\\.[jt]sx?$';
// These are large, and need no plugin for classes or worklets. Reanimated's hooks do.
const PLAIN_LIBRARIES =
  '/node_modules/(react-native-(svg|screens|worklets|reanimated(?!.*/hook/))|lucide-react-native|expo[^/]*)/.*\\.m?[jt]sx?$';
const FLOW_LIBRARIES = `/node_modules/@?react-native/.*${SCRIPTS}`;
const PLAIN_BABEL = {
  configFile: false,
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
};

function project(platform) {
  const { watchPlugins: _, ...preset } = require(
    `jest-expo/${platform}/jest-preset`
  );
  const [babelJest, options] = preset.transform[SCRIPTS];
  const babel = [
    babelJest,
    { ...options, plugins: [`${SUPPORT}/requireContext.js`] },
  ];

  return {
    ...preset,
    roots: ['<rootDir>/test/screens'],
    testMatch: [`**/${platform}.test.tsx`],
    testEnvironment: `${SUPPORT}/environment.js`,
    setupFilesAfterEnv: [
      `${SUPPORT}/overheads.js`,
      `${SUPPORT}/nativeModules.js`,
    ],
    // Looking up a global in jest's sandbox is slow, and React does it for each element.
    sandboxInjectedGlobals: ['Object', 'Array', 'Math'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      // Its Node build, since the preset has no XMLHttpRequest that works.
      '^axios$': require.resolve('axios'),
      // As Metro resolves it. The prebuilt file's worklets do not compile.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: {
      [PLAIN_LIBRARIES]: `${SUPPORT}/compileLibrary.js`,
      [FLOW_LIBRARIES]: [babelJest, { ...options, ...PLAIN_BABEL }],
      ...preset.transform,
      [SCRIPTS]: babel,
      '\\.css$': [`${SUPPORT}/compileStyles.js`, { platform }],
    },
    transformIgnorePatterns: [
      // It is published compiled.
      '/node_modules/expo-router/build/',
      ...preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('.pnpm|', '.pnpm|lucide-react-native|')
      ),
    ],
  };
}

// One file a platform: loading React Native costs more than the tests do.
module.exports = {
  projects: [project('ios'), project('android')],
  maxWorkers: 2,
  testTimeout: 240_000,
};
