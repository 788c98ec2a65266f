import { fileURLToPath } from 'node:url';
import { defaultExclude, defineConfig } from 'vitest/config';

/** These use `vi.mock` or switch the language, so each file needs modules of its own. */
const ISOLATED = [
  'src/{i18n,services,session}/**/*.test.ts',
  'src/sync/__tests__/keepPictures.test.ts',
  'server/src/media/__tests__/covers.test.ts',
  'dev/__tests__/fakes.test.ts',
  'test/fixtures/**/*.test.ts',
];

const COMMON = {
  alias: { '@': fileURLToPath(new URL('src', import.meta.url)) },
  testTimeout: 60_000,
  hookTimeout: 60_000,
  unstubEnvs: true,
};

// Rules, sync and the API run in Node. Screens need React Native: see jest.config.js.
export default defineConfig({
  test: {
    globalSetup: 'server/test/templateDatabase.ts',
    // They mostly wait on PostgreSQL, and many more would use up its connections.
    maxWorkers: 3,
    projects: [
      {
        test: {
          ...COMMON,
          name: 'shared',
          include: ['{src,server,scripts,catalog,dev,test}/**/*.test.ts'],
          exclude: [...defaultExclude, ...ISOLATED],
          // Loading the server for each file would cost more than its tests do.
          isolate: false,
        },
      },
      { test: { ...COMMON, name: 'isolated', include: ISOLATED } },
    ],
  },
});
