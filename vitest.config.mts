import { fileURLToPath } from 'node:url';
import { defaultExclude, defineConfig } from 'vitest/config';

/** These use `vi.mock`, so each file needs modules of its own. */
const MOCKING = [
  'src/{services,session}/**/*.test.ts',
  'src/sync/__tests__/keepPictures.test.ts',
  'server/src/media/__tests__/covers.test.ts',
  'dev/__tests__/fakes.test.ts',
];

// Rules, sync and the API run in Node. Screens need React Native: see jest.config.js.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    // They mostly wait on PostgreSQL, and many more would use up its connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    unstubEnvs: true,
    projects: [
      {
        extends: true,
        test: {
          name: 'real',
          include: ['{src,server,scripts,catalog,dev,test}/**/*.test.ts'],
          exclude: [...defaultExclude, ...MOCKING],
          // Loading the server for each file would cost more than its tests do.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'mocking', include: MOCKING } },
    ],
  },
});
