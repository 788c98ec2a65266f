import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Rules, sync and the API run in Node. Screens need React Native: see jest.config.js.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: ['{src,server,scripts,catalog,dev,test}/**/*.test.ts'],
    // They mostly wait on PostgreSQL, and many more would use up its connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
