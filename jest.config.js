const SUPPORT = `${__dirname}/test/screens/support`;
const SCRIPTS = '\\.[jt]sx?$';
/** Large, with no classes or worklets, so they are spared the plugins for those. */
const PLAIN_LIBRARIES = `/node_modules/(react-native(-svg|-screens)?|expo[^/]*)/.*${SCRIPTS}`;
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
    setupFilesAfterEnv: [`${SUPPORT}/nativeModules.js`],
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
      [PLAIN_LIBRARIES]: [babelJest, { ...options, ...PLAIN_BABEL }],
      ...preset.transform,
      [SCRIPTS]: babel,
      '\\.mjs$': babel,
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
