import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Rules, sync and the API run in Node. Screens need React Native: see jest.config.js.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: ['{src,server,scripts,catalog,dev,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
