const { transformSync } = require('esbuild');

/** Many times quicker than Babel, for libraries that need none of its plugins. */
exports.process = (source, file) =>
  transformSync(source, {
    loader: file.endsWith('.ts') ? 'ts' : 'tsx',
    format: 'cjs',
    jsx: 'automatic',
    supported: { 'dynamic-import': false },
    // As in Babel, a field that only declares a type sets nothing.
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
